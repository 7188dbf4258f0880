import { toLocalDate } from "@/core/dates/local-date";
import { createEntry } from "@/dev/testing/test-pack";
import { readReferenceContent } from "@/server/content/read-reference-content";
import { activateRelease } from "@/server/release/activate-release";
import { prepareRelease } from "@/server/release/prepare-release";
import { installDictionary } from "../support/app-actions";
import { test as appTest, expect } from "../support/app-fixtures";
import { captureScreen } from "../support/capture-screen";

const test = appTest.extend({
  starterDirectory: [
    async ({ starterDirectory }, use) => {
      const content = {
        ...(await readReferenceContent()),
        guide: [],
        calendar: null,
        version: 2,
        publishedAt: toLocalDate(new Date()),
        entries: [createEntry("dewe", "köy")],
        previousSchedule: [],
      };
      await activateRelease(starterDirectory, await prepareRelease(starterDirectory, content, async () => null));
      await use(starterDirectory);
    },
    { scope: "worker" },
  ],
});

test("a pack without a calendar or guide", async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Öğren" }).click();
  await page.getByRole("button", { name: /^Takvim/ }).click();
  await expect(page.getByText("Takvim henüz yok")).toBeVisible();
  await captureScreen(page, "calendar-missing");

  await page.getByRole("button", { name: "Geri" }).click();
  await page.getByRole("button", { name: /^Yazım kılavuzu/ }).click();
  await expect(page.getByText("Kılavuz henüz yok")).toBeVisible();
  await captureScreen(page, "guide-missing");
});
