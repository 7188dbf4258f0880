import type { Database } from "@/server/database/database";
import { loadAllEntries } from "@/server/dictionary/entry-snapshot";
import { groupByKey } from "@/server/import/group-by-key";
import type { RowErrorCode } from "@/server/import/row-error";
import { MAX_TABLE_ROWS } from "@/server/import/table";
import { listInvalidRows } from "@/server/import/staging/preview-store";
import { type ExportLabels, formatLexiconTable } from "./format-lexicon-table";
import { writeWorkbook } from "./write-workbook";

export interface InvalidRowLabels {
  lineHeader: string;
  causeHeader: string;
  causes: Record<RowErrorCode, string>;
}

export async function exportLexicon(database: Database, labels: ExportLabels): Promise<Buffer> {
  const entries = (await loadAllEntries(database)).filter(({ isDeleted }) => !isDeleted);
  return writeWorkbook([formatLexiconTable(entries, labels)]);
}

/** Returns the invalid rows as they were uploaded, after two columns that an import ignores: line and cause. */
export async function exportInvalidRows(
  database: Database,
  importId: number,
  labels: InvalidRowLabels,
): Promise<Buffer> {
  const invalidRows = await listInvalidRows(database, importId, { offset: 0, limit: MAX_TABLE_ROWS });
  const tables = Array.from(groupByKey(invalidRows, (row) => row.tableName).values(), (rows) => [
    [labels.lineHeader, labels.causeHeader, ...rows[0].headers],
    ...rows.map((row) => [String(row.line), `${row.column}: ${labels.causes[row.code]}`, ...row.cells]),
  ]);
  return writeWorkbook(tables);
}
