import { readFile } from "node:fs/promises";
import { createZip } from "@/dev/testing/create-zip";
import { createEntry } from "@/dev/testing/test-pack";
import { runFfmpeg } from "@/server/audio/run-ffmpeg";
import { findEntry, insertEntries, updateEntry } from "@/server/dictionary/entry-store";
import { expect, expectAccessible, test } from "./fixtures";

const MESSY_CSV =
  "\uFEFFKöy listesi\r\n\r\nZAZACA;TÜRKÇE;Tür;Cins\r\nawe;su;ad;m\r\nnan;ekmek;ad;n\r\npird;köprü;şey;n\r\n";

async function uploadFile(page, name, content) {
  await page.goto("/admin/transfer");
  await page.getByLabel("Dosya", { exact: true }).setInputFiles({ name, mimeType: "", buffer: Buffer.from(content) });
  await page.getByRole("button", { name: "Yükle ve önizle" }).click();
}

async function confirmImport(page) {
  await page.getByRole("button", { name: /maddeyi içe aktar/ }).click();
  await expect(page.getByText("İçe aktarma tamamlandı.")).toBeVisible();
}

async function downloadFile(page, linkName) {
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: linkName }).click();
  return readFile(await (await download).path());
}

test("imports the valid rows of a file as a spreadsheet saves it", async ({ page }) => {
  await uploadFile(page, "liste.csv", MESSY_CSV);
  await expect(page.getByRole("row", { name: /6 Tür şey Bu tür tanınmıyor/ })).toBeVisible();
  await expectAccessible(page);

  await confirmImport(page);

  await page.getByRole("link", { name: "Maddeler" }).click();
  await expect(page.getByRole("row", { name: /awe.*dişil/ })).toBeVisible();
});

test("offers the invalid rows as a workbook that can be uploaded again", async ({ page }) => {
  await uploadFile(page, "liste.csv", MESSY_CSV);

  await uploadFile(page, "hatalı.xlsx", await downloadFile(page, "Hatalı satırları indir"));

  await expect(page.getByRole("row", { name: /2 Tür şey/ })).toBeVisible();
});

test("asks which column has the headword when no header says so", async ({ page }) => {
  await uploadFile(page, "liste.tsv", "kurdish\ttranslation\nawe\tsu");
  await page.getByLabel("kurdish").selectOption("Zazaca");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Önizle" }).click();

  await expect(page.getByRole("link", { name: "1 Yeni madde" })).toBeVisible();
});

test("reads the first row of a file without a header as an entry", async ({ page }) => {
  await uploadFile(page, "liste.csv", "awe,su\nnan,ekmek");

  await page.getByLabel("awe", { exact: true }).selectOption("Zazaca");
  await page.getByLabel("su", { exact: true }).selectOption("Türkçe");
  await page.getByLabel("Dosyada başlık satırı yok").check();
  await page.getByRole("button", { name: "Önizle" }).click();

  await expect(page.getByRole("link", { name: "2 Yeni madde" })).toBeVisible();
});

test("reads a Windows-1254 file once the editor picks that encoding", async ({ page }) => {
  await uploadFile(page, "liste.csv", Buffer.from("Zazaca;Türkçe\nsere;ba\xFE", "latin1"));
  await expect(page.getByRole("alert")).toContainText("bu kodlamayla okunamıyor");

  await page.getByLabel("Metin kodlaması").selectOption("windows-1254");
  await page.getByRole("button", { name: "Önizle" }).click();

  await expect(page.getByRole("cell", { name: "baş", exact: true })).toBeVisible();
});

test("names the line of a fault that makes the whole file unreadable", async ({ page }) => {
  await uploadFile(page, "liste.csv", 'Zazaca,Türkçe\nawe,su\nnan,"ekmek');
  await expect(page.getByText("3. satırda açılan tırnak")).toBeVisible();

  await page.getByRole("button", { name: "Başka bir dosya seç" }).click();

  await expect(page.getByRole("button", { name: "Yükle ve önizle" })).toBeVisible();
});

test("adds a sense and a recording from a zip and removes no sense", async ({ page, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("mase", "masa")], "Berfin");
  const zip = await createZip({
    "liste.csv": "headword,type,turkish,audio\nmase,noun,balık,audio/mase.wav",
    "audio/mase.wav": await runFfmpeg(["-f", "lavfi", "-i", "sine=duration=1", "-f", "wav", "-"]),
  });

  await uploadFile(page, "kayıtlar.zip", zip);
  await confirmImport(page);

  expect(await findEntry(backOffice.database, "mase")).toMatchObject({
    senses: ["masa", "balık"],
    audioId: expect.any(String),
  });
});

test("refreshes the preview when an entry changed before the confirmation", async ({ page, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("mase", "masa")], "Berfin");
  await uploadFile(page, "liste.csv", "headword,type,turkish\nmase,noun,balık");
  await expect(page.getByRole("link", { name: "1 Değişen madde" })).toBeVisible();
  await updateEntry(backOffice.database, { id: "mase", revision: 1 }, { senses: ["sofra"] }, "Berfin");

  await page.getByRole("button", { name: "1 maddeyi içe aktar" }).click();
  await expect(page.getByText("Yenilenen önizlemeyi onayla.")).toBeVisible();
  await confirmImport(page);

  expect(await findEntry(backOffice.database, "mase")).toMatchObject({ senses: ["sofra", "balık"] });
});

test("undoes the latest import", async ({ page }) => {
  await uploadFile(page, "liste.csv", MESSY_CSV);
  await confirmImport(page);
  await page.getByText("Bu içe aktarmayı geri al").click();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Evet, geri al" }).click();

  await expect(page.getByText("2 madde geri alındı.")).toBeVisible();
  await expect(page.getByText("değişiklik yayımlanmadı")).toBeHidden();
});

test("finds nothing to change in its own export", async ({ page, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("awe", "=su")], "Berfin");
  await page.goto("/admin/transfer");

  await uploadFile(page, "cekuye.xlsx", await downloadFile(page, "XLSX indir"));

  await expect(page.getByText("Bu dosya sözlükte hiçbir şeyi değiştirmiyor.")).toBeVisible();
  await expect(page.getByRole("link", { name: "1 Aynı kalan madde" })).toBeVisible();
});

test("offers the guide and calendar apart from the starter lexicon", async ({ page }) => {
  await page.goto("/admin/transfer");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Kılavuzu ve takvimi yükle" }).click();

  await expect(page.getByText("Yazım kılavuzu ve takvim yüklendi.")).toBeVisible();
  await expect(page.getByText("Sözlükte henüz madde yok.")).toBeVisible();
});

test("loads the starter lexicon into an empty installation", async ({ page }) => {
  await page.goto("/admin/transfer");

  await page.getByRole("button", { name: "Başlangıç sözlüğünü önizle" }).click();
  await confirmImport(page);

  await expect(page.getByText(/\d\.\d{3} değişiklik yayımlanmadı/)).toBeVisible();
});
