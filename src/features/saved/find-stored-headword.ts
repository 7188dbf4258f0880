import type { SqlExecutor } from "@/src/lib/data/user-database";
import { getEntryLookupKey } from "./history-queries";

/** Returns the headword that the user's data holds for `entryId`, or null when no row refers to that entry. */
export async function findStoredHeadword(database: SqlExecutor, entryId: string): Promise<string | null> {
  const row = await database.getFirstAsync<{ headword: string }>(
    `SELECT headword, added_at AS stored_at FROM favorite WHERE entry_id = ?
     UNION ALL SELECT target_title, updated_at FROM note WHERE target_type = 'entry' AND target_id = ?
     UNION ALL SELECT query, looked_up_at FROM history_item WHERE lookup_key = ?
     ORDER BY stored_at DESC LIMIT 1`,
    [entryId, entryId, getEntryLookupKey(entryId)],
  );
  return row?.headword ?? null;
}
