import type { SqlReader } from "@/core/sql-database";
import { getSortKey } from "@/core/text/alphabet";
import { takeDistinctEntries } from "./merge-tiers";
import { RESULT_COLUMNS } from "./result-columns";
import { PRIMARY_TERM_KINDS, TERM_KINDS } from "./search-schema";
import { MAX_RESULT_COUNT, type SearchDirection, type SearchResult } from "./search-types";
import type { WordForm } from "./word-form";

const MAX_CODE_POINT = "\u{10FFFF}";

// The empty order key puts the spelling as typed first. SQLite takes `position` from the row that min() selects.
const EXACT_HITS = `
  SELECT 'exact' AS tier, length, min(iif(sort_key = ?, '', sort_key)) AS order_key, entry_number, position
  FROM term WHERE kind IN (?, ?) AND length = ? AND key = ?
  GROUP BY entry_number ORDER BY order_key, entry_number LIMIT ${MAX_RESULT_COUNT}`;

// One index range for each length, shortest first, so that a one-letter query reads few rows.
const PREFIX_HITS = `
  SELECT 'prefix' AS tier, length, sort_key AS order_key, entry_number, position
  FROM term
  WHERE kind = ? AND length IN (SELECT length FROM term_length WHERE kind = ? AND length > ?)
    AND key > ? AND key < ? AND min_prefix_length <= ?
  ORDER BY length, sort_key, entry_number LIMIT ${MAX_RESULT_COUNT}`;

/** Returns the exact tier followed by the prefix tier. */
export async function findDirectMatches(
  pack: SqlReader,
  query: WordForm,
  direction: SearchDirection,
): Promise<SearchResult[]> {
  const { key, spelling } = query;
  const kind = PRIMARY_TERM_KINDS[direction];
  const exactOnlyKind = direction === "tr_zza" ? TERM_KINDS.wholeSense : null;
  const exactParameters = [getSortKey(spelling), kind, exactOnlyKind, key.length, key];
  const prefixParameters = [kind, kind, key.length, key, key + MAX_CODE_POINT, key.length];
  const matches = await pack.getAllAsync<SearchResult>(
    `SELECT ${RESULT_COLUMNS[direction]}, hit.tier AS matchKind, NULL AS derivation
     FROM (SELECT * FROM (${EXACT_HITS}) UNION ALL SELECT * FROM (${PREFIX_HITS})) AS hit
     CROSS JOIN entry ON entry.number = hit.entry_number
     ORDER BY hit.length, hit.order_key, hit.entry_number`,
    [...exactParameters, ...prefixParameters],
  );
  return takeDistinctEntries(matches, MAX_RESULT_COUNT);
}
