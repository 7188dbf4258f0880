import { installDictionary, openEntry } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { expectClipToPlay } from "@/e2e/support/audio-actions";

test.beforeEach(({ page }) => installDictionary(page));

test("acceptance 5: offline without the audio pack, play asks for a connection", async ({ page, context }) => {
  await openEntry(page, "dewe");
  await context.setOffline(true);

  await page.getByRole("button", { name: "Play dewe" }).click();

  await expect(page.getByText("Audio needs a connection or the audio pack")).toBeVisible();
});

test("streams a clip", async ({ page }) => {
  await openEntry(page, "dewe");

  await expectClipToPlay(page, "dewe");
});

test("plays a clip from the audio pack while offline", async ({ page, context }) => {
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Audio pack/ }).click();
  await page.getByRole("button", { name: /^Download/ }).click();
  await expect(page.getByText(/^Installed/)).toBeVisible();
  await page.goto("/");
  await openEntry(page, "dewe");

  await context.setOffline(true);

  await expectClipToPlay(page, "dewe");
});
