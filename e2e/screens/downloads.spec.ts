import type { Page } from "@playwright/test";
import { installDictionary, openEntry, pressButton } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";

const RANGE_BYTES = 2_000_000;
const STALL_OFFSET = 12_000_000;

/** Announces a full-size release whose downloads stall after 12 MB, so that their progress can be captured. */
async function serveStallingRelease(page: Page) {
  await page.route("**/latest.json", async (route) => {
    const manifest = await (await route.fetch()).json();
    const audioPack = { url: "/audio/stalling.zip", sizeBytes: 96_000_000 };
    const pack = { version: 42, url: "/content/stalling.db", sizeBytes: 18_400_000, sha256: "0".repeat(64) };
    await route.fulfill({ json: { ...manifest, ...pack, entryCount: 70_412, audioCount: 20_318, audioPack } });
  });
  await page.route("**/stalling.*", async (route) => {
    if (!route.request().headers().range.startsWith(`bytes=${STALL_OFFSET}`)) {
      await route.fulfill({ status: 206, body: Buffer.alloc(RANGE_BYTES) });
    }
  });
}

async function captureState(page: Page, name: string, visibleText: string | RegExp) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await captureScreen(page, name);
}

test("first run", async ({ page, context }) => {
  await serveStallingRelease(page);
  await page.goto("/");
  await captureState(page, "first-run", "İndir (18,4 MB)");

  await pressButton(page, /^İndir/);
  await captureState(page, "first-run-downloading", "12 MB / 18,4 MB");

  await pressButton(page, /^Vazgeç/);
  await captureState(page, "first-run-cancelled", "İndirmeyi sürdür");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await context.setOffline(true);
  await captureState(page, "first-run-offline", "İnternet bağlantısı yok");
});

test("update", async ({ page, context }) => {
  await installDictionary(page);
  await serveStallingRelease(page);
  await pressButton(page, /^Ayarlar/);
  await pressButton(page, /^Güncellemeleri denetle/);
  await captureState(page, "update-sheet", "İndir (18,4 MB)");

  await page.goto("/");
  await captureState(page, "update-banner", "Sözlük güncellemesi var");

  await pressButton(page, /^Güncelle/);
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "65");
  await captureScreen(page, "update-downloading");

  await pressButton(page, /^Vazgeç/);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await context.setOffline(true);
  await pressButton(page, /^Güncelle/);
  await captureState(page, "update-failed", "İnternet bağlantısı yok");
});

test("audio", async ({ page, context }) => {
  await installDictionary(page);
  await openEntry(page, "dewe");
  await context.setOffline(true);
  await pressButton(page, /^Dinle/);
  await captureState(page, "audio-offline", "ses paketi gerekiyor");

  await context.setOffline(false);
  await page.goto("/settings");
  await pressButton(page, /^Ses paketi/);
  await captureState(page, "audio-pack", "Bütün telaffuzları");

  await serveStallingRelease(page);
  await pressButton(page, /^İndir/);
  await captureState(page, "audio-pack-downloading", "12 MB / 96 MB");

  await pressButton(page, /^Vazgeç/);
  await captureState(page, "audio-pack-cancelled", "İndirmeyi sürdür");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await pressButton(page, /^İndirmeyi sürdür/);
  await captureState(page, "audio-pack-installed", "Ses paketini kaldır");

  await pressButton(page, /^Ses paketini kaldır/);
  await captureState(page, "audio-pack-remove", "kaldırılsın mı?");
});
