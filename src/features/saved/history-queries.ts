import { z } from "zod";
import { toLocalDate } from "@/core/dates/local-date";
import { SEARCH_DIRECTIONS } from "@/core/search/search-types";
import { normalizeText } from "@/core/text/normalize-text";
import type { Page } from "@/src/lib/data/page";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export const historyItemSchema = z.object({
  /** The submitted text, or the headword when `entryId` is set. */
  query: z.string().min(1),
  direction: z.enum(SEARCH_DIRECTIONS),
  entryId: z.string().min(1).nullable(),
  /** The local date at the time of the lookup. */
  date: z.iso.date(),
  lookedUpAt: z.iso.datetime(),
});

export type HistoryItem = z.infer<typeof historyItemSchema>;
export type Lookup = Pick<HistoryItem, "query" | "direction" | "entryId">;

const SELECT_ITEMS = "SELECT query, direction, entry_id AS entryId, date, looked_up_at AS lookedUpAt FROM history_item";
const NEWEST_FIRST = "ORDER BY date DESC, looked_up_at DESC, rowid DESC";

/** Lookups with equal keys are repeats. The history keeps the latest one of each date. */
export function getLookupKey({ query, direction, entryId }: Lookup): string {
  return entryId === null ? `${direction}:${normalizeText(query)}` : getEntryLookupKey(entryId);
}

export function getEntryLookupKey(entryId: string): string {
  return `entry:${entryId}`;
}

/** An opened entry replaces the same date's query for its headword, which would look like a duplicate. */
export async function recordLookup(database: SqlExecutor, lookup: Lookup, time: Date): Promise<void> {
  const item = { ...lookup, date: toLocalDate(time), lookedUpAt: time.toISOString() };
  await mergeHistoryItems(database, [item]);
  if (item.entryId !== null) {
    await deleteHistoryItem(database, { ...item, entryId: null });
  }
}

/** Stores the `items` that are new or later than their stored repeat, and returns their number. */
export async function mergeHistoryItems(database: SqlExecutor, items: HistoryItem[]): Promise<number> {
  const { changes } = await database.runAsync(
    // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
    `INSERT INTO history_item (lookup_key, date, query, direction, entry_id, looked_up_at)
     SELECT value ->> 'lookupKey', value ->> 'date', value ->> 'query', value ->> 'direction', value ->> 'entryId',
            value ->> 'lookedUpAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET query = excluded.query, looked_up_at = excluded.looked_up_at
     WHERE excluded.looked_up_at > looked_up_at`,
    [JSON.stringify(items.map((item) => ({ ...item, lookupKey: getLookupKey(item) })))],
  );
  return changes;
}

export function listHistoryItems(database: SqlExecutor, { limit, offset }: Page): Promise<HistoryItem[]> {
  return database.getAllAsync(`${SELECT_ITEMS} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [limit, offset]);
}

/** Returns the latest lookups, without their repeats of earlier dates. */
export function listRecentLookups(database: SqlExecutor, limit: number): Promise<HistoryItem[]> {
  return database.getAllAsync(
    `${SELECT_ITEMS}
     WHERE date = (SELECT max(date) FROM history_item AS repeat WHERE repeat.lookup_key = history_item.lookup_key)
     ${NEWEST_FIRST} LIMIT ?`,
    [limit],
  );
}

export async function deleteHistoryItem(database: SqlExecutor, item: HistoryItem): Promise<void> {
  await database.runAsync("DELETE FROM history_item WHERE lookup_key = ? AND date = ?", [
    getLookupKey(item),
    item.date,
  ]);
}

export async function clearHistory(database: SqlExecutor): Promise<void> {
  await database.runAsync("DELETE FROM history_item", []);
}
