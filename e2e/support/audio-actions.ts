import { expect, type Page } from "@playwright/test";

export async function expectClipToPlay(page: Page, headword: string) {
  const playButton = page.getByRole("button", { name: `Play ${headword}`, exact: true });
  await playButton.click();
  await expect(page.getByRole("button", { name: `Stop ${headword}` })).toBeVisible();
  // After a failure the button would offer a retry instead.
  await expect(playButton).toBeVisible();
}
