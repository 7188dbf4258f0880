import createAppConfig from "@/app.config";

function setEnvironment(variables) {
  jest.replaceProperty(process, "env", variables);
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, "", "http://cekuye.example", "cekuye.example"])(
  "refuses a release with the server address %j",
  (url) => {
    setEnvironment({ EXPO_PUBLIC_API_URL: url });

    expect(createAppConfig).toThrow("needs an https address in EXPO_PUBLIC_API_URL");
  },
);

test("accepts a release with an https server address", () => {
  setEnvironment({ EXPO_PUBLIC_API_URL: "https://cekuye.example" });

  expect(createAppConfig()).toMatchObject({ name: "Çekuye", android: { package: "org.cekuye.app" } });
});

test("gives the development variant its own application id", () => {
  setEnvironment({ APP_VARIANT: "development" });

  expect(createAppConfig()).toMatchObject({ android: { package: "org.cekuye.app.dev" } });
});
