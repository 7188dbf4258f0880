import { expect } from "@playwright/test";
import { getEntryRow, installDictionary, pressButton } from "@/e2e/support/app-actions";
import { captureSample } from "@/e2e/support/capture-screen";
import { LONG_HEADWORD, test } from "@/e2e/support/single-entry-fixtures";

test.use({ viewport: { width: 320, height: 640 } });

test("a 60-letter headword", async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("searchbox").fill("deneme");
  await expect(getEntryRow(page, LONG_HEADWORD)).toBeVisible();
  await captureSample(page, "long-headword-results");

  await getEntryRow(page, LONG_HEADWORD).click();
  await pressButton(page, "Favorilere ekle");
  await page.getByRole("textbox", { name: "Notum" }).fill("Çok uzun bir kelime.");
  await captureSample(page, "long-headword-entry");

  await pressButton(page, "Telaffuz gönder");
  await captureSample(page, "long-headword-recorder");
  await pressButton(page, "Geri");
  await pressButton(page, "Düzeltme öner");
  await captureSample(page, "long-headword-correction");
  await pressButton(page, "Geri");
  await pressButton(page, "Geri");
  await pressButton(page, "Aramayı temizle");
  await captureSample(page, "long-headword-recent");

  await page.getByRole("tab", { name: "Kayıtlı" }).click();
  await captureSample(page, "long-headword-favorites");
  await page.getByRole("tab", { name: "Notlar" }).click();
  await captureSample(page, "long-headword-notes");

  await page.getByRole("tab", { name: "Öğren" }).click();
  await pressButton(page, /^Okuma/);
  await page.getByLabel("Zazaca metin").fill(LONG_HEADWORD);
  await pressButton(page, "Oku");
  await page.getByRole("link", { name: LONG_HEADWORD }).click();
  await expect(page.getByRole("button", { name: "Maddeyi aç" })).toBeInViewport({ ratio: 1 });
  await captureSample(page, "long-headword-reader");
});
