import { getEntryRow, installDictionary, openEntry } from "../support/app-actions";
import { expect, test } from "../support/app-fixtures";

test.beforeEach(({ page }) => installDictionary(page));

test("acceptance 2: search and the entry work offline", async ({ page, context }) => {
  await context.setOffline(true);

  await openEntry(page, "dewe");

  await expect(page.getByText("feminine", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Examples" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Sources" })).toBeVisible();
});

test("acceptance 3: the Turkish direction lists the entries whose sense matches", async ({ page }) => {
  await page.getByRole("button", { name: /Switch direction/ }).click();

  await page.getByRole("searchbox").fill("köprü");

  await expect(getEntryRow(page, "pird")).toContainText("köprü");
});

test("acceptance 4: a headword typed in plain letters ranks first", async ({ page }) => {
  await page.getByRole("searchbox").fill("cekuye");

  await expect(page.getByRole("heading", { name: "Results" })).toBeVisible();
  await expect(page.getByRole("button").first()).toContainText("çekuye");
});

test("typing continues behind a special letter inserted in the middle", async ({ page }) => {
  const searchbox = page.getByRole("searchbox");
  await searchbox.pressSequentially("ha");
  await searchbox.press("ArrowLeft");

  await page.getByRole("button", { name: "Insert ê" }).click();
  await page.keyboard.type("g");

  await expect(searchbox).toHaveValue("hêga");
});

test("an entry link opens that entry above Search", async ({ page }) => {
  await openEntry(page, "pird");

  await page.goto(page.url());
  await expect(page.getByRole("heading", { name: "pird" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("searchbox")).toBeVisible();
});
