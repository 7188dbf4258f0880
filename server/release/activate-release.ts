import { readdir, rm } from "node:fs/promises";
import path from "node:path";
import intersection from "lodash/intersection";
import times from "lodash/times";
import { getClipPath, type Manifest, MANIFEST_PATH } from "@/core/api/manifest";
import type { SqlReader } from "@/core/sql-database";
import { getPackPath, queryPack } from "./read-release";
import { writeFileAtomically } from "./write-file-atomically";

/** Phones can still finish the download of an earlier pack, and stream its clips. */
const RETAINED_PACK_COUNT = 3;
/** A pack, an audio pack, a clip, or a temporary file of an interrupted build. */
const GENERATED_FILE_NAME = /^(\d+\.db|pack-\w+\.zip|[0-9a-f]{16}\.mp3|\.[0-9a-f-]+\.tmp)$/;

/** Replaces `latest.json` in one step. */
export async function activateRelease(releaseDirectory: string, manifest: Manifest): Promise<void> {
  await writeFileAtomically(path.join(releaseDirectory, MANIFEST_PATH), JSON.stringify(manifest));
  // The release is now public, so it must not be reported as failed. The next release repeats the deletion.
  await deleteSupersededFiles(releaseDirectory, manifest).catch((error: unknown) => {
    console.warn(`Deleting superseded files failed: releaseDirectory=${releaseDirectory}, cause=${String(error)}`);
  });
}

/** Deletes the files that no retained release needs, so that a removed recording does not stay public. */
async function deleteSupersededFiles(releaseDirectory: string, manifest: Manifest): Promise<void> {
  const contentUrls = await listFileUrls(releaseDirectory, "/content");
  const audioUrls = await listFileUrls(releaseDirectory, "/audio");
  const latestPackUrls = times(RETAINED_PACK_COUNT, (index) => getPackPath(manifest.version - index));
  const packUrls = intersection(latestPackUrls, contentUrls);
  const clipUrls = await Promise.all(packUrls.map((url) => queryPack(releaseDirectory, { url }, listClipUrls)));
  const retainedUrls = new Set([manifest.audioPack?.url, ...packUrls, ...clipUrls.flat()]);

  for (const url of [...contentUrls, ...audioUrls]) {
    if (GENERATED_FILE_NAME.test(path.basename(url)) && !retainedUrls.has(url)) {
      await rm(path.join(releaseDirectory, url), { force: true });
    }
  }
}

async function listFileUrls(releaseDirectory: string, directoryUrl: string): Promise<string[]> {
  const fileNames = await readdir(path.join(releaseDirectory, directoryUrl));
  return fileNames.map((fileName) => `${directoryUrl}/${fileName}`);
}

async function listClipUrls(pack: SqlReader): Promise<string[]> {
  const rows = await pack.getAllAsync<{ audioId: string }>(
    "SELECT audio_id AS audioId FROM entry WHERE audio_id IS NOT NULL",
    [],
  );
  return rows.map(({ audioId }) => getClipPath(audioId));
}
