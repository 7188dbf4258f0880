import { addDays } from "date-fns/addDays";
import { installDictionary } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

test("word of the day", async ({ page }) => {
  await page.clock.install();
  await installDictionary(page);
  await page.getByRole("button", { name: /^Günün kelimesi/ }).click();
  await captureScreen(page, "daily-word-first-day");

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await expect(page.getByText("Dün", { exact: true })).toBeVisible();
  await page.getByRole("switch").click();
  await captureScreen(page, "daily-word");

  await page.getByRole("button", { name: /^Hatırlatma saati/ }).click();
  await expect(page.getByRole("button", { name: "Kaydet", exact: true })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "daily-word-time-picker");

  await page.evaluate(() => localStorage.setItem("preview.denyNotifications", "true"));
  await page.reload();
  await expect(page.getByRole("button", { name: "Telefon ayarlarını aç" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Maddeyi aç" })).toBeVisible();
  await captureScreen(page, "daily-word-permission-denied");
});
