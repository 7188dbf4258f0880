import { distance } from "fastest-levenshtein";
import type { SqlReader } from "@/core/sql-database";
import { findEntriesByKeys } from "./find-entries-by-keys";
import { PRIMARY_TERM_KINDS, type TermKind } from "./search-schema";
import { type SearchDirection, type SearchResult } from "./search-types";
import { getLetterMask, getMaxEditDistance, listSegmentProbes } from "./segments";

/** Returns the entries with a term within the allowed edit distance of `queryKey`, by length and then alphabet. */
export async function findNearMatches(
  pack: SqlReader,
  queryKey: string,
  direction: SearchDirection,
): Promise<SearchResult[]> {
  const nearKeys = await findNearKeys(pack, queryKey, PRIMARY_TERM_KINDS[direction]);
  return findEntriesByKeys(pack, nearKeys, direction, { matchKind: "near", derivation: null });
}

/** Narrows the keys by segment and letter mask in SQL, and computes the edit distance of the few that remain. */
async function findNearKeys(pack: SqlReader, queryKey: string, kind: TermKind): Promise<string[]> {
  const maxDistance = getMaxEditDistance(queryKey.length);
  if (maxDistance === 0) {
    return [];
  }
  const candidates = await pack.getAllAsync<{ key: string }>(
    `SELECT DISTINCT term_segment.key
     FROM (SELECT CAST(? AS INTEGER) AS query_mask)
     CROSS JOIN json_each(?) AS probe
     CROSS JOIN term_segment ON kind = ? AND length = probe.value ->> 0
       AND segment_index = probe.value ->> 1 AND segment = probe.value ->> 2
     WHERE ${clearLowestBits("(query_mask & ~letter_mask)", maxDistance)} = 0
       AND ${clearLowestBits("(letter_mask & ~query_mask)", maxDistance)} = 0`,
    [getLetterMask(queryKey), JSON.stringify(listSegmentProbes(queryKey, maxDistance)), kind],
  );
  return candidates
    .map(({ key }) => key)
    .filter((key) => !key.startsWith(queryKey) && distance(queryKey, key) <= maxDistance);
}

/** Returns SQL for `expression` without its lowest `bitCount` set bits. SQLite has no function that counts bits. */
function clearLowestBits(expression: string, bitCount: number): string {
  return bitCount === 0 ? expression : clearLowestBits(`(${expression} & (${expression} - 1))`, bitCount - 1);
}
