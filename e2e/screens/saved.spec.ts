import { subDays } from "date-fns/subDays";
import { subSeconds } from "date-fns/subSeconds";
import { createBackupText, createFavorite, createHistoryItem, createNote } from "@/dev/testing/test-personal-data";
import { getEntryRow, installDictionary, pressButton } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";
import { chooseBackupFile, swipeRowOpen } from "@/e2e/support/saved-actions";
import { LONG_HEADWORD } from "@/e2e/support/single-entry-fixtures";

// The starter lexicon has the ids that start with "s".
const SAMPLE_ENTRIES = [
  ["s0386", "estare"],
  ["s1189", "wendene"],
  ["s0467", "dewe"],
  ["s0875", "wisar"],
  ["s0609", "pird"],
  ["deneme", "deneme"],
  ["s0339", "verg"],
  ["long", LONG_HEADWORD],
].map(([entryId, headword], index) => ({
  entryId,
  headword,
  time: subSeconds(subDays(new Date(), Math.floor(index / 3)), index),
}));

const sampleData = {
  favorites: SAMPLE_ENTRIES.map(({ entryId, headword, time }) => ({ ...createFavorite(headword, time), entryId })),
  history: [
    ...SAMPLE_ENTRIES.map(({ entryId, headword, time }) => createHistoryItem(headword, time, { entryId })),
    createHistoryItem("köprü", new Date(), { direction: "tr_zza", entryId: null }),
  ],
  notes: [
    createNote("deneme", "Bu kelimeyi nineme soracağım."),
    createNote("İzafe", "Dişil adlarda sondaki -e düşüyor.", { type: "guideSection", id: "ezafe" }),
    createNote("dewe", "Dedem köyünü anlatırken bu kelimeyi kullanırdı. Yazın gidince telaffuzunu kaydedeceğim.", {
      id: "s0467",
    }),
  ],
};

test.beforeEach(({ page }) => installDictionary(page));

test("the empty lists, Settings and backup", async ({ page }) => {
  await page.getByRole("tab", { name: "Kayıtlı" }).click();
  for (const [label, name] of [
    ["Favoriler", "favorites"],
    ["Geçmiş", "history"],
    ["Notlar", "notes"],
  ]) {
    await page.getByRole("tab", { name: label }).click();
    await captureScreen(page, `saved-${name}-empty`);
  }

  await pressButton(page, "Ayarlar");
  await captureScreen(page, "settings");
  await pressButton(page, /^Tema/);
  await captureScreen(page, "settings-theme");
  await page.getByRole("radio", { name: "Sistem" }).click();

  await pressButton(page, "Yedekle ve geri yükle");
  await captureScreen(page, "backup");
  await chooseBackupFile(page, "{");
  await expect(page.getByText("Bu dosya okunamadı")).toBeVisible();
  await captureScreen(page, "backup-refused");
  await chooseBackupFile(page, createBackupText(sampleData, { reminderOn: true }));
  await expect(page.getByText("Yedek geri yüklendi")).toBeVisible();
  await captureScreen(page, "backup-restored");
});

test("favorites, history and notes", async ({ page }) => {
  await pressButton(page, "Ayarlar");
  await pressButton(page, "Yedekle ve geri yükle");
  await chooseBackupFile(page, createBackupText(sampleData));
  await expect(page.getByText("Yedek geri yüklendi")).toBeVisible();
  await pressButton(page, "Geri");
  await pressButton(page, "Geri");
  await captureScreen(page, "saved-recent");

  await page.getByRole("tab", { name: "Kayıtlı" }).click();
  await swipeRowOpen(page, "wendene");
  await captureScreen(page, "saved-favorites");
  await getEntryRow(page, "deneme").click();
  await captureScreen(page, "saved-removed-entry");
  await pressButton(page, "Geri");

  await page.getByRole("tab", { name: "Geçmiş" }).click();
  await captureScreen(page, "saved-history");
  await pressButton(page, "Geçmişi temizle");
  await captureScreen(page, "saved-history-clear");
  await pressButton(page, "Vazgeç");

  await page.getByRole("tab", { name: "Notlar" }).click();
  await captureScreen(page, "saved-notes");
  await pressButton(page, "Notu düzenle: dewe");
  await captureScreen(page, "saved-note-editor");
});

test("About and its pages", async ({ page }) => {
  await pressButton(page, "Ayarlar");
  await pressButton(page, "Yedekle ve geri yükle");
  // A refused file gives the log a line.
  await chooseBackupFile(page, "{");
  await pressButton(page, "Geri");
  await pressButton(page, "Hakkında");
  await captureScreen(page, "about");

  for (const [label, name] of [
    ["Gizlilik", "privacy"],
    ["Sözlüğün kaynakları", "sources"],
    ["Hata günlüğü", "log"],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, `about-${name}`);
    await pressButton(page, "Geri");
  }
  await pressButton(page, "Açık kaynak lisansları");
  await captureScreen(page, "about-licenses");
  await pressButton(page, /literata/);
  await captureScreen(page, "about-license-text");
});
