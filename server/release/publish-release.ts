import { rm } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { getClipPath, type Manifest } from "@/core/api/manifest";
import { CodedError } from "@/core/coded-error";
import { toLocalDate } from "@/core/dates/local-date";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { listSchedule } from "@/core/schedule/schedule-queries";
import { readReferenceContent } from "@/server/content/read-reference-content";
import type { Database } from "@/server/database/database";
import { findClips, listMissingClipIds } from "@/server/dictionary/clip-store";
import { loadDictionarySnapshot, markPublished } from "@/server/dictionary/dictionary-snapshot";
import type { ProgressReporter } from "@/server/jobs/job-state";
import type { PackContent } from "@/server/pack/write-pack-database";
import { activateRelease } from "./activate-release";
import { prepareRelease } from "./prepare-release";
import { queryPack, readManifest } from "./read-release";
import { findReleaseBase, insertRelease, type ReleaseBase } from "./release-store";

export type PublishErrorCode = "publish_running" | "no_entries" | "clip_withdrawn";

class PublishError extends CodedError<PublishErrorCode> {}

interface PublishOptions {
  releaseDirectory: string;
  editorName: string;
  onProgress?: ProgressReporter;
}

/** Builds, verifies and activates the next release of the dictionary. A failure leaves the previous release active. */
export function publishRelease(database: Database, options: PublishOptions): Promise<Manifest> {
  const { releaseDirectory, editorName, onProgress } = options;
  return database.transaction().execute(async (transaction) => {
    await acquirePublishLock(transaction);
    onProgress?.({ step: "read" });
    const { content, changeCounts, changedHashes } = await loadDictionarySnapshot(database);
    if (content.entries.length === 0) {
      throw new PublishError("no_entries", "The dictionary has no entries");
    }
    const base = await loadReleaseBase(database, releaseDirectory);
    const manifest = await writeReleaseFiles(database, options, {
      ...(await readReferenceContent()),
      ...content,
      version: base.version + 1,
      publishedAt: toLocalDate(new Date()),
      previousSchedule: base.schedule,
    });

    onProgress?.({ step: "activate" });
    const schedule = await queryPack(releaseDirectory, manifest, listSchedule);
    await insertRelease(transaction, { manifest, changeCounts, publishedBy: editorName }, schedule);
    await markPublished(transaction, changedHashes);
    await activateRelease(releaseDirectory, manifest);
    return manifest;
  });
}

async function acquirePublishLock(transaction: Database): Promise<void> {
  const { rows } = await sql<{ isAcquired: boolean }>`
    SELECT pg_try_advisory_xact_lock(hashtextextended(current_schema() || ' publish', 0)) AS is_acquired
  `.execute(transaction);
  if (!rows[0]?.isAcquired) {
    throw new PublishError("publish_running", "Another process holds the publish lock");
  }
}

/** The directory is ahead of the database after `build:pack` or a restored backup. Versions must grow past both. */
async function loadReleaseBase(database: Database, releaseDirectory: string): Promise<ReleaseBase> {
  const base = await findReleaseBase(database);
  const manifest = await readManifest(releaseDirectory);
  if (manifest === null || manifest.version <= base.version) {
    return base;
  }
  return { version: manifest.version, schedule: await queryPack(releaseDirectory, manifest, listSchedule) };
}

async function writeReleaseFiles(
  database: Database,
  { releaseDirectory, onProgress }: PublishOptions,
  content: PackContent,
): Promise<Manifest> {
  try {
    return await prepareRelease(releaseDirectory, content, (audioIds) => findClips(database, audioIds), onProgress);
  } finally {
    await rejectWithdrawnClips(database, releaseDirectory, content.entries);
  }
}

/** A deletion request can withdraw a clip after the snapshot, and before the build writes the clip's file. */
async function rejectWithdrawnClips(
  database: Database,
  releaseDirectory: string,
  entries: LexiconEntry[],
): Promise<void> {
  const withdrawnIds = await listMissingClipIds(
    database,
    entries.flatMap((entry) => entry.audioId ?? []),
  );
  for (const audioId of withdrawnIds) {
    await rm(path.join(releaseDirectory, getClipPath(audioId)), { force: true });
  }
  if (withdrawnIds.length > 0) {
    throw new PublishError("clip_withdrawn", `Clips were withdrawn during the build: audioIds=${withdrawnIds.join()}`);
  }
}
