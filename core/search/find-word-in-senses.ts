import type { SqlReader } from "@/core/sql-database";
import { getSortKey } from "@/core/text/alphabet";
import { RESULT_COLUMNS } from "./result-columns";
import { MAX_RESULT_COUNT, type SearchResult } from "./search-types";
import type { WordForm } from "./word-form";

/** Returns the entries with `query` as a whole word inside a sense: the spelling as typed first, then the shortest. */
export function findWordInSenses(pack: SqlReader, query: WordForm): Promise<SearchResult[]> {
  return pack.getAllAsync(
    `SELECT ${RESULT_COLUMNS.tr_zza}, 'derived' AS matchKind, 'word_in_sense' AS derivation
     FROM (
       SELECT sort_key <> ? AS is_folded, sense_length, entry_number, position FROM sense_word WHERE key = ?
       ORDER BY is_folded, sense_length, entry_number LIMIT ${MAX_RESULT_COUNT}
     ) AS hit
     CROSS JOIN entry ON entry.number = hit.entry_number
     ORDER BY hit.is_folded, hit.sense_length, hit.entry_number`,
    [getSortKey(query.spelling), query.key],
  );
}
