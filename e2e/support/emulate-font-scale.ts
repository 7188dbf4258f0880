import type { Page } from "@playwright/test";

/**
 * Scales all text by `fontScale`, as a phone's font size setting does, because the preview ignores that setting.
 * `useWindowDimensions().fontScale` stays 1 and `adjustsFontSizeToFit` has no effect.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(observeTextElements, fontScale);
}

// Runs in the browser, so it cannot use anything else in this module.
function observeTextElements(fontScale: number) {
  // The scaling props never reach the DOM, so they are read from the element's React ancestors.
  function findProp(element: Element, propName: string) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    while (fiber && fiber.memoizedProps?.[propName] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[propName];
  }

  function getScale(element: Element) {
    const maxScale = findProp(element, "allowFontScaling") === false ? 1 : findProp(element, "maxFontSizeMultiplier");
    return Math.min(fontScale, maxScale ?? fontScale);
  }

  // A filling animation overrides the inline style that React owns, and cancelling it restores that style.
  let overrides: Animation[] = [];
  function scaleTextElements() {
    overrides.forEach((override) => override.cancel());
    const scaledStyles = [...document.querySelectorAll("body [dir], span")].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      return { element, fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
    });
    overrides = scaledStyles.map(({ element, ...style }) => element.animate(style, { fill: "forwards" }));
  }

  new MutationObserver(scaleTextElements).observe(document, { childList: true, subtree: true });
}
