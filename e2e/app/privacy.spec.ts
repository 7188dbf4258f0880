import { installDictionary, openEntry } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { expectClipToPlay } from "@/e2e/support/audio-actions";
import { recordPronunciation, sendEntryContribution } from "@/e2e/support/contribution-actions";

test.use({ permissions: ["microphone"] });

test("the networked features contact only the app's own server", async ({ page, context, baseURL, serverUrl }) => {
  // The preview loads its code and fonts from `baseURL`. On a phone they are part of the app.
  const expectedHosts = new Set([new URL(baseURL).host, new URL(serverUrl).host]);
  const contactedHosts = new Set();
  page.on("websocket", (socket) => contactedHosts.add(new URL(socket.url()).host));
  await context.route(/^https?:/, (route) => {
    const { host } = new URL(route.request().url());
    contactedHosts.add(host);
    return expectedHosts.has(host) ? route.continue() : route.abort();
  });

  await test.step("install", () => installDictionary(page));
  await test.step("stream a clip", async () => {
    await openEntry(page, "dewe");
    await expectClipToPlay(page, "dewe");
  });
  await test.step("send a contribution", async () => {
    await recordPronunciation(page);
    await sendEntryContribution(page, "dewe");
  });
  await test.step("check for updates", async () => {
    await page.getByRole("button", { name: "Settings" }).click();
    await page.getByRole("button", { name: /^Check for updates/ }).click();
    await expect(page.getByText("Your dictionary is up to date")).toBeVisible();
  });
  await test.step("delete the submitted data", async () => {
    await page.getByRole("button", { name: "Delete my submitted data" }).click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await expect(page.getByText("The server has deleted your data.")).toBeVisible();
  });
  await test.step("download the audio pack", async () => {
    await page.getByRole("button", { name: /^Audio pack/ }).click();
    await page.getByRole("button", { name: /^Download/ }).click();
    await expect(page.getByText(/^Installed/)).toBeVisible();
  });

  expect(contactedHosts).toEqual(expectedHosts);
});
