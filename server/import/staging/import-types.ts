import type { RowErrorCode } from "@/server/import/row-error";
import type { TextEncoding } from "@/server/import/table";
import type { ColumnMapping } from "@/server/import/table-layout";

export type ImportStatus = "uploaded" | "previewed" | "applied" | "undone";

export const OUTCOMES = ["new", "changed", "unchanged", "invalid"] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type ItemOutcome = Exclude<Outcome, "invalid">;

export interface ImportSettings {
  encoding: TextEncoding;
  mapping: ColumnMapping;
  /** When false, the columns are named by number and every row is data. */
  hasHeader: boolean;
}

/** The top of a table, for mapping its columns. */
export interface TableSample {
  headers: string[];
  rows: string[][];
  mapping: ColumnMapping;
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
