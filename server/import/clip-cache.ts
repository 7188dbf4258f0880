import partition from "lodash/partition";
import { type AudioConversionError, computeAudioId, convertAudioBatch } from "@/server/audio/convert-audio";

/** A larger mp3 is converted like any other file, to keep the audio pack small. */
const MAX_UNCONVERTED_MP3_BYTES = 500_000;

export interface HashedAudio {
  /** The SHA-256 of the imported file, also after `bytes` were converted. */
  sourceHash: string;
  bytes: Buffer;
}

/** Keeps mp3 clips by the hash of their source file, so that a file is converted once. */
export interface ClipCache {
  /** Returns the audio ids of the cached clips, by source hash. */
  findAudioIds(sourceHashes: string[]): Promise<Map<string, string>>;
  saveClips(clips: HashedAudio[]): Promise<void>;
}

/** Converts and saves the `sources` that `cache` lacks. Returns the audio id or the error of each, by source hash. */
export async function cacheClips(
  sources: HashedAudio[],
  cache: ClipCache,
): Promise<Map<string, string | AudioConversionError>> {
  const outcomes = new Map<string, string | AudioConversionError>(
    await cache.findAudioIds(sources.map((source) => source.sourceHash)),
  );
  const newSources = sources.filter((source) => !outcomes.has(source.sourceHash));
  const [clips, otherSources] = partition(newSources, (source) => isMp3Clip(source.bytes));
  const results = await convertAudioBatch(otherSources.map((source) => source.bytes));

  for (const [index, { sourceHash }] of otherSources.entries()) {
    const result = results[index];
    if (Buffer.isBuffer(result)) {
      clips.push({ sourceHash, bytes: result });
    } else if (result !== undefined) {
      outcomes.set(sourceHash, result);
    }
  }
  if (clips.length > 0) {
    await cache.saveClips(clips);
  }
  return new Map([...outcomes, ...clips.map((clip) => [clip.sourceHash, computeAudioId(clip.bytes)] as const)]);
}

/** An mp3 starts with an ID3 tag or a Layer III frame. It is used as it is, since encoding again loses quality. */
function isMp3Clip(bytes: Buffer): boolean {
  return bytes.length <= MAX_UNCONVERTED_MP3_BYTES && /^(494433|ff[ef][23ab])/.test(bytes.toString("hex", 0, 3));
}
