import { sql } from "kysely";
import mapValues from "lodash/mapValues";
import type { Database } from "@/server/database/database";
import { loadAllEntries } from "@/server/dictionary/entry-snapshot";
import { listUnusedClipRows, mergeRows } from "@/server/import/merge-rows";
import type { ProgressReporter } from "@/server/jobs/job-state";
import type { ImportSummary } from "./import-types";
import { parseUpload } from "./parse-upload";
import { planImport } from "./plan-import";
import { savePreview } from "./preview-store";

/** Computes and stores what an uploaded file would do to the dictionary. It changes no entry. */
export async function previewImport(database: Database, importId: number, onProgress: ProgressReporter): Promise<void> {
  onProgress({ step: "read" });
  const importQuery = database.selectFrom("lexiconImport").where("id", "=", importId);
  const upload = await importQuery.selectAll().executeTakeFirstOrThrow();
  const parsed = await parseUpload(database, upload, onProgress);

  onProgress({ step: "compare" });
  // The database's clock, because `applyImport` compares this time with those of the entries.
  const { previewedAt } = await importQuery.select(sql<Date>`now()`.as("previewedAt")).executeTakeFirstOrThrow();
  const existingEntries = new Map((await loadAllEntries(database)).map((existing) => [existing.entry.id, existing]));
  const result = mergeRows(parsed, existingEntries);
  const plan = planImport(result, existingEntries);

  onProgress({ step: "save" });
  const summary: ImportSummary = {
    counts: mapValues(plan, (items) => items.length),
    unusedClipCount: listUnusedClipRows(result).length,
    ignoredAudioCount: parsed.rows.filter((row) => row.audioPath !== null && row.audioId === null).length,
    skippedTableNames: parsed.skippedTableNames,
  };
  await database
    .transaction()
    .execute((transaction) => savePreview(transaction, upload, plan, { summary, previewedAt }));
}
