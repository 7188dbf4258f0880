import type { Page } from "@playwright/test";
import { DAILY_CONTRIBUTION_LIMIT } from "@/core/api/contribution";
import { getEntryRow, installDictionary, pressButton } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

async function submitWord(page: Page, tileName: string, headword: string) {
  await pressButton(page, tileName);
  await page.getByRole("textbox", { name: "Zazaca kelime" }).fill(headword);
  await pressButton(page, "Gönder");
}

test.beforeEach(async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Katkı" }).click();
});

test("contribution forms", async ({ page }) => {
  await expect(page.getByText("Sözlük seninle büyüyor")).toBeVisible();
  await captureScreen(page, "contribute-empty");

  await pressButton(page, "Yeni kelime");
  await page.getByRole("textbox", { name: "Türkçe anlamı" }).fill("köprü");
  await pressButton(page, "Gönder");
  await captureScreen(page, "contribute-form-new-word");
  await pressButton(page, "Taslağı sil");
  await captureScreen(page, "contribute-form-discard");
  await pressButton(page, "Devam et");
  await pressButton(page, "Geri");

  await pressButton(page, "Eksik kelime");
  await page.getByRole("tab", { name: "Türkçe" }).click();
  await page.getByRole("textbox", { name: "Türkçe kelime" }).fill("bilgisayar");
  await captureScreen(page, "contribute-form-missing");
  await pressButton(page, "Geri");

  await pressButton(page, "Düzeltme");
  await page.getByRole("searchbox").fill("dewe");
  await pressButton(page, /^dewe /);
  await captureScreen(page, "contribute-form-correction");
  await pressButton(page, "Geri");
  await captureScreen(page, "contribute-drafts");

  await pressButton(page, "Bize yaz");
  await captureScreen(page, "contribute-form-contact");
});

test("entry picker and recorder", async ({ page, context }) => {
  await pressButton(page, "Telaffuz");
  await captureScreen(page, "contribute-picker");
  await page.getByRole("searchbox").fill("de");
  await expect(getEntryRow(page, "dewe")).toBeVisible();
  await captureScreen(page, "contribute-picker-results");
  await pressButton(page, /^dewe /);

  await context.grantPermissions([]);
  await pressButton(page, "Kayda başla");
  await expect(page.getByText("mikrofon izni gerekiyor")).toBeVisible();
  await captureScreen(page, "contribute-recorder-denied");

  await context.grantPermissions(["microphone"]);
  await context.setOffline(true);
  await pressButton(page, "Kayda başla");
  await expect(page.getByRole("button", { name: "Kaydı durdur" })).toBeVisible();
  await captureScreen(page, "contribute-recorder-recording");
  await expect(page.getByRole("button", { name: "Kaydı dinle" })).toBeVisible();
  await captureScreen(page, "contribute-recorder-recorded");
  await pressButton(page, "Kaydı dinle");
  await expect(page.getByRole("button", { name: "Dinlemeyi durdur" })).toBeVisible();
  await captureScreen(page, "contribute-recorder-playing");
});

test("submissions in every status, and their deletion", async ({ page, context }) => {
  await submitWord(page, "Yeni kelime", "pird");
  await submitWord(page, "Eksik kelime", "dewe".repeat(15));
  await expect(page.getByText("Gönderildi")).toHaveCount(2);
  const reviewStatuses = ["accepted", "rejected"];
  await page.route("**/contributions/*", (route) =>
    route.fulfill({ json: { id: route.request().url().split("/").at(-1), status: reviewStatuses.pop() ?? "sent" } }),
  );
  await page.route("**/contributions", (route) => route.fulfill({ status: 400 }), { times: 1 });
  await submitWord(page, "Yeni kelime", "sare");
  await submitWord(page, "Eksik kelime", "hêga");
  await expect(page.getByRole("button", { name: /^hêga .*Gönderildi/ })).toBeVisible();
  await context.setOffline(true);
  await submitWord(page, "Yeni kelime", "dewe");
  await expect(page.getByText("Sırada")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
  await captureScreen(page, "contribute-submissions");

  await pressButton(page, /^sare /);
  await captureScreen(page, "contribute-submission-failed");
  await pressButton(page, "Kaldır");

  await pressButton(page, "Ayarlar");
  await pressButton(page, "Gönderdiklerimi sil");
  await captureScreen(page, "contribute-deletion");
  await pressButton(page, "Sil");
  await expect(page.getByText("Silme isteğin alındı")).toBeVisible();
  await captureScreen(page, "contribute-deletion-pending");
});

test("daily limit", async ({ page, context }) => {
  await context.setOffline(true);
  for (let index = 0; index < DAILY_CONTRIBUTION_LIMIT; index++) {
    await submitWord(page, "Eksik kelime", "dewe");
  }
  await expect(page.getByText("Günde 20 katkı")).toBeVisible();
  await captureScreen(page, "contribute-limit-banner");

  await pressButton(page, "Yeni kelime");
  await expect(page.getByRole("heading", { name: "Bugünlük bu kadar" })).toBeVisible();
  await captureScreen(page, "contribute-limit");
});
