import { mkdir } from "node:fs/promises";
import path from "node:path";
import { MANIFEST_PATH } from "@/core/api/manifest";
import { createEntry } from "@/dev/testing/test-pack";
import { insertEntries } from "@/server/dictionary/entry-store";
import { expect, expectAccessible, test } from "./fixtures";

test.beforeEach(async ({ page, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("awe", "su")], "Berfin");
  await page.goto("/admin/releases");
});

async function publishFirstRelease(page) {
  await page.getByRole("button", { name: "Yayımla" }).click();
  await expect(page.getByText("Sürüm 1 yayımlandı.")).toBeVisible();
}

test("lists the unpublished changes with their editor", async ({ page }) => {
  await expect(page.getByRole("row", { name: /Eklendi awe su Berfin/ })).toBeVisible();
  await expectAccessible(page);
});

test("serves the published release and adds it to the history", async ({ page, request }) => {
  await publishFirstRelease(page);

  expect(await (await request.get(MANIFEST_PATH)).json()).toMatchObject({ version: 1, entryCount: 1 });
  await expect(page.getByRole("row", { name: /1 Yayında 1 eklendi/ })).toBeVisible();
  await expectAccessible(page);
});

test("keeps serving the previous release after a failed publish", async ({ page, request, backOffice }) => {
  await publishFirstRelease(page);
  await mkdir(path.join(backOffice.releaseDirectory, "content/2.db"));

  await page.getByRole("button", { name: "Paketi yeniden oluştur" }).click();

  await expect(page.getByRole("alert")).toContainText("Yayımlama başarısız oldu.");
  expect(await (await request.get(MANIFEST_PATH)).json()).toMatchObject({ version: 1 });
});
