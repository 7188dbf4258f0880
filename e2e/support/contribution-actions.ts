import { expect, type Page } from "@playwright/test";
import { getEntryRow } from "./app-actions";

/** Opens the pronunciation form from an entry and records two seconds. It needs the `microphone` permission. */
export async function recordPronunciation(page: Page) {
  await page.getByRole("button", { name: "Send pronunciation" }).click();
  await page.getByRole("button", { name: "Record", exact: true }).click();
  await expect(page.getByRole("timer")).toHaveText(/^0:0[2-9]/);
  await page.getByRole("button", { name: "Stop recording" }).click();
}

/** Sends a form that was opened from the entry `headword`, and ends on Contribute once the server has it. */
export async function sendEntryContribution(page: Page, headword: string) {
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(page.getByText("It is on its way to the editors.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Contribute" }).click();
  await expect(getEntryRow(page, headword)).toContainText("Sent");
}
