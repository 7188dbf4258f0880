import times from "lodash/times";
import { encodeTestRecording } from "@/dev/testing/test-contributions";
import { createEntry } from "@/dev/testing/test-pack";
import { findEntry, insertEntries, updateEntry } from "@/server/dictionary/entry-store";
import { expect, expectAccessible, test } from "./fixtures";

test.beforeEach(({ backOffice }) =>
  insertEntries(
    backOffice.database,
    [createEntry("dewe", "köy", { gender: "f" }), createEntry("pird", "köprü")],
    "deniz",
  ),
);

function getHeadwordLinks(page) {
  return page.getByRole("table").getByRole("link");
}

async function saveEntry(page) {
  await page.getByRole("button", { name: "Kaydet" }).click();
  await expect(page.getByText("Madde kaydedildi.")).toBeVisible();
}

test("search finds an entry by its Turkish sense in plain letters", async ({ page }) => {
  await page.goto("/admin/entries");

  await page.getByRole("searchbox").fill("kopru");
  await page.getByRole("button", { name: "Ara" }).click();

  await expect(getHeadwordLinks(page)).toHaveText(["pird"]);
  await expectAccessible(page);
});

test("a filter stays in effect on the next page", async ({ page, backOffice }) => {
  await insertEntries(
    backOffice.database,
    times(50, (index) => createEntry(`a${index}`, "deneme")),
    "deniz",
  );
  await page.goto("/admin/entries");

  await page.getByRole("link", { name: "Cinsi yok" }).click();
  await page.getByRole("link", { name: "Sonraki" }).click();

  await expect(getHeadwordLinks(page)).toHaveText(["pird"]);
});

test("a new entry is saved after its marked field is filled in", async ({ page }) => {
  await page.goto("/admin/entries/~new");
  await page.getByLabel("Madde başı").fill("saye");
  await page.getByRole("button", { name: "Kaydet" }).click();
  await expect(page.getByLabel("Türkçesi")).toHaveAccessibleDescription("Bu alanı doldur.");
  await expectAccessible(page);

  await page.getByLabel("Türkçesi").fill("elma");
  await saveEntry(page);

  await expect(page.getByRole("heading", { name: "saye" })).toBeVisible();
});

test("a letter key inserts at the cursor", async ({ page }) => {
  await page.goto("/admin/entries/~new");
  await page.getByLabel("Madde başı").fill("ds");
  await page.keyboard.press("ArrowLeft");

  await page.getByRole("button", { name: "ê" }).click();

  await expect(page.getByLabel("Madde başı")).toHaveValue("dês");
});

test("leaving a form with unsaved text asks first", async ({ page }) => {
  await page.goto("/admin/entries/~new");
  await page.getByLabel("Madde başı").pressSequentially("saye");
  const dialogDismissal = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());

  await page.getByRole("link", { name: "Vazgeç" }).click({ noWaitAfter: true });
  await dialogDismissal;

  await expect(page.getByLabel("Madde başı")).toHaveValue("saye");
});

test("the history shows who changed what", async ({ page }) => {
  await page.goto("/admin/entries/pird");

  await page.getByLabel("Cins").selectOption("eril");
  await saveEntry(page);

  await expect(page.getByRole("list", { name: "Geçmiş" }).getByRole("listitem")).toHaveText([
    /Düzenlendi.*editor.*Cins.*Önce: yok.*Sonra: eril/,
    /Oluşturuldu.*deniz/,
  ]);
  await expectAccessible(page);
});

test("two editors' changes to one entry are both kept after the conflict message", async ({ page, backOffice }) => {
  await page.goto("/admin/entries/pird");
  await updateEntry(backOffice.database, { id: "pird", revision: 1 }, { gender: "m" }, "deniz");
  await page.getByLabel("Etiketler").fill("yol");
  await page.getByRole("button", { name: "Kaydet" }).click();
  await expect(page.getByRole("alert")).toContainText("sen düzenlerken bu madde değişti (deniz)");
  await expectAccessible(page);

  await saveEntry(page);

  expect(await findEntry(backOffice.database, "pird")).toMatchObject({ gender: "m", tags: ["yol"] });
});

test("a deleted entry can be restored", async ({ page }) => {
  await page.goto("/admin/entries/pird");
  await page.getByRole("button", { name: "Maddeyi sil" }).click();
  await page.getByRole("link", { name: "Geri", exact: true }).click();
  await expect(getHeadwordLinks(page)).toHaveText(["dewe"]);

  await page.getByRole("link", { name: "Silinenler" }).click();
  await page.getByRole("link", { name: "pird" }).click();
  await page.getByRole("button", { name: "Geri getir" }).click();

  await page.getByRole("link", { name: "Geri", exact: true }).click();
  await expect(getHeadwordLinks(page)).toHaveText(["dewe", "pird"]);
});

test("an uploaded file becomes the entry's recording", async ({ page }) => {
  await page.goto("/admin/entries/pird");

  await page
    .getByLabel("Ses dosyası")
    .setInputFiles({ name: "pird.m4a", mimeType: "audio/mp4", buffer: await encodeTestRecording(2000) });
  await page.getByRole("button", { name: "Sesi ekle" }).click();

  await expect.poll(() => page.getByLabel("Sözlükteki kayıt").evaluate((audio) => audio.duration)).toBeCloseTo(2, 0);
});
