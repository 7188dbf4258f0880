import { installDictionary } from "../support/app-actions";
import { expect, test } from "../support/app-fixtures";

test("a guide search result scrolls its section to the match", async ({ page }) => {
  await installDictionary(page);
  await page.goto("/guide");

  await page.getByRole("searchbox", { name: "Search the guide" }).fill("zimistan");
  await page.getByRole("button", { name: /Tarihler.*zimistan/ }).click();

  await expect(page.getByRole("heading", { name: "Mevsimler" })).toBeInViewport();
});
