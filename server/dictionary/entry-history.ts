import type { Database } from "@/server/database/database";
import type { EntryAction, StoredEntry } from "./dictionary-types";
import { STORED_ENTRY_COLUMNS, toStoredEntry } from "./entry-state";

export interface EntryRevision {
  action: EntryAction;
  /** Null for the first revision. */
  before: StoredEntry | null;
  /** Its `updatedBy` and `updatedAt` say who made the change and when. */
  after: StoredEntry;
}

/** Returns the changes of an entry, the latest first. */
export async function listEntryRevisions(database: Database, entryId: string): Promise<EntryRevision[]> {
  const rows = await database
    .selectFrom("entryRevision")
    .select([...STORED_ENTRY_COLUMNS, "action"])
    .where("id", "=", entryId)
    .orderBy("revision", "desc")
    .execute();
  const revisions = rows.map(({ action, ...row }) => ({ action, after: toStoredEntry(row) }));
  return revisions.map((revision, index) => ({ ...revision, before: revisions[index + 1]?.after ?? null }));
}
