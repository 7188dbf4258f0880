import { TEST_LOGIN } from "@/dev/test-login";
import { expect, expectAccessible, test } from "./fixtures";

async function signIn(page, password = TEST_LOGIN.password) {
  await page.getByLabel("Kullanıcı adı").fill(TEST_LOGIN.name);
  await page.getByLabel("Parola").fill(password);
  await page.getByRole("button", { name: "Giriş yap" }).click();
}

test("signing in opens the page that was requested", async ({ page, context }) => {
  await context.clearCookies();
  await page.goto("/admin/entries");

  await signIn(page);

  await expect(page.getByRole("heading", { name: "Maddeler" })).toBeVisible();
});

test("a wrong password gets a message", async ({ page }) => {
  await page.goto("/admin/sign-in");

  await signIn(page, "wrong");

  await expect(page.getByRole("alert")).toHaveText("Kullanıcı adı ya da parola yanlış.");
  await expectAccessible(page);
});

test("signing out closes the back office", async ({ page }) => {
  await page.goto("/admin");

  await page.getByRole("button", { name: "Çıkış yap" }).click();
  await expect(page.getByText("Çıkış yaptın.")).toBeVisible();
  await page.goto("/admin");

  await expect(page.getByRole("heading", { name: "Editör girişi" })).toBeVisible();
});

test("text typed before the session ended can be saved after signing in again", async ({ page, backOffice }) => {
  await page.goto("/admin/entries/~new");
  await page.getByLabel("Madde başı").fill("pird");
  await page.getByLabel("Türkçesi").fill("köprü");
  await backOffice.database.deleteFrom("editorSession").execute();
  await page.getByRole("button", { name: "Kaydet" }).click();
  await expect(page.getByText("son işlemin kaydedilmedi")).toBeVisible();
  await signIn(page);
  await page.waitForURL("**/admin/review");

  await page.goBack();
  await page.goBack();
  await page.getByRole("button", { name: "Kaydet" }).click();

  await expect(page.getByRole("heading", { name: "pird" })).toBeVisible();
});

test("the chosen language applies to later pages", async ({ page }) => {
  await page.goto("/admin");

  await page.getByRole("link", { name: "English" }).click();
  await page.getByRole("link", { name: "Entries", exact: true }).click();

  await expect(page.getByRole("heading", { name: "The dictionary is still empty" })).toBeVisible();
  await expectAccessible(page);
});

test("an unknown address leads back to the contributions", async ({ page }) => {
  await page.goto("/admin/unknown");
  await expectAccessible(page);

  await page.getByRole("link", { name: "Katkılara dön" }).click();

  await expect(page.getByRole("heading", { name: "Bekleyen katkı yok" })).toBeVisible();
});

test("the password page is accessible", async ({ page }) => {
  await page.goto("/admin/password");

  await expectAccessible(page);
});
