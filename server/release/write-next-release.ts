import pMap from "p-map";
import type { Manifest } from "@/core/api/manifest";
import { toLocalDate } from "@/core/dates/local-date";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { listSchedule } from "@/core/schedule/schedule-queries";
import { readReferenceContent } from "@/server/content/read-reference-content";
import { activateRelease } from "./activate-release";
import { prepareRelease } from "./prepare-release";
import { queryPack, readManifest } from "./read-release";

export type ClipReader = (audioId: string) => Promise<Buffer | null>;

/** Releases `entries` with the files in `content/`. The version and schedule continue from the directory's release. */
export async function writeNextRelease(
  releaseDirectory: string,
  entries: LexiconEntry[],
  readClip: ClipReader,
): Promise<Manifest> {
  const previous = await readManifest(releaseDirectory);
  const content = {
    ...(await readReferenceContent()),
    version: (previous?.version ?? 0) + 1,
    publishedAt: toLocalDate(new Date()),
    entries,
    previousSchedule: previous === null ? [] : await queryPack(releaseDirectory, previous, listSchedule),
  };
  const manifest = await prepareRelease(
    releaseDirectory,
    content,
    async (audioIds) => new Map(await pMap(audioIds, async (audioId) => [audioId, await readClip(audioId)] as const)),
  );
  await activateRelease(releaseDirectory, manifest);
  return manifest;
}
