import { subHours } from "date-fns/subHours";
import countBy from "lodash/countBy";
import times from "lodash/times";
import { TEST_LOGIN } from "@/dev/test-login";
import { createBackOfficeClient, setUpTestServer } from "@/dev/testing/test-server";
import { removeEditor, resetPassword } from "@/server/editors/editor-accounts";
import { createSession, renewSession } from "@/server/editors/sessions";
import { consumeSignInAttempt, MAX_SIGN_IN_ATTEMPTS } from "@/server/editors/sign-in-throttle";

const context = setUpTestServer();

async function signIn(fields = {}) {
  const client = await createBackOfficeClient(context.server);
  return client.postForm("/admin/sign-in", { ...TEST_LOGIN, ...fields });
}

async function isSessionValid(token) {
  const response = await context.server.inject({ url: "/admin", cookies: { session: token } });
  return response.headers.location === "/admin/review";
}

function exhaustAttempts(time) {
  return Promise.all(times(MAX_SIGN_IN_ATTEMPTS, () => consumeSignInAttempt(context.database, TEST_LOGIN.name, time)));
}

describe("signing in", () => {
  test("starts a session in a cookie that scripts cannot read", async () => {
    const [cookie] = (await signIn()).cookies;

    expect(cookie).toMatchObject({ name: "session", httpOnly: true, sameSite: "Lax", path: "/admin" });
    expect(await isSessionValid(cookie.value)).toBe(true);
  });

  test("ignores the letter case of the name", async () => {
    expect((await signIn({ name: " EDİTOR " })).statusCode).toBe(303);
  });

  test.each([{ password: "wrong" }, { name: "unknown" }, { name: "edi\0tor" }])(
    "is refused with %j",
    async (fields) => {
      expect(await signIn(fields)).toMatchObject({
        statusCode: 401,
        body: expect.stringContaining("Kullanıcı adı ya da parola yanlış."),
      });
    },
  );

  test("does not continue to a URL outside the back office", async () => {
    expect((await signIn({ next: "//example.com/admin/" })).headers.location).toBe("/admin/review");
  });

  test("stores neither the password nor the session token", async () => {
    const [cookie] = (await signIn()).cookies;

    const rows = await context.database.selectFrom(["editor", "editorSession"]).selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(TEST_LOGIN.password);
    expect(JSON.stringify(rows)).not.toContain(cookie.value);
  });
});

describe("the throttle", () => {
  test("lets 10 of 12 concurrent attempts through", async () => {
    const responses = await Promise.all(times(12, () => signIn({ password: "wrong" })));

    expect(countBy(responses, "statusCode")).toEqual({ 401: 10, 429: 2 });
  });

  test("also refuses the correct password", async () => {
    await exhaustAttempts(new Date());

    expect((await signIn()).statusCode).toBe(429);
  });

  test("expires", async () => {
    await exhaustAttempts(subHours(new Date(), 1));

    expect((await signIn()).statusCode).toBe(303);
  });
});

describe("a session", () => {
  test("ends after 12 idle hours", async () => {
    const token = await createSession(context.database, TEST_LOGIN.name, subHours(new Date(), 12));

    expect(await isSessionValid(token)).toBe(false);
  });

  test("lasts while it is used", async () => {
    const token = await createSession(context.database, TEST_LOGIN.name, subHours(new Date(), 20));

    await renewSession(context.database, token, subHours(new Date(), 10));

    expect(await isSessionValid(token)).toBe(true);
  });

  test.each([
    ["signs out", () => context.postForm("/admin/sign-out")],
    ["gets a new password", () => resetPassword(context.database, TEST_LOGIN.name, "new password")],
    ["is removed", () => removeEditor(context.database, TEST_LOGIN.name)],
  ])("ends when the editor %s", async (_event, endSession) => {
    await endSession();

    expect(await isSessionValid(context.cookies.session)).toBe(false);
  });
});
