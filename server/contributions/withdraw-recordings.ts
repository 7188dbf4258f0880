import { rm } from "node:fs/promises";
import path from "node:path";
import { getClipPath } from "@/core/api/manifest";
import type { Database } from "@/server/database/database";
import { withdrawClip } from "@/server/dictionary/clip-store";

/**
 * Removes accepted recordings from the dictionary and from streaming. The files are deleted before `transaction`
 * commits: after a crash in between, the app's retry still finds the contributions and repeats both steps.
 */
export async function withdrawRecordings(
  transaction: Database,
  audioIds: string[],
  releaseDirectory: string,
): Promise<void> {
  for (const audioId of audioIds) {
    await withdrawClip(transaction, audioId);
    await rm(path.join(releaseDirectory, getClipPath(audioId)), { force: true });
  }
}
