import type { SqlReader } from "@/core/sql-database";
import { RESULT_COLUMNS } from "./result-columns";
import { PRIMARY_TERM_KINDS } from "./search-schema";
import { MAX_RESULT_COUNT, type SearchDirection, type SearchResult } from "./search-types";

/** Returns the entries that have a term with one of `keys`, by length and then alphabet, marked with `reason`. */
export async function findEntriesByKeys(
  pack: SqlReader,
  keys: string[],
  direction: SearchDirection,
  reason: Pick<SearchResult, "matchKind" | "derivation">,
): Promise<SearchResult[]> {
  if (keys.length === 0) {
    return [];
  }
  return pack.getAllAsync(
    `SELECT ${RESULT_COLUMNS[direction]}, ? AS matchKind, ? AS derivation
     FROM (
       SELECT min(format('%04d', length) || sort_key) AS order_key, entry_number, position
       FROM json_each(?) AS probe
       CROSS JOIN term ON kind = ? AND length = length(probe.value) AND term.key = probe.value
       GROUP BY entry_number ORDER BY order_key, entry_number LIMIT ${MAX_RESULT_COUNT}
     ) AS hit
     CROSS JOIN entry ON entry.number = hit.entry_number
     ORDER BY hit.order_key, hit.entry_number`,
    [reason.matchKind, reason.derivation, JSON.stringify(keys), PRIMARY_TERM_KINDS[direction]],
  );
}
