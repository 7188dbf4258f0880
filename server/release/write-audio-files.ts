import { hash } from "node:crypto";
import { mkdir, readdir, stat } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import pMap from "p-map";
import { ZipFile } from "yazl";
import type { Manifest } from "@/core/api/manifest";
import { computeAudioId } from "@/server/audio/convert-audio";
import { writeFileAtomically } from "./write-file-atomically";

export type ClipReader = (audioId: string) => Promise<Buffer | null>;

const WRITE_CONCURRENCY = 8;
// A DOS timestamp is in local time, so a local date gives the same bytes in every time zone.
const ZIP_ENTRY_OPTIONS = { compress: false, mtime: new Date(2000, 0, 1), forceDosTimestamp: true, mode: 0o100644 };

/** Writes the clips and the audio pack that `releaseDirectory` does not have yet. */
export async function writeAudioFiles(
  releaseDirectory: string,
  audioIds: string[],
  readClip: ClipReader,
): Promise<Manifest["audioPack"]> {
  const audioDirectory = path.join(releaseDirectory, "audio");
  await mkdir(audioDirectory, { recursive: true });
  if (audioIds.length === 0) {
    return null;
  }
  const sortedIds = [...new Set(audioIds)].sort();
  const existingNames = new Set(await readdir(audioDirectory));
  const missingIds = sortedIds.filter((audioId) => !existingNames.has(`${audioId}.mp3`));
  await pMap(missingIds, async (audioId) => writeClip(audioDirectory, audioId, await readClip(audioId)), {
    concurrency: WRITE_CONCURRENCY,
  });

  // Each id is the hash of its clip, so the ids determine every byte of the zip.
  const zipName = `pack-${hash("sha256", sortedIds.join()).slice(0, 16)}.zip`;
  const zipPath = path.join(audioDirectory, zipName);
  if (!existingNames.has(zipName)) {
    await writeFileAtomically(zipPath, createZipStream(audioDirectory, sortedIds));
  }
  return { url: `/audio/${zipName}`, sizeBytes: (await stat(zipPath)).size };
}

async function writeClip(audioDirectory: string, audioId: string, mp3Bytes: Buffer | null): Promise<void> {
  if (mp3Bytes === null) {
    throw new Error(`Clip not found: audioId=${audioId}`);
  }
  const actualId = computeAudioId(mp3Bytes);
  if (actualId !== audioId) {
    throw new Error(`Clip checksum mismatch: expected=${audioId}, actual=${actualId}`);
  }
  await writeFileAtomically(path.join(audioDirectory, `${audioId}.mp3`), mp3Bytes);
}

function createZipStream(audioDirectory: string, audioIds: string[]): Readable {
  const zip = new ZipFile();
  const stream = zip.outputStream as Readable;
  zip.on("error", (error: Error) => stream.destroy(error));
  for (const audioId of audioIds) {
    zip.addFile(path.join(audioDirectory, `${audioId}.mp3`), `${audioId}.mp3`, ZIP_ENTRY_OPTIONS);
  }
  zip.end();
  return stream;
}
