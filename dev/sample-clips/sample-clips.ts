import { readFileSync } from "node:fs";
import path from "node:path";
import memoize from "lodash/memoize";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { computeAudioId } from "@/server/audio/convert-audio";

const CLIP_SOURCE = "Ses: sentetik deneme tonu (gerçek telaffuz değildir)";
const TONE_FREQUENCIES_HZ = [330, 392, 440, 523];
const ID3V1_TAG_BYTES = 128;

export interface EntriesWithClips {
  entries: LexiconEntry[];
  clipsByAudioId: Map<string, Buffer>;
}

const readTone = memoize((toneIndex: number) =>
  readFileSync(path.join(__dirname, `synthetic-tone-${String(TONE_FREQUENCIES_HZ[toneIndex])}.mp3`)),
);

/** Returns an mp3 of a one-second sine tone. Its ID3 tag makes the bytes distinct for each `clipIndex`. */
export function createSampleClip(clipIndex: number): Buffer {
  const tag = Buffer.alloc(ID3V1_TAG_BYTES);
  tag.write(`TAGSynthetic tone ${clipIndex}`);
  return Buffer.concat([readTone(clipIndex % TONE_FREQUENCIES_HZ.length), tag]);
}

/** Gives a clip of its own, and a source line that says what it is, to each entry that `hasClip` selects. */
export function addSampleClips(
  entries: LexiconEntry[],
  hasClip: (entry: LexiconEntry, index: number) => boolean,
): EntriesWithClips {
  const clipsByAudioId = new Map<string, Buffer>();
  const entriesWithClips = entries.map((entry, index) => {
    if (!hasClip(entry, index)) {
      return entry;
    }
    const clip = createSampleClip(clipsByAudioId.size);
    const audioId = computeAudioId(clip);
    clipsByAudioId.set(audioId, clip);
    return { ...entry, audioId, sources: [...entry.sources, CLIP_SOURCE] };
  });
  return { entries: entriesWithClips, clipsByAudioId };
}
