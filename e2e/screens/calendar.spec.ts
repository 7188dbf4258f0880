import { installDictionary } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

test("calendar", async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Öğren" }).click();
  await page.getByRole("button", { name: /^Takvim/ }).click();
  const monthTitle = page.getByRole("button", { name: / \d{4} / });
  await expect(monthTitle).toBeVisible();
  await captureScreen(page, "calendar-today");

  await monthTitle.click();
  await expect(page.getByRole("button", { name: "Sonraki yıl" })).toBeInViewport();
  await captureScreen(page, "calendar-month-picker");

  await page.getByRole("button", { name: "Adare Mart" }).click();
  await page.getByRole("button", { name: /^21 Mart/ }).click();
  await captureScreen(page, "calendar-special-day");

  await page.getByText(/yıllarını kapsar/).scrollIntoViewIfNeeded();
  await captureScreen(page, "calendar-month-list");

  await monthTitle.click();
  await page.getByRole("button", { name: "Teşrîna peyêne Kasım" }).click();
  await captureScreen(page, "calendar-long-month-name");
});
