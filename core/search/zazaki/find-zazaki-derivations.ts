import { distance } from "fastest-levenshtein";
import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";
import type { EntrySummary } from "@/core/lexicon/entry";
import { findEntriesByMeaning } from "@/core/search/list-synonyms";
import { RESERVED_DERIVED_COUNT, takeDistinctEntries } from "@/core/search/merge-tiers";
import type { SearchResult } from "@/core/search/search-types";
import type { WordForm } from "@/core/search/word-form";
import type { SqlReader } from "@/core/sql-database";
import { normalizeText } from "@/core/text/normalize-text";
import { getDialectKey } from "./dialect-key";
import { findDialectLookups, respellLookup } from "./dialect-lookups";
import { findTerms, type TermMatch } from "./find-terms";
import { listInflectionLookups } from "./inflection-lookups";
import { CORRESPONDENCE_COSTS } from "./sound-correspondences";

/** The number of lookups grows with the square of the length, and longer terms are sentences. */
const MAX_KEY_LENGTH = 40;
const MAX_DIALECT_COST = 2 * CORRESPONDENCE_COSTS.occasional;
/** A query that the dictionary has is probably meant as typed, so another word must be very close to be offered. */
const MAX_COST_BESIDE_EXACT_MATCH = CORRESPONDENCE_COSTS.occasional;
/** Shorter dialect keys are nearly equal by chance. */
const MIN_LENGTH_FOR_UNEQUAL_KEYS = 3;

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
    findSimilarSynonyms(pack, query.key, exactMatches),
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

/** A word with the same meaning and a nearly equal dialect key is another spelling, even where no rule joins the two. */
async function findSimilarSynonyms(
  pack: SqlReader,
  queryKey: string,
  exactMatches: EntrySummary[],
): Promise<EntrySummary[]> {
  const senses = exactMatches.map((entry) => entry.firstSense);
  const synonyms = await findEntriesByMeaning(pack, senses);
  const queryDialectKey = getDialectKey(queryKey);
  const similarSynonyms = synonyms.filter(({ headword }) => {
    const dialectKey = getDialectKey(normalizeText(headword));
    const consonantCount = Math.max(dialectKey.length, queryDialectKey.length);
    return distance(dialectKey, queryDialectKey) <= (consonantCount >= MIN_LENGTH_FOR_UNEQUAL_KEYS ? 1 : 0);
  });
  return sortBy(similarSynonyms, ({ headword }) => distance(normalizeText(headword), queryKey));
}

function toSearchResult({
  entry,
  matchedText,
  isInflected,
}: Pick<TermMatch, "entry" | "matchedText" | "isInflected">): SearchResult {
  return { ...entry, matchedText, matchKind: "derived", derivation: isInflected ? "inflection" : "dialect" };
}
