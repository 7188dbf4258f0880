import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test, type ViewportSize } from "@playwright/test";

const COLOR_SCHEMES = ["dark", "light"] as const;
const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
// Reanimated transitions run outside the browser's animation API, so Playwright cannot wait for them.
const TRANSITION_MS = 400;

/**
 * Inspects the current state in both themes. Project `screenshots` saves it as `screenshots/<name>.<theme>-<width>.png`,
 * and project `accessibility` checks it with axe.
 */
export async function captureScreen(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  for (const colorScheme of COLOR_SCHEMES) {
    await captureColorScheme(page, name, colorScheme, viewports);
  }
}

/** Like `captureScreen`, in the light theme and the current viewport only. */
export async function captureSample(page: Page, name: string) {
  await captureColorScheme(page, name, "light", [page.viewportSize()]);
}

async function captureColorScheme(page: Page, name: string, colorScheme: "dark" | "light", viewports: ViewportSize[]) {
  await page.emulateMedia({ colorScheme });
  if (test.info().project.name === "accessibility") {
    await expectNoAxeViolations(page, `${name} (${colorScheme})`);
    return;
  }
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}-${viewport.width}.png` });
  }
}

async function expectNoAxeViolations(page: Page, description: string) {
  await page.waitForTimeout(TRANSITION_MS);
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21aa"])
    // Keyboard scrolling is a property of the browser preview, not of a native scroll view.
    .disableRules("scrollable-region-focusable")
    .setLegacyMode()
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(summaries, description).toEqual([]);
}
