import { countMatches, searchEntries } from "@/core/search/search-entries";
import type { SearchDirection, SearchResult } from "@/core/search/search-types";
import type { SqlReader } from "@/core/sql-database";
import { toLowerCaseText } from "@/core/text/alphabet";

export const OPPOSITE_DIRECTIONS = { zza_tr: "tr_zza", tr_zza: "zza_tr" } as const;

export interface SearchOutcome {
  query: string;
  direction: SearchDirection;
  results: SearchResult[];
  hasExactMatch: boolean;
  /** The number of results in the opposite direction when switching is worth offering, otherwise 0. */
  oppositeResultCount: number;
}

export async function runSearch(pack: SqlReader, query: string, direction: SearchDirection): Promise<SearchOutcome> {
  const results = await searchEntries(pack, query, direction);
  const exactMatches = results.filter((result) => result.matchKind === "exact");
  const outcome = { query, direction, results, hasExactMatch: exactMatches.length > 0, oppositeResultCount: 0 };
  // A match found only by folding does not identify the language: Turkish "su" folds to the same key as "şû".
  if (exactMatches.some((match) => toLowerCaseText(match.matchedText).includes(toLowerCaseText(query)))) {
    return outcome;
  }
  const opposite = await countMatches(pack, query, OPPOSITE_DIRECTIONS[direction]);
  const isSwitchUseful = opposite.exactCount > 0 || results.length === 0;
  return isSwitchUseful ? { ...outcome, oppositeResultCount: opposite.resultCount } : outcome;
}
