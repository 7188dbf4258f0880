import { installDictionary, openEntry } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { recordPronunciation } from "@/e2e/support/contribution-actions";

test.use({ permissions: ["microphone"] });

test("acceptance 10: a pronunciation submitted offline is queued, and sent once online", async ({ page, context }) => {
  await installDictionary(page);
  await openEntry(page, "dewe");
  await context.setOffline(true);

  await recordPronunciation(page);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(page.getByRole("alert")).toHaveText("Thank you! We will send it when you connect.");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Contribute" }).click();
  const submissionRow = page.getByRole("button", { name: /^dewe Pronunciation/ });
  await expect(submissionRow).toContainText("Queued");

  await context.setOffline(false);

  await expect(submissionRow).toContainText("Sent");
});

test("acceptance 11: a new word with an empty headword shows an error and queues nothing", async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Contribute" }).click();
  await page.getByRole("button", { name: "New word" }).click();

  await page.getByRole("button", { name: "Send", exact: true }).click();

  await expect(page.getByRole("alert")).toHaveText("Fill in this field.");
  await expect(page.getByRole("textbox", { name: "Zazaki word" })).toBeFocused();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "The dictionary grows with you" })).toBeVisible();
});
