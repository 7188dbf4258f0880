import { installDictionary } from "../support/app-actions";
import { expect, test } from "../support/app-fixtures";

test.beforeEach(async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Learn" }).click();
  await page.getByRole("button", { name: /^Calendar/ }).click();
  await page.getByRole("button", { name: / \d{4} / }).click();
  await page.getByRole("button", { name: "Adare March" }).click();
});

test("acceptance 12: a marked special day shows its name and description", async ({ page }) => {
  await page.getByRole("button", { name: /^21 March.*Newroze/ }).click();

  await expect(page.getByRole("heading", { name: "Newroze" })).toBeVisible();
  await expect(page.getByText("Baharın ve geleneksel yılın başlangıcı.")).toBeVisible();
});

test("a swipe to the left shows the next month", async ({ page }) => {
  await page.getByText("yew", { exact: true }).hover();
  const { x, y } = await page.getByText("diş", { exact: true }).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^Nîsane \d{4}/ })).toBeVisible();
});
