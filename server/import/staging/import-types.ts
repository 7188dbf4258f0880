import type { LexiconField } from "@/server/import/lexicon-fields";
import type { RowErrorCode } from "@/server/import/row-error";
import type { TextEncoding } from "@/server/import/table";
import type { ColumnMapping } from "@/server/import/table-layout";

export type ImportStatus = "uploaded" | "previewed" | "applied" | "undone";

export const ITEM_OUTCOMES = ["new", "changed", "unchanged"] as const;
export type ItemOutcome = (typeof ITEM_OUTCOMES)[number];

export const OUTCOMES = [...ITEM_OUTCOMES, "invalid"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface ImportSettings {
  encoding: TextEncoding;
  mapping: ColumnMapping;
  /** When false, the columns are named by number and every row is data. */
  hasHeader: boolean;
}

export interface SampleColumn {
  header: string;
  /** The column's first distinct values, shortened. */
  values: string[];
  field: LexiconField | null;
}

/** What an editor needs to see of a table to map its columns. */
export interface TableSample {
  columns: SampleColumn[];
}

export interface ImportSummary {
  /** `invalid` counts rows; the others count entries. */
  counts: Record<Outcome, number>;
  unusedClipCount: number;
  /** Rows that name an audio file although the upload is not a zip. */
  ignoredAudioCount: number;
  skippedTableNames: string[];
}

export interface InvalidRow {
  tableName: string;
  line: number;
  code: RowErrorCode;
  column: string;
  value: string;
  headers: string[];
  cells: string[];
}
