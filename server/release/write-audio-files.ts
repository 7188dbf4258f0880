import { hash } from "node:crypto";
import { readFileSync, renameSync, writeFileSync } from "node:fs";
import { mkdir, readdir, stat } from "node:fs/promises";
import path from "node:path";
import { finished } from "node:stream/promises";
import chunk from "lodash/chunk";
import { ZipFile } from "yazl";
import type { Manifest } from "@/core/api/manifest";
import { computeAudioId } from "@/server/audio/convert-audio";
import { writeFileAtomically } from "./write-file-atomically";

export type ClipBatchReader = (audioIds: string[]) => Promise<Map<string, Buffer | null>>;

const CLIPS_PER_BATCH = 100;
// A DOS timestamp is in local time, so a local date gives the same bytes in every time zone.
const ZIP_ENTRY_OPTIONS = { compress: false, mtime: new Date(2000, 0, 1), forceDosTimestamp: true, mode: 0o100644 };

/** Writes the clips and the audio pack that `releaseDirectory` does not have yet. */
export async function writeAudioFiles(
  releaseDirectory: string,
  audioIds: string[],
  readClips: ClipBatchReader,
): Promise<Manifest["audioPack"]> {
  const audioDirectory = path.join(releaseDirectory, "audio");
  await mkdir(audioDirectory, { recursive: true });
  if (audioIds.length === 0) {
    return null;
  }
  const sortedIds = [...new Set(audioIds)].sort();
  const existingNames = new Set(await readdir(audioDirectory));
  const missingIds = sortedIds.filter((audioId) => !existingNames.has(`${audioId}.mp3`));
  for (const batchIds of chunk(missingIds, CLIPS_PER_BATCH)) {
    const clips = await readClips(batchIds);
    for (const audioId of batchIds) {
      writeClip(audioDirectory, audioId, clips.get(audioId) ?? null);
    }
  }

  // Each id is the hash of its clip, so the ids determine every byte of the zip.
  const zipName = `pack-${hash("sha256", sortedIds.join()).slice(0, 16)}.zip`;
  const zipPath = path.join(audioDirectory, zipName);
  if (!existingNames.has(zipName)) {
    await writeFileAtomically(zipPath, generateZip(audioDirectory, sortedIds));
  }
  return { url: `/audio/${zipName}`, sizeBytes: (await stat(zipPath)).size };
}

/** Synchronous, because for thousands of small files the asynchronous calls cost more than the writes. */
function writeClip(audioDirectory: string, audioId: string, mp3Bytes: Buffer | null): void {
  if (mp3Bytes === null) {
    throw new Error(`Clip not found: audioId=${audioId}`);
  }
  const actualId = computeAudioId(mp3Bytes);
  if (actualId !== audioId) {
    throw new Error(`Clip checksum mismatch: expected=${audioId}, actual=${actualId}`);
  }
  const temporaryPath = path.join(audioDirectory, `.${audioId}.tmp`);
  writeFileSync(temporaryPath, mp3Bytes);
  renameSync(temporaryPath, path.join(audioDirectory, `${audioId}.mp3`));
}

/**
 * Yields the zip a few clips at a time. The app binary-searches its central directory, so the entries must stay
 * uncompressed and sorted, with names of equal length and no comments.
 */
async function* generateZip(audioDirectory: string, sortedIds: string[]): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const pendingParts: Buffer[] = [];
  zip.outputStream.on("data", (part: Buffer) => pendingParts.push(part));
  for (const audioIds of chunk(sortedIds, CLIPS_PER_BATCH)) {
    for (const fileName of audioIds.map((audioId) => `${audioId}.mp3`)) {
      zip.addBuffer(readFileSync(path.join(audioDirectory, fileName)), fileName, ZIP_ENTRY_OPTIONS);
    }
    yield Buffer.concat(pendingParts.splice(0));
  }
  zip.end();
  await finished(zip.outputStream);
  yield Buffer.concat(pendingParts);
}
