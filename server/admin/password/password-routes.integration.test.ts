import times from "lodash/times";
import { TEST_LOGIN } from "@/dev/test-login";
import { setUpTestServer } from "@/dev/testing/test-server";
import { verifyCredentials } from "@/server/editors/editor-accounts";
import { consumeSignInAttempt, MAX_SIGN_IN_ATTEMPTS } from "@/server/editors/sign-in-throttle";

const NEW_PASSWORD = "a new long password";

const context = setUpTestServer();

function changePassword(fields = {}) {
  return context.postForm("/admin/password", {
    currentPassword: TEST_LOGIN.password,
    newPassword: NEW_PASSWORD,
    repeatedPassword: NEW_PASSWORD,
    ...fields,
  });
}

test("replaces the editor's password", async () => {
  await changePassword();

  expect(await verifyCredentials(context.database, TEST_LOGIN.name, NEW_PASSWORD)).toBe(true);
});

test.each([
  [{ currentPassword: "wrong" }, "Bu parola yanlış."],
  [{ newPassword: "short", repeatedPassword: "short" }, "En az 12 karakter kullan."],
  [{ repeatedPassword: "another long password" }, "İki parola aynı değil."],
])("keeps the password and names the cause for %j", async (fields, expectedError) => {
  const response = await changePassword(fields);

  expect(response.body).toContain(`class="field-error">${expectedError}`);
  expect(await verifyCredentials(context.database, TEST_LOGIN.name, TEST_LOGIN.password)).toBe(true);
});

test("shares the sign-in throttle", async () => {
  await Promise.all(
    times(MAX_SIGN_IN_ATTEMPTS, () => consumeSignInAttempt(context.database, TEST_LOGIN.name, new Date())),
  );

  expect((await changePassword()).statusCode).toBe(429);
});
