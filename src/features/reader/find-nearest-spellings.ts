import { distance } from "fastest-levenshtein";
import sortBy from "lodash/sortBy";
import type { EntrySummary } from "@/core/lexicon/entry";
import { searchEntries } from "@/core/search/search-entries";
import type { SqlReader } from "@/core/sql-database";
import { normalizeText } from "@/core/text/normalize-text";

/** Orders search results by edit distance: `word` is complete, so a long prefix match is not a close spelling. */
export async function findNearestSpellings(pack: SqlReader, word: string): Promise<EntrySummary[]> {
  const key = normalizeText(word);
  const results = await searchEntries(pack, word, "zza_tr");
  return sortBy(results, (result) => distance(key, normalizeText(result.matchedText)));
}
