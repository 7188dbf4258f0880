import { hash } from "node:crypto";
import os from "node:os";
import chunk from "lodash/chunk";
import pMap from "p-map";
import { MAX_AUDIO_FILE_BYTES } from "@/server/audio/convert-audio";
import { cacheClips, type ClipCache, type HashedAudio } from "./clip-cache";
import type { LexiconRow } from "./parse-row";
import { type ParsedRows, partitionResults } from "./parse-tables";
import { createRowError, type RowError } from "./row-error";

// Together with the size limit, these bound the memory that audio files take.
const BATCH_SIZE = 16;
const MAX_CONCURRENCY = 4;

export interface AudioFile {
  sizeBytes: number;
  readBytes(): Promise<Buffer>;
}

interface ClipOptions {
  findAudioFile: (audioPath: string) => Promise<AudioFile | null>;
  cache: ClipCache;
  onProgress: (completedCount: number, totalCount: number) => void;
}

/** Sets `audioId` on each row that names an audio file. A missing or unreadable file makes its row invalid. */
export async function attachClips({ rows, errors }: ParsedRows, options: ClipOptions): Promise<ParsedRows> {
  const audioRows = rows.filter((row) => row.audioPath !== null);
  let completedCount = 0;
  const batchResults = await pMap(
    chunk(audioRows, BATCH_SIZE),
    async (batch) => {
      const results = await attachBatch(batch, options);
      completedCount += batch.length;
      options.onProgress(completedCount, audioRows.length);
      return results;
    },
    { concurrency: Math.min(os.availableParallelism(), MAX_CONCURRENCY) },
  );
  const resultsByRow = new Map(batchResults.flat().map((result, index) => [audioRows[index], result]));
  return partitionResults([...errors, ...rows.map((row) => resultsByRow.get(row) ?? row)]);
}

async function attachBatch(rows: LexiconRow[], options: ClipOptions): Promise<(LexiconRow | RowError)[]> {
  const sources = await Promise.all(rows.map((row) => readSource(row, options)));
  const outcomes = await cacheClips(
    sources.filter((source) => "bytes" in source),
    options.cache,
  );
  return sources.map((source) => {
    if ("code" in source) {
      return source;
    }
    const outcome = outcomes.get(source.sourceHash);
    return typeof outcome === "string"
      ? { ...source.row, audioId: outcome }
      : createRowError(source.row, "audio", outcome?.code ?? "invalid_audio");
  });
}

async function readSource(
  row: LexiconRow,
  options: ClipOptions,
): Promise<(HashedAudio & { row: LexiconRow }) | RowError> {
  const file = await options.findAudioFile(row.audioPath ?? "");
  if (file === null) {
    return createRowError(row, "audio", "missing_audio");
  }
  if (file.sizeBytes > MAX_AUDIO_FILE_BYTES) {
    return createRowError(row, "audio", "audio_too_large");
  }
  const bytes = await file.readBytes();
  return { row, bytes, sourceHash: hash("sha256", bytes) };
}
