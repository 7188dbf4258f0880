import { MAX_RESULT_COUNT, type SearchResult } from "./search-types";

/** A short query has hundreds of prefix matches, which would otherwise leave no row for the derived tier. */
export const RESERVED_DERIVED_COUNT = 10;

/** Returns the first `count` results that belong to distinct entries. */
export function takeDistinctEntries<Result extends { id: string }>(results: Result[], count: number): Result[] {
  const resultsById = new Map<string, Result>();
  for (const result of results) {
    if (resultsById.size < count && !resultsById.has(result.id)) {
      resultsById.set(result.id, result);
    }
  }
  return [...resultsById.values()];
}

/** Lists each entry once, in its best tier. Derived matches displace prefix matches, but never exact ones. */
export function mergeTiers(directMatches: SearchResult[], derivedMatches: SearchResult[]): SearchResult[] {
  const matches = takeDistinctEntries([...directMatches, ...derivedMatches], Infinity);
  if (matches.length <= MAX_RESULT_COUNT) {
    return matches;
  }
  const guaranteedMatches = directMatches.filter(
    (match, index) => match.matchKind === "exact" || index < MAX_RESULT_COUNT - RESERVED_DERIVED_COUNT,
  );
  const selectedMatches = takeDistinctEntries(
    [...guaranteedMatches, ...derivedMatches, ...directMatches],
    MAX_RESULT_COUNT,
  );
  const selectedIds = new Set(selectedMatches.map((match) => match.id));
  return matches.filter((match) => selectedIds.has(match.id));
}
