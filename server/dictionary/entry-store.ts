import { randomBytes } from "node:crypto";
import isEqual from "lodash/isEqual";
import type { LexiconEntry } from "@/core/lexicon/entry";
import type { Database } from "@/server/database/database";
import type { EntryAction, StoredEntry } from "./dictionary-types";
import { createEntryState, selectJsonRows, STORED_ENTRY_COLUMNS, toStoredEntry } from "./entry-state";
import { saveRevisions } from "./save-revisions";

type EntryContent = Omit<LexiconEntry, "id">;

/** The entry to change, with the revision that the editor saw. */
type EntryVersion = Pick<StoredEntry, "id" | "revision">;

/** `conflict`: the record does not exist or has another revision, and nothing was written. */
export type SaveResult = "saved" | "conflict";

/** Also finds a deleted entry. */
export async function findEntry(database: Database, entryId: string): Promise<StoredEntry | null> {
  const row = await database
    .selectFrom("entry")
    .select(STORED_ENTRY_COLUMNS)
    .where("id", "=", entryId)
    .executeTakeFirst();
  return row === undefined ? null : toStoredEntry(row);
}

/** Returns the new entry's id. */
export async function createEntry(database: Database, content: EntryContent, editorName: string): Promise<string> {
  const id = `w${randomBytes(8).toString("hex")}`;
  await insertEntries(database, [{ ...content, id }], editorName);
  return id;
}

/** Inserts entries under their own ids, and skips an id that exists. */
export async function insertEntries(database: Database, entries: LexiconEntry[], editorName: string): Promise<void> {
  const states = entries.map((entry) => createEntryState(entry, 1));
  await saveRevisions(database, selectJsonRows("entry", states), "create", editorName);
}

export function updateEntry(
  database: Database,
  version: EntryVersion,
  changes: Partial<EntryContent>,
  editorName: string,
): Promise<SaveResult> {
  return reviseEntry(database, version, changes, "update", editorName);
}

export function deleteEntry(database: Database, version: EntryVersion, editorName: string): Promise<SaveResult> {
  return reviseEntry(database, version, { isDeleted: true }, "delete", editorName);
}

export function restoreEntry(database: Database, version: EntryVersion, editorName: string): Promise<SaveResult> {
  return reviseEntry(database, version, { isDeleted: false }, "restore", editorName);
}

async function reviseEntry(
  database: Database,
  { id, revision }: EntryVersion,
  changes: Partial<EntryContent & { isDeleted: boolean }>,
  action: EntryAction,
  editorName: string,
): Promise<SaveResult> {
  const entry = await findEntry(database, id);
  if (entry?.revision !== revision) {
    return "conflict";
  }
  const revisedEntry = { ...entry, ...changes };
  if (isEqual(revisedEntry, entry)) {
    return "saved";
  }
  const state = createEntryState(revisedEntry, revision + 1, revisedEntry.isDeleted);
  const savedCount = await saveRevisions(database, selectJsonRows("entry", [state]), action, editorName);
  return savedCount === 1 ? "saved" : "conflict";
}
