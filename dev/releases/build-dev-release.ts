import type { Manifest } from "@/core/api/manifest";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { addSampleClips, type EntriesWithClips } from "@/dev/sample-clips/sample-clips";
import { generateSyntheticLexicon } from "@/dev/synthetic-lexicon/generate-synthetic-lexicon";
import { readStarterLexicon } from "@/server/import/read-lexicon-files";
import { writeNextRelease } from "@/server/release/write-next-release";

const SYNTHETIC_ENTRY_COUNT = 72_000;
const SYNTHETIC_CLIP_COUNT = 20_000;
const HEADWORDS_WITH_CLIP = new Set(["awe", "dewe", "nan", "çim", "sere", "pird", "maye", "merheba"]);

/** The entry that only the "updated" variant has. */
const UPDATE_ENTRY: LexiconEntry = {
  id: "sample-update",
  headword: "deneme maddesi",
  type: "phrase",
  gender: "none",
  variants: [],
  tags: [],
  senses: ["güncellemeyle gelen örnek madde"],
  examples: [],
  sources: ["Sentetik deneme maddesi (gerçek Zazaca değildir)"],
  audioId: null,
  excludeFromGames: true,
};

/** Writes the next release into `outputDirectory`. It needs no ffmpeg. */
export async function buildDevRelease(
  lexicon: "starter" | "synthetic",
  outputDirectory: string,
  variant: "initial" | "updated" = "initial",
): Promise<Manifest> {
  const { entries, clipsByAudioId } = lexicon === "starter" ? await createStarterContent() : createSyntheticContent();
  const releaseEntries = variant === "updated" ? [...entries, UPDATE_ENTRY] : entries;
  return writeNextRelease(outputDirectory, releaseEntries, async (audioId) => clipsByAudioId.get(audioId) ?? null);
}

async function createStarterContent(): Promise<EntriesWithClips> {
  return addSampleClips(await readStarterLexicon(), (entry) => HEADWORDS_WITH_CLIP.has(entry.headword));
}

function createSyntheticContent(): EntriesWithClips {
  return addSampleClips(generateSyntheticLexicon(SYNTHETIC_ENTRY_COUNT), (_, index) => index < SYNTHETIC_CLIP_COUNT);
}
