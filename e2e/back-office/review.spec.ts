import { createSampleClip } from "@/dev/sample-clips/sample-clips";
import { createContribution, encodeTestRecording, submitContribution } from "@/dev/testing/test-contributions";
import { createEntry } from "@/dev/testing/test-pack";
import { storeClip } from "@/server/dictionary/clip-store";
import { findEntry, insertEntries } from "@/server/dictionary/entry-store";
import { expect, expectAccessible, test } from "./fixtures";

async function submitInOrder(backOffice, ...fieldSets) {
  for (const fields of fieldSets) {
    await submitContribution(backOffice.url, createContribution(fields));
  }
}

function getQueueLinks(page) {
  return page.getByRole("list", { name: "Bekleyen katkılar" }).getByRole("link");
}

async function acceptContribution(page) {
  await page.getByRole("button", { name: "Kabul et" }).click();
  await expect(page.getByText("Katkı kabul edildi.")).toBeVisible();
}

test("accepting an edited word adds it to the entries", async ({ page, backOffice }) => {
  await submitInOrder(backOffice, { headword: "verçimikî", turkish: "gozluk" });
  await page.goto("/admin");
  await expectAccessible(page);

  await page.getByLabel("Türkçesi").fill("gözlük");
  await acceptContribution(page);

  await page.getByRole("link", { name: "Maddeler", exact: true }).click();
  await expect(page.getByRole("row", { name: "verçimikî gözlük" })).toBeVisible();
});

test("Enter in a field accepts instead of rejecting", async ({ page, backOffice }) => {
  await submitInOrder(backOffice, { turkish: "köy" });
  await page.goto("/admin");

  await page.getByLabel("Madde başı").press("Enter");

  await expect(page.getByText("Katkı kabul edildi.")).toBeVisible();
});

test("rejecting opens the next contribution in the list", async ({ page, backOffice }) => {
  await submitInOrder(backOffice, { headword: "pird" }, { headword: "saye" }, { headword: "dewe" });
  await page.goto("/admin");
  await getQueueLinks(page).filter({ hasText: "saye" }).click();

  await page.getByRole("button", { name: "Reddet" }).click();

  await expect(page.getByRole("heading", { name: "pird" })).toBeVisible();
});

test("the missing word filter lists repeated reports once, with their count", async ({ page, backOffice }) => {
  const report = { kind: "missing", headword: "teyara" };
  await submitInOrder(backOffice, report, report, report, { headword: "dewe" });
  await page.goto("/admin");

  await page.getByRole("link", { name: "Eksik kelime 1" }).click();

  await expect(getQueueLinks(page)).toHaveText([/teyara.*3 bildirim/]);
});

test("a new word can be added to a similar entry as a variant", async ({ page, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("pird", "köprü")], "deniz");
  await submitInOrder(backOffice, { headword: "pırd", turkish: "köprü" });
  await page.goto("/admin");
  await expectAccessible(page);

  await page.getByRole("link", { name: "Bu maddeye ekle" }).click();
  await acceptContribution(page);

  expect(await findEntry(backOffice.database, "pird")).toMatchObject({ headword: "pird", variants: ["pırd"] });
});

test("a correction is shown beside the entry that it changes", async ({ page, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("pird", "kopru")], "deniz");
  await submitInOrder(backOffice, { kind: "correction", entryId: "pird", headword: "pird", turkish: "köprü" });
  await page.goto("/admin");
  await expect(page.getByRole("row", { name: "Türkçesi kopru köprü" })).toBeVisible();
  await expectAccessible(page);

  await acceptContribution(page);

  expect(await findEntry(backOffice.database, "pird")).toMatchObject({ senses: ["köprü"] });
});

test("a recording plays beside the current one before it replaces it", async ({ page, backOffice }) => {
  const audioId = await storeClip(backOffice.database, createSampleClip(0));
  await insertEntries(backOffice.database, [createEntry("dewe", "köy", { audioId })], "deniz");
  const contribution = createContribution({ kind: "pronunciation", entryId: "dewe" });
  await submitContribution(backOffice.url, contribution, await encodeTestRecording(1500, "webm"));
  await page.goto("/admin");
  for (const label of ["Gönderilen kayıt", "Sözlükteki kayıt"]) {
    await page.getByLabel(label).evaluate((audio) => audio.play());
    await expect(page.getByLabel(label)).toHaveJSProperty("ended", true);
  }
  await expectAccessible(page);

  await acceptContribution(page);

  expect([audioId, null]).not.toContain((await findEntry(backOffice.database, "dewe")).audioId);
});

test("a message leaves the queue when it is marked as handled", async ({ page, backOffice }) => {
  await submitInOrder(backOffice, { kind: "contact", headword: null, subject: "Öneri", message: "Teşekkürler" });
  await page.goto("/admin");
  await expectAccessible(page);

  await page.getByRole("button", { name: "İlgilenildi" }).click();

  await expect(page.getByRole("heading", { name: "Bekleyen katkı yok" })).toBeVisible();
  await expectAccessible(page);
});

test("HTML in a contribution is shown as text", async ({ page, backOffice }) => {
  const html = '"></textarea><mark>dewe</mark>';
  await submitInOrder(backOffice, { headword: html, turkish: html, example: html, message: html });

  await page.goto("/admin");

  await expect(page.getByRole("heading", { name: html })).toBeVisible();
  await expect(page.getByRole("blockquote")).toContainText(html);
  await expect(page.getByLabel("Türkçesi")).toHaveValue(html);
  await expect(page.locator("mark")).toHaveCount(0);
});

test("a 60-letter headword fits a window that is 320 pixels wide", async ({ page, backOffice }) => {
  await submitInOrder(backOffice, { headword: "ê".repeat(60), message: "a".repeat(1000) });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto("/admin");

  await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320);
});
