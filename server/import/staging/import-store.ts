import { type Selectable, sql } from "kysely";
import type { Database } from "@/server/database/database";
import type { DictionaryTables } from "@/server/database/dictionary-tables";
import { deleteUnusedClips } from "@/server/dictionary/clip-store";
import type { ImportSettings, ImportStatus } from "./import-types";
import { storeUpload } from "./upload-store";

export type LexiconImport = Selectable<DictionaryTables["lexiconImport"]>;

const PENDING_STATUSES: ImportStatus[] = ["uploaded", "previewed"];
const DEFAULT_SETTINGS: ImportSettings = { encoding: "utf-8", mapping: {}, hasHeader: true };
const RECENT_IMPORT_COUNT = 20;

export function getImportJobKey(importId: number): string {
  return `import-${importId}`;
}

/** Stores an uploaded file and returns the id of its import. An upload that breaks off stores nothing. */
export async function createImport(
  database: Database,
  fileName: string,
  source: AsyncIterable<Buffer> | Iterable<Buffer>,
  editorName: string,
): Promise<number> {
  await discardAbandonedImports(database);
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto("lexiconImport")
      .values({ fileName, settings: JSON.stringify(DEFAULT_SETTINGS), updatedBy: editorName })
      .returning("id")
      .executeTakeFirstOrThrow();
    await storeUpload(transaction, id, source);
    return id;
  });
}

export async function findImport(database: Database, importId: number): Promise<LexiconImport | null> {
  return (await database.selectFrom("lexiconImport").selectAll().where("id", "=", importId).executeTakeFirst()) ?? null;
}

export function listRecentImports(database: Database): Promise<LexiconImport[]> {
  return database
    .selectFrom("lexiconImport")
    .selectAll()
    .orderBy("updatedAt", "desc")
    .limit(RECENT_IMPORT_COUNT)
    .execute();
}

/** Invalidates the preview. Returns false when the import is no longer pending. */
export async function updateImportSettings(
  database: Database,
  importId: number,
  settings: ImportSettings,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("lexiconImport")
    .set({ settings: JSON.stringify(settings), status: "uploaded", sample: null, summary: null, previewedAt: null })
    .where("id", "=", importId)
    .where("status", "in", PENDING_STATUSES)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

/** Returns false when the import is no longer pending. */
export async function discardImport(database: Database, importId: number): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom("lexiconImport")
    .where("id", "=", importId)
    .where("status", "in", PENDING_STATUSES)
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

/** Frees the uploads and clips of imports that nobody confirmed within a week. */
async function discardAbandonedImports(database: Database): Promise<void> {
  await database
    .deleteFrom("lexiconImport")
    .where("status", "in", PENDING_STATUSES)
    .where("updatedAt", "<", sql<Date>`now() - interval '7 days'`)
    .execute();
  await deleteUnusedClips(database);
}
