import { expect, type Page } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";
import { breakLigatures } from "@/src/lib/theme/break-ligatures";

export async function setServerUrl(page: Page, serverUrl: string) {
  await page.addInitScript((url) => localStorage.setItem("preview.serverUrl", url), serverUrl);
}

/** Completes the first run, in either language, and ends on Search. */
export async function installDictionary(page: Page) {
  await page.goto("/");
  await page.getByRole("button", { name: /^(Download|İndir)/ }).click();
  await expect(page.getByRole("searchbox")).toBeVisible({ timeout: 60_000 });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

export function getEntryRow(page: Page, headword: string) {
  return page.getByRole("button", { name: new RegExp(`^${escapeRegExp(breakLigatures(headword))} `) }).first();
}

/** Opens an entry from the Search tab, in the Zazaki direction. */
export async function openEntry(page: Page, headword: string) {
  await page.getByRole("searchbox").fill(headword);
  await expect(page.getByRole("heading", { name: /^(Results|Sonuçlar)$/ })).toBeVisible();
  await getEntryRow(page, headword).click();
  await expect(page.getByRole("heading", { name: breakLigatures(headword), exact: true })).toBeVisible();
}
