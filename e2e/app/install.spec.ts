import { getEntryRow, installDictionary, openEntry } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";

const DAY_MS = 24 * 60 * 60 * 1000;

test.describe("with the synthetic lexicon", () => {
  test.use({ lexicon: "synthetic" });
  // The server builds 72,000 entries and 20,000 clips first.
  test.slow();

  test("acceptance 1: a fresh install downloads more than 70,000 entries", async ({ page }) => {
    await page.goto("/");
    // The last state is brief, so it is checked on every frame instead of with a polling locator.
    const fullProgress = page.waitForFunction(() => document.querySelector('[aria-valuenow="100"]'), null, {
      timeout: 120_000,
    });

    await page.getByRole("button", { name: /^Download/ }).click();
    await fullProgress;
    await expect(page.getByRole("searchbox")).toBeVisible();
    await page.getByRole("button", { name: "Settings" }).click();

    await expect(page.getByText(/72,000 entries/)).toBeVisible();
  });
});

test("acceptance 7: an update keeps the earlier favorite", async ({ page, request, serverUrl }) => {
  await installDictionary(page);
  await openEntry(page, "dewe");
  await page.getByRole("button", { name: "Add to favorites" }).click();
  await expect(page.getByRole("button", { name: "Remove from favorites" })).toBeVisible();
  await request.post(`${serverUrl}/dev/publish`);
  await page.clock.setSystemTime(Date.now() + DAY_MS);

  await page.goto("/");
  await expect(page.getByText("Dictionary update available")).toBeVisible();
  await page.getByRole("button", { name: "Update", exact: true }).click();
  await expect(page.getByText("Dictionary updated")).toBeVisible();

  await openEntry(page, "deneme maddesi");
  await page.goto("/saved");
  await expect(getEntryRow(page, "dewe")).toBeVisible();
});
