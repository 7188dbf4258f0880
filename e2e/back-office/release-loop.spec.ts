import type { Page } from "@playwright/test";
import { createEntry } from "@/dev/testing/test-pack";
import { getEntryRow, installDictionary, openEntry, setServerUrl } from "@/e2e/support/app-actions";
import { expectClipToPlay } from "@/e2e/support/audio-actions";
import { recordPronunciation, sendEntryContribution } from "@/e2e/support/contribution-actions";
import { startCorsProxy } from "@/e2e/support/start-cors-proxy";
import { insertEntries } from "@/server/dictionary/entry-store";
import { test as backOfficeTest, expect } from "./fixtures";

/** `page` is the editor's browser, and `app` is the preview of a phone that uses the same production server. */
const test = backOfficeTest.extend<{ app: Page }>({
  async app({ browser, backOffice }, provide, { config }) {
    const { baseURL, viewport, locale } = config.projects.find((project) => project.name === "app").use;
    const proxy = await startCorsProxy(backOffice.url);
    const app = await browser.newPage({ baseURL, viewport, locale, permissions: ["microphone"] });
    await setServerUrl(app, proxy.url);
    await provide(app);
    await app.close();
    proxy.close();
  },
});

async function publishRelease(page: Page, version: number) {
  await page.goto("/admin/releases");
  await page.getByRole("button", { name: "Yayımla" }).click();
  await expect(page.getByText(`Sürüm ${version} yayımlandı.`)).toBeVisible({ timeout: 60_000 });
}

async function acceptAndPublish(page: Page, editedFields: Record<string, string> = {}) {
  await page.goto("/admin");
  for (const [label, value] of Object.entries(editedFields)) {
    await page.getByLabel(label).fill(value);
  }
  await page.getByRole("button", { name: "Kabul et" }).click();
  await expect(page.getByText("Katkı kabul edildi.")).toBeVisible();
  await publishRelease(page, 2);
}

async function submitNewWord(app: Page, headword: string, meaning: string) {
  await app.getByRole("tab", { name: "Contribute" }).click();
  await app.getByRole("button", { name: "New word" }).click();
  await app.getByRole("textbox", { name: "Zazaki word" }).fill(headword);
  await app.getByRole("textbox", { name: "Turkish meaning" }).fill(meaning);
  await app.getByRole("button", { name: "Send", exact: true }).click();
  await expect(getEntryRow(app, headword)).toContainText("Sent");
}

/** Installs the update from Settings, without a restart, and returns to the current tab. */
async function installUpdate(app: Page) {
  await app.getByRole("button", { name: "Settings" }).click();
  await app.getByRole("button", { name: /^Check for updates/ }).click();
  await app.getByRole("button", { name: /^Download/ }).click();
  await expect(app.getByText("Dictionary updated")).toBeVisible();
  await app.getByRole("button", { name: "Back", exact: true }).click();
}

// Each test starts a server and publishes twice.
test.slow();

test.beforeEach(async ({ page, app, backOffice }) => {
  await insertEntries(backOffice.database, [createEntry("dewe", "köy"), createEntry("pırd", "köprü")], "Berfin");
  await publishRelease(page, 1);
  await installDictionary(app);
});

test("an accepted new word is found after the update", async ({ page, app }) => {
  await submitNewWord(app, "saye", "elma");
  await acceptAndPublish(page);

  await installUpdate(app);

  await app.getByRole("tab", { name: "Dictionary" }).click();
  await app.getByRole("searchbox").fill("saye");
  await expect(getEntryRow(app, "saye")).toContainText("elma");
});

test("an accepted recording plays after the update", async ({ page, app }) => {
  await openEntry(app, "dewe");
  await recordPronunciation(app);
  await sendEntryContribution(app, "dewe");
  await acceptAndPublish(page);

  await installUpdate(app);

  await app.getByRole("tab", { name: "Dictionary" }).click();
  await openEntry(app, "dewe");
  await expectClipToPlay(app, "dewe");
});

test("an accepted submission shows as accepted", async ({ page, app }) => {
  await submitNewWord(app, "saye", "elma");
  await acceptAndPublish(page);

  await installUpdate(app);

  await expect(getEntryRow(app, "saye")).toContainText("Accepted");
});

test("a favorite follows its corrected headword through the update", async ({ page, app }) => {
  await openEntry(app, "pırd");
  await app.getByRole("button", { name: "Add to favorites" }).click();
  await app.getByRole("button", { name: "Suggest correction" }).click();
  await app.getByRole("textbox", { name: "What should change?" }).fill("Doğrusu: pird");
  await sendEntryContribution(app, "pırd");
  await acceptAndPublish(page, { "Madde başı": "pird" });

  await installUpdate(app);

  await app.getByRole("tab", { name: "Saved" }).click();
  await expect(getEntryRow(app, "pird")).toContainText("köprü");
});
