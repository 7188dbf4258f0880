import { expect } from "@playwright/test";
import { createBackupText, createNote } from "@/dev/testing/test-personal-data";
import { installDictionary, pressButton } from "@/e2e/support/app-actions";
import { captureScreen } from "@/e2e/support/capture-screen";
import { chooseBackupFile } from "@/e2e/support/saved-actions";
import { test } from "@/e2e/support/single-entry-fixtures";

test.beforeEach(({ page }) => installDictionary(page));

test("a pack without a calendar, a guide or words for games", async ({ page }) => {
  await page.getByRole("tab", { name: "Öğren" }).click();
  await pressButton(page, /^Takvim/);
  await expect(page.getByText("Takvim henüz yok")).toBeVisible();
  await captureScreen(page, "calendar-missing");
  await pressButton(page, "Geri");

  await pressButton(page, /^Yazım kılavuzu/);
  await expect(page.getByText("Kılavuz henüz yok")).toBeVisible();
  await captureScreen(page, "guide-missing");
  await pressButton(page, "Geri");

  await page.getByRole("tab", { name: "Oyunlar" }).click();
  await pressButton(page, /^Anlam eşleştirme/);
  await expect(page.getByText("Yeterli kelime yok")).toBeVisible();
  await captureScreen(page, "games-too-few-words");
});

test("a note on a removed guide section", async ({ page }) => {
  const note = createNote("İzafe", "Dişil adlarda sondaki -e düşüyor.", { type: "guideSection", id: "ezafe" });
  await pressButton(page, "Ayarlar");
  await pressButton(page, "Yedekle ve geri yükle");
  await chooseBackupFile(page, createBackupText({ notes: [note] }));
  await expect(page.getByText("Yedek geri yüklendi")).toBeVisible();

  await page.goto("/guide/ezafe");
  await expect(page.getByText("Bölüm kaldırıldı")).toBeVisible();
  await captureScreen(page, "guide-removed-section");
});
