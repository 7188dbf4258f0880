import { distance } from "fastest-levenshtein";
import sortBy from "lodash/sortBy";
import type { EntrySummary } from "@/core/lexicon/entry";
import { findEntriesByMeaning } from "@/core/search/list-synonyms";
import type { WordForm } from "@/core/search/word-form";
import type { SqlReader } from "@/core/sql-database";
import { normalizeText } from "@/core/text/normalize-text";
import { getDialectKey } from "./dialect-key";

/** Shorter dialect keys are one edit apart by chance. */
const MIN_LENGTH_FOR_UNEQUAL_KEYS = 3;

/** A word with the same meaning and a nearly equal dialect key is another spelling, even if no rule joins the two. */
export async function findSimilarSynonyms(
  pack: SqlReader,
  query: WordForm,
  exactMatches: EntrySummary[],
): Promise<EntrySummary[]> {
  const senses = exactMatches.map((entry) => entry.firstSense);
  const synonyms = await findEntriesByMeaning(pack, senses);
  const queryKeys = listWordDialectKeys(query.spelling);
  const similarSynonyms = synonyms.filter(({ headword }) => areNearlyEqual(queryKeys, listWordDialectKeys(headword)));
  return sortBy(similarSynonyms, ({ headword }) => distance(normalizeText(headword), query.key));
}

function listWordDialectKeys(text: string): string[] {
  return text.split(" ").map((word) => getDialectKey(normalizeText(word)));
}

/** Ignores the words that both have, or qal kerdene would be a spelling of qisey kerdene. */
function areNearlyEqual(firstKeys: string[], secondKeys: string[]): boolean {
  const first = firstKeys.filter((key) => !secondKeys.includes(key)).join("");
  const second = secondKeys.filter((key) => !firstKeys.includes(key)).join("");
  const maxDistance = Math.max(first.length, second.length) >= MIN_LENGTH_FOR_UNEQUAL_KEYS ? 1 : 0;
  return distance(first, second) <= maxDistance;
}
