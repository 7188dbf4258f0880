import type { LexiconEntry } from "@/core/lexicon/entry";
import type { Database } from "@/server/database/database";
import { toLexiconEntry } from "./entry-state";

interface EntrySnapshot {
  entry: LexiconEntry;
  revision: number;
  isDeleted: boolean;
}

/** Returns every entry in alphabet order, deleted ones included. For job processes: it is too large for a request. */
export async function loadAllEntries(database: Database): Promise<EntrySnapshot[]> {
  const rows = await database
    .selectFrom("entry")
    .select(["id", "fields", "audioId", "revision", "isDeleted"])
    .orderBy("sortKey")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ entry: toLexiconEntry(row), revision: row.revision, isDeleted: row.isDeleted }));
}
