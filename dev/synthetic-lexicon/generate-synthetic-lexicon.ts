import times from "lodash/times";
import uniq from "lodash/uniq";
import upperFirst from "lodash/upperFirst";
import type { Example, LexiconEntry, WordType } from "@/core/lexicon/entry";
import { Sampler } from "./sampler";
import {
  INFINITIVE_ENDINGS,
  LIGHT_VERBS,
  NOUN_ENDINGS,
  TURKISH_NOUN_ENDINGS,
  TURKISH_SHAPE,
  TURKISH_VERB_ENDINGS,
  ZAZAKI_SHAPE,
} from "./word-shapes";

const SEED = 20_270_321;
const SOURCE = "Sentetik deneme verisi (gerçek Zazaca değildir)";
const TAGS = ["aile", "vücut", "yiyecek", "doğa", "zaman", "ev", "hayvanlar", "köy hayatı", "iş", "duygular"];
const VARIANT_REPLACEMENTS = [
  ["e", "a"],
  ["ı", "u"],
  ["ş", "s"],
  ["a", "o"],
  ["ê", "i"],
] as const;

// Each sampled verb yields three entries, so verbs are about 40% of the lexicon.
const WORD_TYPE_WEIGHTS = { noun: 47, verb: 13, adjective: 6, proper_noun: 5, adverb: 2, phrase: 1 };
const SENSE_COUNTS = { 1: 82, 2: 14, 3: 3, 4: 1 };
const EQUIVALENT_COUNTS = { 1: 91, 2: 8, 3: 1 };
const VERB_SYLLABLE_COUNTS = { 1: 2, 2: 7, 3: 1 };
const REPEATED_EQUIVALENT_PROBABILITY = 0.22;

/** The Turkish equivalents generated so far. Reused ones are appended again, so that a few become very common. */
type EquivalentPools = Record<"verb" | "other", string[]>;

/** Returns made-up entries shaped like a real lexicon. A smaller `entryCount` gives a prefix of a larger one. */
export function generateSyntheticLexicon(entryCount: number): LexiconEntry[] {
  const sampler = new Sampler(SEED);
  const pools: EquivalentPools = { verb: [], other: [] };
  const entriesByWord = new Map<string, LexiconEntry>();

  while (entriesByWord.size < entryCount) {
    const type = sampler.sampleWeighted(WORD_TYPE_WEIGHTS) as WordType;
    const senses = uniq(times(sampler.sampleCount(SENSE_COUNTS), () => generateSense(sampler, type, pools)));
    for (const headword of generateHeadwords(sampler, type)) {
      const key = `${headword} ${type}`;
      if (!entriesByWord.has(key)) {
        const id = `synthetic-${entriesByWord.size + 1}`;
        entriesByWord.set(key, completeEntry(sampler, { id, headword, type, senses }));
      }
    }
  }
  return [...entriesByWord.values()].slice(0, entryCount);
}

function generateHeadwords(sampler: Sampler, type: WordType): string[] {
  const word = sampler.sampleWord(ZAZAKI_SHAPE);
  switch (type) {
    case "verb": {
      const preverb = sampler.sampleBoolean(0.25) ? `${sampler.sampleWord(ZAZAKI_SHAPE, 1)} ` : "";
      const stem = sampler.sampleWord(ZAZAKI_SHAPE, sampler.sampleCount(VERB_SYLLABLE_COUNTS));
      const endings = sampler.sampleItem(sampler.sampleBoolean(0.6) ? LIGHT_VERBS : INFINITIVE_ENDINGS);
      return endings.map((ending) => preverb + stem + ending);
    }
    case "proper_noun":
      return [upperFirst(word)];
    case "phrase":
      return [`${word} ${sampler.sampleWord(ZAZAKI_SHAPE)}`];
    default: {
      const modifier = sampler.sampleBoolean(0.06) ? ` ${sampler.sampleWord(ZAZAKI_SHAPE)}` : "";
      return [word + sampler.sampleWeighted(NOUN_ENDINGS) + modifier];
    }
  }
}

function generateSense(sampler: Sampler, type: WordType, pools: EquivalentPools): string {
  const [pool, endings] = type === "verb" ? [pools.verb, TURKISH_VERB_ENDINGS] : [pools.other, TURKISH_NOUN_ENDINGS];
  const equivalents = times(sampler.sampleCount(EQUIVALENT_COUNTS), () => {
    if (pool.length > 0 && sampler.sampleBoolean(REPEATED_EQUIVALENT_PROBABILITY)) {
      return sampler.sampleItem(pool);
    }
    const modifier = sampler.sampleBoolean(0.12) ? `${sampler.sampleWord(TURKISH_SHAPE)} ` : "";
    return modifier + sampler.sampleWord(TURKISH_SHAPE) + sampler.sampleWeighted(endings);
  });
  pool.push(...equivalents);
  return uniq(equivalents).join(", ");
}

function completeEntry(
  sampler: Sampler,
  { id, headword, type, senses }: Pick<LexiconEntry, "id" | "headword" | "type" | "senses">,
): LexiconEntry {
  const [letter, replacement] = sampler.sampleItem(VARIANT_REPLACEMENTS);
  const variant = headword.replace(letter, replacement);
  return {
    id,
    headword,
    type,
    senses,
    gender: type === "noun" ? sampler.sampleItem(["m", "m", "f", "f", "none"] as const) : "none",
    variants: sampler.sampleBoolean(0.3) && variant !== headword ? [variant] : [],
    tags: sampler.sampleBoolean(0.25) ? [sampler.sampleItem(TAGS)] : [],
    examples: sampler.sampleBoolean(0.12) ? [generateExample(sampler, headword)] : [],
    sources: [SOURCE],
    audioId: null,
    excludeFromGames: false,
  };
}

function generateExample(sampler: Sampler, headword: string): Example {
  const zazakiWords = [sampler.sampleWord(ZAZAKI_SHAPE), headword, sampler.sampleWord(ZAZAKI_SHAPE)];
  const turkishWords = times(4, () => sampler.sampleWord(TURKISH_SHAPE));
  return { zazaki: formatSentence(zazakiWords), turkish: formatSentence(turkishWords), source: null };
}

function formatSentence(words: string[]): string {
  return `${upperFirst(words.join(" "))}.`;
}
