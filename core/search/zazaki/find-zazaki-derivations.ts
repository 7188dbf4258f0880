import differenceBy from "lodash/differenceBy";
import type { EntrySummary } from "@/core/lexicon/entry";
import { RESERVED_DERIVED_COUNT, takeDistinctEntries } from "@/core/search/merge-tiers";
import type { SearchResult } from "@/core/search/search-types";
import type { WordForm } from "@/core/search/word-form";
import type { SqlReader } from "@/core/sql-database";
import { findDialectLookups, respellLookup } from "./dialect-lookups";
import { findSimilarSynonyms } from "./find-similar-synonyms";
import { findTerms, type TermMatch } from "./find-terms";
import { listInflectionLookups } from "./inflection-lookups";
import { CORRESPONDENCE_COSTS } from "./sound-correspondences";

/** A longer query is a sentence, and the work of respelling it grows with the square of its length. */
const MAX_KEY_LENGTH = 40;
const MAX_DIALECT_COST = 2 * CORRESPONDENCE_COSTS.occasional;
/** A query that the dictionary has is probably meant as typed, so another word must be very close to be offered. */
const MAX_COST_BESIDE_EXACT_MATCH = CORRESPONDENCE_COSTS.occasional;

/** Returns the other entries that `query` is an inflected form or a dialect spelling of, the most likely first. */
export async function findZazakiDerivations(
  pack: SqlReader,
  query: WordForm,
  exactMatches: EntrySummary[],
): Promise<SearchResult[]> {
  if (query.key.length > MAX_KEY_LENGTH) {
    return [];
  }
  if (exactMatches.length === 0) {
    // A few correspondences turn a short word into almost any other.
    const matches = await findRuleMatches(pack, query, Math.min(query.key.length + 1, MAX_DIALECT_COST));
    return takeDistinctEntries(matches.map(toSearchResult), RESERVED_DERIVED_COUNT);
  }
  const [synonyms, matches] = await Promise.all([
    findSimilarSynonyms(pack, query, exactMatches),
    findRuleMatches(pack, query, CORRESPONDENCE_COSTS.frequent),
  ]);
  const closeMatches = matches.filter((match) => match.cost <= MAX_COST_BESIDE_EXACT_MATCH);
  const results = [
    ...synonyms.map((entry) => toSearchResult({ entry, matchedText: entry.headword, isInflected: false })),
    ...closeMatches.map(toSearchResult),
  ];
  return takeDistinctEntries(differenceBy(results, exactMatches, "id"), RESERVED_DERIVED_COUNT);
}

async function findRuleMatches(pack: SqlReader, query: WordForm, maxDialectCost: number): Promise<TermMatch[]> {
  const dialectLookups = await findDialectLookups(pack, query, maxDialectCost);
  const inflectionLookups = listInflectionLookups(query);
  const lookups = [...inflectionLookups, ...dialectLookups, ...inflectionLookups.flatMap(respellLookup)];
  const [matches = []] = await findTerms(pack, [lookups]);
  return matches;
}

function toSearchResult({
  entry,
  matchedText,
  isInflected,
}: Pick<TermMatch, "entry" | "matchedText" | "isInflected">): SearchResult {
  return { ...entry, matchedText, matchKind: "derived", derivation: isInflected ? "inflection" : "dialect" };
}
