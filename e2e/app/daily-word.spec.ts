import { installDictionary } from "../support/app-actions";
import { expect, test } from "../support/app-fixtures";

test("acceptance 8: a reminder set 2 minutes ahead arrives with the day's word", async ({ page }) => {
  await page.clock.install({ time: new Date().setHours(10, 0, 0, 0) });
  await installDictionary(page);
  await page.getByRole("button", { name: /^Word of the day/ }).click();
  await page.getByRole("button", { name: "Open entry" }).click();
  await expect(page.getByRole("heading", { name: "Turkish" })).toBeVisible();
  const headword = (await page.getByRole("heading").first().innerText()).replaceAll("\u200C", "");
  await page.getByRole("button", { name: "Back" }).click();

  await page.clock.setSystemTime(new Date().setHours(10, 10, 0, 0));
  await page.getByRole("switch").click();
  await page.getByRole("button", { name: /^Reminder time/ }).click();
  await page.getByRole("textbox", { name: "Reminder time" }).fill("10:12");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Reminder time 10:12" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeHidden();
  await page.clock.fastForward("02:00");

  await expect(page.getByRole("button", { name: `Word of the day: ${headword}` })).toBeVisible();
});
