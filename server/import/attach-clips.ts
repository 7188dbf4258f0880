import { hash } from "node:crypto";
import os from "node:os";
import pMap from "p-map";
import { AudioConversionError, convertAudio, MAX_CLIP_BYTES } from "@/server/audio/convert-audio";
import type { LexiconRow } from "./parse-row";
import { type ParsedRows, partitionResults } from "./parse-tables";
import { createRowError, type RowError } from "./row-error";

export const MAX_AUDIO_FILE_BYTES = 20_000_000;

export interface AudioFile {
  sizeBytes: number;
  readBytes(): Promise<Buffer>;
}

/** Keeps converted clips by the SHA-256 of their source file, so that a file is converted once. */
export interface ClipCache {
  findAudioId(sourceHash: string): Promise<string | null>;
  /** Returns the clip's audio id. */
  saveClip(sourceHash: string, mp3Bytes: Buffer): Promise<string>;
}

interface ClipOptions {
  findAudioFile: (audioPath: string) => Promise<AudioFile | null>;
  cache: ClipCache;
  onProgress: (completedCount: number, totalCount: number) => void;
}

/** Sets `audioId` on each row that names an audio file. A missing or unreadable file makes its row invalid. */
export async function attachClips({ rows, errors }: ParsedRows, options: ClipOptions): Promise<ParsedRows> {
  const tasks = rows.flatMap((row) => (row.audioPath === null ? [] : [{ row, audioPath: row.audioPath }]));
  const resultsByRow = new Map<LexiconRow, LexiconRow | RowError>();
  await pMap(
    tasks,
    async ({ row, audioPath }) => {
      resultsByRow.set(row, await attachClip(row, await options.findAudioFile(audioPath), options.cache));
      options.onProgress(resultsByRow.size, tasks.length);
    },
    { concurrency: os.availableParallelism() },
  );
  return partitionResults([...errors, ...rows.map((row) => resultsByRow.get(row) ?? row)]);
}

async function attachClip(row: LexiconRow, file: AudioFile | null, cache: ClipCache): Promise<LexiconRow | RowError> {
  if (file === null) {
    return createRowError(row, "audio", "missing_audio");
  }
  if (file.sizeBytes > MAX_AUDIO_FILE_BYTES) {
    return createRowError(row, "audio", "audio_too_large");
  }
  try {
    return { ...row, audioId: await storeAudio(await file.readBytes(), cache) };
  } catch (error) {
    if (error instanceof AudioConversionError) {
      return createRowError(row, "audio", error.code);
    }
    throw error;
  }
}

async function storeAudio(bytes: Buffer, cache: ClipCache): Promise<string> {
  const sourceHash = hash("sha256", bytes);
  const cachedAudioId = await cache.findAudioId(sourceHash);
  return cachedAudioId ?? cache.saveClip(sourceHash, isMp3Clip(bytes) ? bytes : await convertAudio(bytes));
}

/** An mp3 starts with an ID3 tag or a Layer III frame. It is used as it is, since encoding again loses quality. */
function isMp3Clip(bytes: Buffer): boolean {
  return bytes.length <= MAX_CLIP_BYTES && /^(494433|ff[ef][23ab])/.test(bytes.toString("hex", 0, 3));
}
