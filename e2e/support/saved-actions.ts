import type { Page } from "@playwright/test";
import { getEntryRow } from "./app-actions";

export async function swipeRowOpen(page: Page, headword: string) {
  const { x, y, width, height } = await getEntryRow(page, headword).boundingBox();
  await page.mouse.move(x + width * 0.7, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Restores a file with `content` from the backup screen, in either language. */
export async function chooseBackupFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^(Choose a backup file|Yedek dosyası seç)$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: "cekuye.json", mimeType: "application/json", buffer: Buffer.from(content) });
}
