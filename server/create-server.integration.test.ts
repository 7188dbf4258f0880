import { setUpTestServer } from "@/dev/testing/test-server";

const RATE_LIMIT_PER_MINUTE = "2";

function requestAs(server, forwardedAddress) {
  return server.inject({
    url: "/health",
    remoteAddress: "192.0.2.1",
    headers: { "x-forwarded-for": forwardedAddress },
  });
}

describe("without a trusted proxy", () => {
  const context = setUpTestServer({ RATE_LIMIT_PER_MINUTE });

  test("limits an address whatever X-Forwarded-For says", async () => {
    await requestAs(context.server, "198.51.100.1");
    await requestAs(context.server, "198.51.100.2");

    const response = await requestAs(context.server, "198.51.100.3");

    expect([response.statusCode, response.json().code]).toEqual([429, "rate_limited"]);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });
});

describe("behind a trusted proxy", () => {
  const context = setUpTestServer({ RATE_LIMIT_PER_MINUTE, TRUSTED_PROXIES: "192.0.2.1" });

  test("limits each forwarded address separately", async () => {
    await requestAs(context.server, "198.51.100.1");
    await requestAs(context.server, "198.51.100.1");

    expect((await requestAs(context.server, "198.51.100.1")).statusCode).toBe(429);
    expect((await requestAs(context.server, "198.51.100.2")).statusCode).toBe(200);
  });

  test("marks cookies as Secure when the proxy reports HTTPS", async () => {
    const headers = { "x-forwarded-proto": "https" };

    const response = await context.server.inject({ url: "/admin/sign-in", remoteAddress: "192.0.2.1", headers });

    expect(response.cookies).toEqual([expect.objectContaining({ secure: true, httpOnly: true })]);
  });
});
