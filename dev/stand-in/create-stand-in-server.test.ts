import { createStandInServer } from "./create-stand-in-server";

const publishUpdate = jest.fn();
let server;

beforeEach(async () => {
  server = await createStandInServer({ releaseDirectory: __dirname, publishUpdate });
});

afterEach(() => server.close());

function setSwitches(body) {
  return server.inject({ method: "PUT", url: "/dev/switches", body });
}

test.each([500, 429])("fails requests while failureStatus is %i", async (failureStatus) => {
  await setSwitches({ failureStatus });

  expect((await server.inject("/health")).statusCode).toBe(failureStatus);
});

test("answers again after failureStatus is cleared", async () => {
  await setSwitches({ failureStatus: 500 });

  await setSwitches({ failureStatus: null });

  expect((await server.inject("/health")).statusCode).toBe(200);
});

test("delays the app's routes but not its own", async () => {
  await setSwitches({ delayMs: 500 });

  const firstUrl = await Promise.race(["/health", "/dev/switches"].map((url) => server.inject(url).then(() => url)));

  expect(firstUrl).toBe("/dev/switches");
});

test("keeps a switch that a request omits", async () => {
  await setSwitches({ delayMs: 5 });

  expect((await setSwitches({ failureStatus: 429 })).json()).toEqual({ delayMs: 5, failureStatus: 429 });
});

test("refuses an unsupported failureStatus", async () => {
  expect((await setSwitches({ failureStatus: 404 })).statusCode).toBe(400);
});

test("lets the browser preview read Retry-After", async () => {
  await setSwitches({ failureStatus: 429 });

  const { headers } = await server.inject({ url: "/health", headers: { origin: "http://localhost:8081" } });

  expect(headers).toMatchObject({
    "retry-after": "60",
    "access-control-allow-origin": "*",
    "access-control-expose-headers": expect.stringContaining("Retry-After"),
  });
});

test("publishes an update on request", async () => {
  await server.inject({ method: "POST", url: "/dev/publish" });

  expect(publishUpdate).toHaveBeenCalledTimes(1);
});

test("serves the control page", async () => {
  expect((await server.inject("/dev")).body).toContain("<h1>Stand-in server</h1>");
});
