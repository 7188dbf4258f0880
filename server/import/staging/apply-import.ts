import { sql } from "kysely";
import type { Database } from "@/server/database/database";
import { lockEntries, saveRevisions } from "@/server/dictionary/save-revisions";

/** `outdated`: an entry that the file refers to changed after the preview. `replaced`: the preview is not current. */
type ApplyResult = "applied" | "outdated" | "replaced";

/** Writes exactly what the preview of time `previewedAt` shows, in one transaction, or nothing. */
export function applyImport(
  database: Database,
  importId: number,
  previewedAt: Date,
  editorName: string,
): Promise<ApplyResult> {
  return database.transaction().execute(async (transaction) => {
    await lockEntries(transaction);
    const preview = await transaction
      .selectFrom("lexiconImport")
      .select("id")
      .where((builder) => builder.and({ id: importId, status: "previewed", previewedAt }))
      .forUpdate()
      .executeTakeFirst();
    if (preview === undefined) {
      return "replaced";
    }
    if (await isPreviewOutdated(transaction, importId, previewedAt)) {
      return "outdated";
    }

    const states = sql`(SELECT * FROM import_item WHERE import_id = ${importId} AND outcome <> 'unchanged')`;
    await saveRevisions(transaction, states, "import", editorName);
    await deleteObsoleteData(transaction, importId);
    await transaction
      .updateTable("lexiconImport")
      .set({ status: "applied", updatedBy: editorName, updatedAt: sql`now()` })
      .where("id", "=", importId)
      .execute();
    return "applied";
  });
}

/** Looks for an entry of the preview with another revision, or a newer entry with one of its headwords. */
async function isPreviewOutdated(transaction: Database, importId: number, previewedAt: Date): Promise<boolean> {
  const { rows } = await sql`
    SELECT id FROM import_item AS item JOIN entry USING (id)
    WHERE import_id = ${importId} AND entry.revision + 1 <> item.revision
    UNION ALL (
      SELECT sort_key FROM entry WHERE updated_at > ${previewedAt}
      INTERSECT SELECT sort_key FROM import_item WHERE import_id = ${importId}
    )
    LIMIT 1
  `.execute(transaction);
  return rows.length > 0;
}

/** Deletes this import's upload, and the items of the previous import, which can no longer be undone. */
async function deleteObsoleteData(transaction: Database, importId: number): Promise<void> {
  const appliedIds = transaction.selectFrom("lexiconImport").select("id").where("status", "=", "applied");
  await transaction.deleteFrom("importItem").where("importId", "in", appliedIds).execute();
  await transaction.deleteFrom("importChunk").where("importId", "=", importId).execute();
}
