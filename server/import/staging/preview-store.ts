import { sql } from "kysely";
import chunk from "lodash/chunk";
import type { LexiconEntry } from "@/core/lexicon/entry";
import type { Database } from "@/server/database/database";
import { createEntryState, selectJsonRows, toLexiconEntry } from "@/server/dictionary/entry-state";
import type { LexiconImport } from "./import-store";
import type { ImportPlan, PlannedEntry } from "./plan-import";
import { type ImportSummary, type InvalidRow, ITEM_OUTCOMES, type ItemOutcome } from "./import-types";

const INSERT_BATCH_SIZE = 2000;

export interface PreviewItem {
  line: number;
  /** Null unless the import changes an existing entry. */
  before: LexiconEntry | null;
  after: LexiconEntry;
}

interface Range {
  offset: number;
  limit: number;
}

/** Replaces the import's preview. `previewedAt` is when `plan` read the dictionary. */
export async function savePreview(
  transaction: Database,
  { id: importId, settings }: LexiconImport,
  plan: ImportPlan,
  { summary, previewedAt }: { summary: ImportSummary; previewedAt: Date },
): Promise<void> {
  await transaction
    .updateTable("lexiconImport")
    .set({ status: "previewed", settings: JSON.stringify(settings), summary: JSON.stringify(summary), previewedAt })
    .where("id", "=", importId)
    .where("status", "=", "uploaded")
    .returning("id")
    .executeTakeFirstOrThrow();
  await transaction.deleteFrom("importItem").where("importId", "=", importId).execute();
  await transaction.deleteFrom("importError").where("importId", "=", importId).execute();

  for (const outcome of ITEM_OUTCOMES) {
    await insertItems(transaction, importId, outcome, plan[outcome]);
  }
  for (const batch of chunk([...plan.invalid.entries()], INSERT_BATCH_SIZE)) {
    const rows = batch.map(([position, row]) => ({ importId, position, invalidRow: JSON.stringify(row) }));
    await transaction.insertInto("importError").values(rows).execute();
  }
}

async function insertItems(
  transaction: Database,
  importId: number,
  outcome: ItemOutcome,
  items: PlannedEntry[],
): Promise<void> {
  for (const batch of chunk([...items.entries()], INSERT_BATCH_SIZE)) {
    const rows = batch.map(([position, { entry, revision, line }]) => ({
      importId,
      outcome,
      position,
      line,
      ...createEntryState(entry, revision),
    }));
    await sql`INSERT INTO import_item SELECT * FROM ${selectJsonRows("import_item", rows)}`.execute(transaction);
  }
}

export async function listPreviewItems(
  database: Database,
  importId: number,
  outcome: ItemOutcome,
  { offset, limit }: Range,
): Promise<PreviewItem[]> {
  const rows = await database
    .selectFrom("importItem as item")
    .leftJoin("entryRevision as base", (join) =>
      join
        .onRef("base.id", "=", "item.id")
        .on("base.revision", "=", sql`item.revision - 1`)
        .on("item.outcome", "=", "changed"),
    )
    .select([
      "item.id",
      "item.line",
      "item.fields",
      "item.audioId",
      "base.fields as baseFields",
      "base.audioId as baseAudioId",
    ])
    .where("item.importId", "=", importId)
    .where("item.outcome", "=", outcome)
    .where((builder) => builder.between("item.position", offset, offset + limit - 1))
    .orderBy("item.position")
    .execute();
  return rows.map(({ line, baseFields, baseAudioId, ...item }) => ({
    line,
    before: baseFields && toLexiconEntry({ id: item.id, fields: baseFields, audioId: baseAudioId }),
    after: toLexiconEntry(item),
  }));
}

export async function listInvalidRows(
  database: Database,
  importId: number,
  { offset, limit }: Range,
): Promise<InvalidRow[]> {
  const rows = await database
    .selectFrom("importError")
    .select("invalidRow")
    .where("importId", "=", importId)
    .where("position", ">=", offset)
    .orderBy("position")
    .limit(limit)
    .execute();
  return rows.map((row) => row.invalidRow);
}
