import chapters from "@/content/guide/contents.json";
import { installDictionary } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

const NARROW_WIDTH = 320;
const FOOTER_HEIGHT = 80;

test.beforeEach(async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Öğren" }).click();
  await page.getByRole("button", { name: /^Yazım kılavuzu/ }).click();
});

test("guide contents, bookmarks and search", async ({ page }) => {
  await page.getByRole("tab", { name: "Yer imleri" }).click();
  await captureScreen(page, "guide-bookmarks-empty");

  await page.getByRole("button", { name: "İçindekilere göz at" }).click();
  await page.getByRole("button", { name: "İzafe (tamlama)" }).click();
  await page.getByRole("button", { name: "Yer imi ekle" }).click();
  await captureScreen(page, "guide-section");

  await page.getByRole("button", { name: "Geri" }).click();
  await captureScreen(page, "guide-contents");

  await page.getByRole("tab", { name: "Yer imleri" }).click();
  await captureScreen(page, "guide-bookmarks");

  await page.getByRole("searchbox").fill("portakal");
  await expect(page.getByText("Eşleşme yok")).toBeVisible();
  await captureScreen(page, "guide-search-no-match");

  await page.getByRole("searchbox").fill("dewe");
  await expect(page.getByText("Sonuçlar")).toBeVisible();
  await captureScreen(page, "guide-search-results");

  await page.getByRole("searchbox").fill("kenaya");
  await page.getByRole("button", { name: /İzafe/ }).click();
  await expect(page.getByRole("button", { name: "Yer imini kaldır" })).toBeVisible();
  await captureScreen(page, "guide-search-match");
});

test("every guide section at full length", async ({ page }) => {
  test.slow();
  const sectionIds = chapters.flatMap((chapter) => chapter.sectionIds);
  await page.setViewportSize({ width: NARROW_WIDTH, height: 640 });
  await page.getByRole("button", { name: "Zazaca ve bu kılavuz" }).click();

  for (const [index, sectionId] of sectionIds.entries()) {
    if (index > 0) {
      await page.getByRole("button", { name: /^Sonraki bölüm/ }).click();
    }
    await expect(page).toHaveURL(`/guide/${sectionId}`);
    const { y, height } = await page.getByRole("textbox", { name: "Notum" }).boundingBox();
    const viewport = { width: NARROW_WIDTH, height: Math.ceil(y + height + FOOTER_HEIGHT) };
    await captureScreen(page, `guide-text-${sectionId}`, [viewport]);
  }
});
