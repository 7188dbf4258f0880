import type { Page } from "@playwright/test";
import { getEntryRow } from "./app-actions";

export async function swipeRowOpen(page: Page, headword: string) {
  const { x, y, width, height } = await getEntryRow(page, headword).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, fraction] of [0.8, 0.7, 0.6, 0.5, 0.4, 0.3].entries()) {
    const touchPoints = [{ x: x + width * fraction, y: y + height / 2 }];
    await session.send("Input.dispatchTouchEvent", { type: index === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Restores a file with `content` from the backup screen, in either language. */
export async function chooseBackupFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^(Choose a backup file|Yedek dosyası seç)$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: "cekuye.json", mimeType: "application/json", buffer: Buffer.from(content) });
}
