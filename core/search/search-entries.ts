import type { SqlReader } from "@/core/sql-database";
import { findDirectMatches } from "./find-direct-matches";
import { findNearMatches } from "./find-near-matches";
import { findTurkishDerivations } from "./find-turkish-derivations";
import { mergeTiers, takeDistinctEntries } from "./merge-tiers";
import { MAX_RESULT_COUNT, type SearchDirection, type SearchResult } from "./search-types";
import { toWordForm } from "./word-form";
import { findZazakiDerivations } from "./zazaki/find-zazaki-derivations";

/** A longer query is a pasted text rather than a headword or sense, and is answered without reading the pack. */
const MAX_KEY_LENGTH = 1000;

const DERIVATION_FINDERS = { zza_tr: findZazakiDerivations, tr_zza: findTurkishDerivations };

interface MatchCounts {
  exactCount: number;
  resultCount: number;
}

/** Returns at most `MAX_RESULT_COUNT` entries, each once, in the tier order exact, prefix, derived, near. */
export async function searchEntries(
  pack: SqlReader,
  query: string,
  direction: SearchDirection,
): Promise<SearchResult[]> {
  const form = toWordForm(query);
  if (form.key === "" || form.key.length > MAX_KEY_LENGTH) {
    return [];
  }
  const directMatches = await findDirectMatches(pack, form, direction);
  const derivedMatches = await DERIVATION_FINDERS[direction](pack, form, directMatches.filter(isExactMatch));
  const results = mergeTiers(directMatches, derivedMatches);
  if (results.length === MAX_RESULT_COUNT) {
    return results;
  }
  const nearMatches = await findNearMatches(pack, form.key, direction);
  return takeDistinctEntries([...results, ...nearMatches], MAX_RESULT_COUNT);
}

/** Counts the rows that `searchEntries` returns, for the offer to switch to `direction`. */
export async function countMatches(pack: SqlReader, query: string, direction: SearchDirection): Promise<MatchCounts> {
  const results = await searchEntries(pack, query, direction);
  return { exactCount: results.filter(isExactMatch).length, resultCount: results.length };
}

function isExactMatch(result: SearchResult): boolean {
  return result.matchKind === "exact";
}
