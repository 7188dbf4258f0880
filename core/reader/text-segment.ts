import type { EntrySummary } from "@/core/lexicon/entry";

/** `other_spelling` is a word that was found only by folding its letters or by a dialect rule. */
export type WordStatus = "exact" | "inflected" | "other_spelling" | "unknown";

export interface WordAnalysis {
  status: WordStatus;
  /** The headword or variant that matched best, as written. Null for an unknown word. */
  dictionarySpelling: string | null;
  /** The most likely first. A phrase also lists the entries of its words. */
  entries: EntrySummary[];
}

/** Spaces, punctuation and numbers. */
interface PlainSegment {
  kind: "plain";
  text: string;
  /** The index of the segment's first character in the whole text. */
  start: number;
}

/** A word, or several that form one entry. */
export interface WordSegment extends Omit<PlainSegment, "kind">, WordAnalysis {
  kind: "word";
}

export type TextSegment = PlainSegment | WordSegment;
