import { getEntryRow } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureSample } from "@/e2e/support/capture-screen";
import { emulateFontScale } from "@/e2e/support/emulate-font-scale";
import english from "@/locales/en.json";
import turkish from "@/locales/tr.json";

/** Captures each main screen once as `<prefix>-<screen>`. `strings` is the locale file of the interface language. */
async function captureMainScreens(page, prefix, strings) {
  const capture = (name) => captureSample(page, `${prefix}-${name}`);
  const pressButton = (label) => page.getByRole("button", { name: label }).first().click();

  /** Captures a tab, then each screen that a button in `buttonLabels` opens from it. */
  async function captureTab(tabName, buttonLabels = {}) {
    await page.getByRole("tab", { name: strings.tabs[tabName] }).click();
    await capture(tabName);
    for (const [screenName, label] of Object.entries(buttonLabels)) {
      await pressButton(label);
      await capture(screenName);
      await page.getByRole("button", { name: strings.common.back, exact: true }).click();
    }
  }

  await page.goto("/");
  const downloadButton = page.getByRole("button", { name: /^(Download|İndir)/ });
  await expect(downloadButton).toBeVisible();
  await capture("first-run");
  await downloadButton.click();
  await expect(page.getByText(strings.search.tips.title)).toBeVisible({ timeout: 60_000 });
  await capture("search");

  await page.getByRole("searchbox").fill("dewe");
  await expect(page.getByRole("heading", { name: strings.search.section.direct })).toBeVisible();
  await capture("search-results");
  await getEntryRow(page, "dewe").click();
  await pressButton(strings.saved.favorites.add);
  await capture("entry");
  await pressButton(strings.contribute.formTitle.pronunciation);
  await capture("recorder");
  await pressButton(strings.common.back);
  await pressButton(strings.common.back);

  const { learn, games } = strings;
  await captureTab("learn", {
    reader: learn.reader.title,
    calendar: learn.calendar.title,
    guide: learn.guide.title,
    browse: learn.browse.title,
  });
  await captureTab("games", { puzzle: games.daily.title, guess: games.guess.title, match: games.match.title });
  await captureTab("saved", { settings: strings.common.settings });
  await captureTab("contribute", { "new-word": strings.contribute.kind.new_word });
}

test.describe("in English", () => {
  test.use({ locale: "en-GB", viewport: { width: 320, height: 640 } });

  test("the main screens", ({ page }) => captureMainScreens(page, "english", english));
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test("the main screens", ({ page }) => captureMainScreens(page, "tablet", turkish));
});

test.describe("at 200% font size", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test("the main screens", async ({ page }) => {
    await emulateFontScale(page, 2);
    await captureMainScreens(page, "large-text", turkish);
  });
});
