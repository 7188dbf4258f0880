import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import isMatch from "lodash/isMatch";
import type { Manifest } from "@/core/api/manifest";
import { getPackInfo } from "@/core/pack/pack-info";
import { queryPack } from "./read-release";

/** Reads the written pack as the app would, and rejects unless it is intact and agrees with `manifest`. */
export async function verifyRelease(releaseDirectory: string, manifest: Manifest): Promise<void> {
  const sha256 = hash("sha256", await readFile(path.join(releaseDirectory, manifest.url)));
  if (sha256 !== manifest.sha256) {
    throw new Error(
      `Pack checksum mismatch: version=${manifest.version}, expected=${manifest.sha256}, actual=${sha256}`,
    );
  }
  await queryPack(releaseDirectory, manifest, async (pack) => {
    const integrity = await pack.getFirstAsync<{ quick_check: string }>("PRAGMA quick_check", []);
    const info = await getPackInfo(pack);
    if (integrity?.quick_check !== "ok" || !isMatch(manifest, info)) {
      throw new Error(`Pack verification failed: ${JSON.stringify({ integrity, info, manifest })}`);
    }
  });
}
