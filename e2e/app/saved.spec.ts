import { readFile } from "node:fs/promises";
import { getEntryRow, installDictionary, openEntry, setServerUrl } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { chooseBackupFile, swipeRowOpen } from "@/e2e/support/saved-actions";

test.beforeEach(async ({ page }) => {
  await installDictionary(page);
  await openEntry(page, "dewe");
  await page.getByRole("button", { name: "Add to favorites" }).click();
  await page.getByRole("textbox", { name: "My note" }).fill("dedemin köyü");
  await expect(page.getByText("Note saved")).toBeVisible();
});

test("acceptance 6: a favorite and a note persist after a restart", async ({ page }) => {
  await page.goto("/saved");

  await expect(getEntryRow(page, "dewe")).toBeVisible();
  await page.getByRole("tab", { name: "Notes" }).click();
  await expect(page.getByText("dedemin köyü")).toBeVisible();
});

test("a swipe reveals the button that removes a favorite", async ({ page }) => {
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Saved" }).click();

  await swipeRowOpen(page, "dewe");
  await page.getByRole("button", { name: "Remove dewe" }).click();

  await expect(page.getByText("No favorites yet")).toBeVisible();
});

test("a backup restores on a new phone", async ({ page, browser, serverUrl }) => {
  await page.goto("/backup");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Create backup" }).click();
  const backupText = await readFile(await (await download).path(), "utf8");
  const newPage = await browser.newPage();
  await setServerUrl(newPage, serverUrl);
  await installDictionary(newPage);

  await newPage.goto("/backup");
  await chooseBackupFile(newPage, backupText);

  await expect(newPage.getByText("Backup restored. Added: 1 favorite, 1 note, 1 search")).toBeVisible();
  await newPage.close();
});
