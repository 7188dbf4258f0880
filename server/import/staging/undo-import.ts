import { sql } from "kysely";
import type { Database } from "@/server/database/database";
import { lockEntries, saveRevisions } from "@/server/dictionary/save-revisions";

interface UndoResult {
  revertedCount: number;
  /** Entries that were edited after the import, and so stay as they are. */
  keptCount: number;
}

/** Returns 0 unless `importId` is the latest applied import, the only one that keeps its items. */
export async function countUndoableItems(database: Database, importId: number): Promise<number> {
  const { itemCount } = await database
    .selectFrom("importItem")
    .innerJoin("lexiconImport", "lexiconImport.id", "importId")
    .select(sql<number>`count(*)::integer`.as("itemCount"))
    .where("importId", "=", importId)
    .where("status", "=", "applied")
    .where("outcome", "!=", "unchanged")
    .executeTakeFirstOrThrow();
  return itemCount;
}

/** Deletes the entries that an import created and reverts those it changed. Returns null if it cannot be undone. */
export function undoImport(database: Database, importId: number, editorName: string): Promise<UndoResult | null> {
  return database.transaction().execute(async (transaction) => {
    await lockEntries(transaction);
    const itemCount = await countUndoableItems(transaction, importId);
    if (itemCount === 0) {
      return null;
    }
    const states = sql`(
      SELECT item.id, item.revision + 1 AS revision, base.is_deleted OR item.revision = 1 AS is_deleted,
        base.fields, base.audio_id, base.sort_key, base.spelling_keys, base.sense_keys
      FROM import_item AS item
      JOIN entry_revision AS base ON base.id = item.id AND base.revision = greatest(item.revision - 1, 1)
      WHERE item.import_id = ${importId} AND item.outcome <> 'unchanged'
    )`;
    const revertedCount = await saveRevisions(transaction, states, "undo_import", editorName);
    await transaction.deleteFrom("importItem").where("importId", "=", importId).execute();
    await transaction
      .updateTable("lexiconImport")
      .set({ status: "undone", updatedBy: editorName, updatedAt: sql`now()` })
      .where("id", "=", importId)
      .execute();
    return { revertedCount, keptCount: itemCount - revertedCount };
  });
}
