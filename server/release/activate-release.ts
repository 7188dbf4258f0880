import { readdir, rm } from "node:fs/promises";
import path from "node:path";
import { type Manifest, MANIFEST_PATH } from "@/core/api/manifest";
import { writeFileAtomically } from "./write-file-atomically";

/** Phones that are downloading an earlier pack can still finish. */
const RETAINED_PACK_COUNT = 3;

/** Replaces `latest.json` in one step. */
export async function activateRelease(releaseDirectory: string, manifest: Manifest): Promise<void> {
  await writeFileAtomically(path.join(releaseDirectory, MANIFEST_PATH), JSON.stringify(manifest));
  // The release is now public, so it must not be reported as failed. The next release repeats the deletion.
  await deleteSupersededFiles(releaseDirectory, manifest).catch((error: unknown) => {
    console.warn(`Deleting superseded files failed: releaseDirectory=${releaseDirectory}, cause=${String(error)}`);
  });
}

/** Deletes old packs, and every audio pack but that of `manifest`, since those may hold a withdrawn recording. */
async function deleteSupersededFiles(releaseDirectory: string, manifest: Manifest): Promise<void> {
  const packUrls = (await readdir(path.join(releaseDirectory, "content")))
    .filter((fileName) => /^\d+\.db$/.test(fileName))
    .sort((first, second) => parseInt(second) - parseInt(first))
    .slice(RETAINED_PACK_COUNT)
    .map((fileName) => `/content/${fileName}`);
  const zipUrls = (await readdir(path.join(releaseDirectory, "audio")))
    .filter((fileName) => /^pack-\w+\.zip$/.test(fileName))
    .map((fileName) => `/audio/${fileName}`);

  for (const url of [...packUrls, ...zipUrls]) {
    if (url !== manifest.url && url !== manifest.audioPack?.url) {
      await rm(path.join(releaseDirectory, url), { force: true });
    }
  }
}
