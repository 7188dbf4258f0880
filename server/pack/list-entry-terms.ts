import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { getSortKey } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";

/** The fields are the columns that `SEARCH_SCHEMA` describes. */
export interface Term {
  key: string;
  sortKey: string;
  position: number;
}

/** Returns a term for each text that `splitSource` finds in `sources`: the spellings or senses of an entry. */
export function listTerms(sources: string[], splitSource = (source: string): string[] => [source]): Term[] {
  const terms: Term[] = [];
  for (const [position, source] of sources.entries()) {
    for (const text of splitSource(source)) {
      terms.push({ key: normalizeText(text), sortKey: getSortKey(text), position });
    }
  }
  return terms.filter((term) => term.key !== "");
}

/** Returns the distinct `terms` of one entry, each with its `min_prefix_length`. */
export function rankTerms(terms: Term[]): [term: Term, minPrefixLength: number][] {
  const rankedTerms = terms.length > 1 ? sortBy(uniqBy(terms, "sortKey"), ["key.length", "sortKey"]) : terms;
  return rankedTerms.map((term, rank) => {
    const sharedLengths = rankedTerms.slice(0, rank).map(({ key }) => getCommonPrefixLength(key, term.key));
    return [term, Math.max(0, ...sharedLengths) + 1];
  });
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}
