export const WORD_TYPES = [
  "noun",
  "proper_noun",
  "verb",
  "adjective",
  "adverb",
  "pronoun",
  "determiner",
  "numeral",
  "adposition",
  "conjunction",
  "interjection",
  "particle",
  "phrase",
  "proverb",
  "affix",
  "abbreviation",
  "unspecified",
] as const;
export type WordType = (typeof WORD_TYPES)[number];

/** `m` is masculine and `f` is feminine. Printed Zazaki dictionaries use `m` for feminine, so screens spell it out. */
export const GENDERS = ["m", "f", "none"] as const;
export type Gender = (typeof GENDERS)[number];

export interface Example {
  zazaki: string;
  turkish: string;
  source: string | null;
}

export interface Entry {
  /** Stable across releases; user data refers to it. */
  id: string;
  headword: string;
  type: WordType;
  gender: Gender;
  variants: string[];
  tags: string[];
  /** Turkish senses as written, in display order. Never empty. */
  senses: string[];
  examples: Example[];
  sources: string[];
  /** The first 16 hexadecimal digits of the SHA-256 of the entry's mp3 clip. */
  audioId: string | null;
}

/** An entry as editors maintain it: the input of the pack builder. */
export interface LexiconEntry extends Entry {
  excludeFromGames: boolean;
}

/** The fields that a list row displays. */
export interface EntrySummary extends Pick<Entry, "id" | "headword" | "type" | "gender" | "audioId"> {
  firstSense: string;
}
