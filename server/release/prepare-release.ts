import { hash } from "node:crypto";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import Database from "better-sqlite3";
import type { Manifest } from "@/core/api/manifest";
import { PACK_SCHEMA_VERSION } from "@/core/pack/pack-info";
import type { ProgressReporter } from "@/server/jobs/job-state";
import { type PackContent, writePackDatabase } from "@/server/pack/write-pack-database";
import { getPackPath } from "./read-release";
import { verifyRelease } from "./verify-release";
import { type ClipBatchReader, writeAudioFiles } from "./write-audio-files";
import { writeFileAtomically } from "./write-file-atomically";

/** Writes and verifies the files of a release. Apps see none of it until `activateRelease`. */
export async function prepareRelease(
  releaseDirectory: string,
  content: PackContent,
  readClips: ClipBatchReader,
  onProgress?: ProgressReporter,
): Promise<Manifest> {
  onProgress?.({ step: "pack" });
  const url = getPackPath(content.version);
  const packFile = await writePackFile(path.join(releaseDirectory, url), content);

  onProgress?.({ step: "audio" });
  const audioIds = content.entries.flatMap((entry) => entry.audioId ?? []);
  const manifest: Manifest = {
    version: content.version,
    schemaVersion: PACK_SCHEMA_VERSION,
    publishedAt: content.publishedAt,
    ...packFile,
    entryCount: content.entries.length,
    audioCount: audioIds.length,
    url,
    audioPack: await writeAudioFiles(releaseDirectory, audioIds, readClips),
  };

  onProgress?.({ step: "verify" });
  await verifyRelease(releaseDirectory, manifest);
  return manifest;
}

async function writePackFile(packPath: string, content: PackContent): Promise<Pick<Manifest, "sizeBytes" | "sha256">> {
  const database = new Database(":memory:");
  writePackDatabase(database, content);
  const bytes = database.serialize();
  database.close();
  await mkdir(path.dirname(packPath), { recursive: true });
  await writeFileAtomically(packPath, bytes);
  return { sizeBytes: bytes.length, sha256: hash("sha256", bytes) };
}
