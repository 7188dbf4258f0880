import type { EntrySummary } from "@/core/lexicon/entry";

export const SEARCH_DIRECTIONS = ["zza_tr", "tr_zza"] as const;
export type SearchDirection = (typeof SEARCH_DIRECTIONS)[number];

export type MatchKind = "exact" | "prefix" | "derived" | "near";

/** Why a result is in the derived tier. */
type Derivation = "inflection" | "dialect" | "word_in_sense" | "turkish_stem";

export interface SearchResult extends EntrySummary {
  matchKind: MatchKind;
  derivation: Derivation | null;
  /** The headword, variant or whole sense that matched, as written. */
  matchedText: string;
}

export const MAX_RESULT_COUNT = 50;
