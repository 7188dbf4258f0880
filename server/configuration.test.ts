import { readConfiguration } from "./configuration";

const REQUIRED_VARIABLES = { DATABASE_URL: "postgres://localhost/cekuye", RELEASE_DIRECTORY: "releases" };

test("listens on the loopback address and trusts no proxy by default", () => {
  expect(readConfiguration(REQUIRED_VARIABLES)).toMatchObject({ host: "127.0.0.1", port: 3000, trustedProxies: [] });
});

test("reads a list of proxy addresses and ranges", () => {
  const { trustedProxies } = readConfiguration({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: "::1, 192.0.2.0/24" });

  expect(trustedProxies).toEqual(["::1", "192.0.2.0/24"]);
});

test("names every missing variable", () => {
  expect(() => readConfiguration({})).toThrow(/^DATABASE_URL must be .*\nRELEASE_DIRECTORY must be .*$/);
});

test.each([
  ["DATABASE_URL", "mysql://localhost/cekuye"],
  ["RELEASE_DIRECTORY", ""],
  ["PORT", "http"],
  ["PORT", "70000"],
  ["TRUSTED_PROXIES", "true"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["LOG_LEVEL", "verbose"],
])("refuses %s=%s", (name, value) => {
  expect(() => readConfiguration({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} must be`);
});
