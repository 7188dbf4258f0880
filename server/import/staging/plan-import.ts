import isEqual from "lodash/isEqual";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { cleanText } from "@/core/lexicon/entry-fields";
import type { ExistingEntry } from "@/server/import/merge-identified-rows";
import type { MergeResult } from "@/server/import/merge-rows";
import { type RowError, sortRowErrors } from "@/server/import/row-error";
import type { InvalidRow, ItemOutcome } from "./import-types";

export interface PlannedEntry {
  entry: LexiconEntry;
  /** The revision that the import would write. */
  revision: number;
  /** The line of the entry's first row. */
  line: number;
}

export type ImportPlan = Record<ItemOutcome, PlannedEntry[]> & { invalid: InvalidRow[] };

/** Sorts the result of merging into `existingEntries` by what it would do to the dictionary. */
export function planImport(
  { mergedEntries, errors }: MergeResult,
  existingEntries: Map<string, ExistingEntry>,
): ImportPlan {
  const plan: ImportPlan = { new: [], changed: [], unchanged: [], invalid: sortRowErrors(errors).map(toInvalidRow) };
  for (const { entry, rows } of mergedEntries.values()) {
    const existing = existingEntries.get(entry.id);
    plan[getOutcome(entry, existing)].push({ entry, revision: (existing?.revision ?? 0) + 1, line: rows[0].line });
  }
  return plan;
}

function getOutcome(entry: LexiconEntry, existing: ExistingEntry | undefined): ItemOutcome {
  if (existing === undefined || existing.isDeleted) {
    return "new";
  }
  return isEqual(entry, existing.entry) ? "unchanged" : "changed";
}

/** Cleans the cells, because neither PostgreSQL nor XLSX stores every control character. */
function toInvalidRow({ row, code, column, value }: RowError): InvalidRow {
  return {
    tableName: cleanText(row.layout.tableName),
    line: row.line,
    code,
    column: cleanText(column),
    value: cleanText(value),
    headers: row.layout.header.cells.map(cleanText),
    cells: row.cells.map(cleanText),
  };
}
