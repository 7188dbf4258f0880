import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { createBackOfficeClient, createTestServer, setUpTestServer } from "@/dev/testing/test-server";

const ROUTE_WITHOUT_SESSION = /^\/admin\/(sign-in|sign-out|assets\/[\w.-]+)$/;

const context = setUpTestServer({ LOG_LEVEL: "silent" });

/** Lists every registered route under /admin, with a UUID for each parameter. */
async function listAdminRoutes() {
  const routes = [];
  const server = createTestServer(context);
  server.addHook("onRoute", ({ method, url }) => {
    routes.push(
      ...[method].flat().map((name) => ({ method: name, url: url.replace(/:\w+(\(.*?\))?|\*/g, randomUUID()) })),
    );
  });
  await server.ready();
  await server.close();
  return routes.filter(({ url }) => url.startsWith("/admin"));
}

test("redirects every route to the sign-in page when signed out", async () => {
  const routes = (await listAdminRoutes()).filter(({ url }) => !ROUTE_WITHOUT_SESSION.test(url));

  expect(routes).toContainEqual({ method: "GET", url: "/admin/review" });
  for (const route of routes) {
    const { statusCode, headers, body } = await context.server.inject(route);
    expect([route, statusCode, headers.location, body]).toEqual([
      route,
      303,
      expect.stringMatching(/^\/admin\/sign-in/),
      "",
    ]);
  }
});

test("refuses every action without a CSRF token when signed in", async () => {
  const routes = (await listAdminRoutes()).filter(({ method }) => !["GET", "HEAD"].includes(method));

  expect(routes).toContainEqual({ method: "POST", url: "/admin/sign-out" });
  for (const route of routes) {
    const { statusCode } = await context.server.inject({ ...route, cookies: context.cookies });
    expect([route, statusCode]).toEqual([route, 403]);
  }
});

test.each([
  ["URL-encoded", {}],
  ["multipart", new FormData()],
])("refuses a %s form whose CSRF token belongs to another browser", async (_encoding, fields) => {
  const otherClient = await createBackOfficeClient(context.server);
  Object.assign(otherClient.cookies, context.cookies);

  expect((await otherClient.postForm("/admin/sign-out", fields)).statusCode).toBe(403);
});

test.each([
  ["en-GB,en;q=0.9", "Editor sign-in"],
  ["de-DE,en;q=0.5", "Editör girişi"],
])("answers Accept-Language %s with %s", async (languages, expectedTitle) => {
  const response = await context.server.inject({ url: "/admin/sign-in", headers: { "accept-language": languages } });

  expect(response.body).toContain(expectedTitle);
});

test("shows a page for an unknown address", async () => {
  expect(await context.getPage("/admin/unknown")).toMatchObject({
    statusCode: 404,
    body: expect.stringContaining("Böyle bir sayfa yok"),
  });
});

test("shows a page without internal details when the database fails", async () => {
  await sql`DROP TABLE editor_session`.execute(context.database);

  const response = await context.getPage("/admin/review");

  expect(response).toMatchObject({ statusCode: 500, body: expect.stringContaining("Bir şeyler ters gitti") });
  expect(response.body).not.toContain("editor_session");
});
