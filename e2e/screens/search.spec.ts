import { getEntryRow, installDictionary, openEntry } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

test.beforeEach(({ page }) => installDictionary(page));

test("search and entry", async ({ page }) => {
  const searchbox = page.getByRole("searchbox");
  await expect(page.getByRole("button", { name: /^Günün kelimesi/ })).toBeVisible();
  await captureScreen(page, "search-first-visit");

  await searchbox.fill("sere");
  await expect(getEntryRow(page, "serre")).toBeVisible();
  await captureScreen(page, "search-results");

  await searchbox.fill("kardeş");
  await page.getByRole("button", { name: /Türkçede ara/ }).click();
  await expect(getEntryRow(page, "bira")).toBeVisible();
  await captureScreen(page, "search-turkish-results");

  await searchbox.fill("wendekar");
  await expect(page.getByText("Eşleşme yok")).toBeVisible();
  await captureScreen(page, "search-no-match");

  await page.getByRole("button", { name: /Zazacada ara/ }).click();
  await openEntry(page, "dewe");
  await captureScreen(page, "entry");

  await page.getByRole("button", { name: "Geri", exact: true }).click();
  await openEntry(page, "qisey kerdene");
  await captureScreen(page, "entry-without-audio");
});

test("reader", async ({ page }) => {
  await page.getByRole("tab", { name: "Öğren" }).click();
  await expect(page.getByRole("button", { name: /^Günün kelimesi/ })).toBeVisible();
  await captureScreen(page, "learn");

  await page.getByRole("button", { name: /^Okuma/ }).click();
  await captureScreen(page, "reader-empty");

  await page.getByLabel("Zazaca metin").fill("awe ".repeat(1300));
  await captureScreen(page, "reader-too-long");

  await page
    .getByLabel("Zazaca metin")
    .fill("Ez wendekar a. Ez dewe ra yena. Birayê Kerîmî nan werd. Kutık zaf rind o.");
  await page.getByRole("button", { name: "Oku", exact: true }).click();
  await captureScreen(page, "reader");

  await page.getByRole("link", { name: "Birayê" }).click();
  await expect(page.getByRole("button", { name: "Maddeyi aç" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "reader-word");

  await page.reload();
  await page.getByRole("link", { name: "Kerîmî" }).click();
  await expect(page.getByRole("button", { name: "Eksik kelimeyi bildir" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "reader-unknown-word");
});

test("browse", async ({ page }) => {
  await page.goto("/browse");
  await expect(page.getByRole("button", { name: /^ç,/ })).toBeVisible();
  await captureScreen(page, "browse-letters");

  await page.getByRole("tab", { name: "Konular" }).click();
  await captureScreen(page, "browse-topics");

  await page.getByRole("button", { name: /^aile/ }).click();
  await captureScreen(page, "browse-words");
});
