import { installDictionary, pressButton } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

test("a route that throws and an unknown route", async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Öğren" }).click();
  await page.evaluate(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key === "readerText") {
        throw new Error(`Simulated read failure: key=${key}`);
      }
      return getItem(key);
    };
  });
  await pressButton(page, /^Okuma/);
  await expect(page.getByText("Bir sorun çıktı")).toBeVisible();
  await captureScreen(page, "route-error");

  await page.goto("/unknown-page");
  await expect(page.getByText("Sayfa bulunamadı")).toBeVisible();
  await captureScreen(page, "not-found");
});
