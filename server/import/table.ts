import { LexiconFileError } from "./lexicon-file-error";

export const MAX_TABLE_BYTES = 50_000_000;
export const MAX_TABLE_ROWS = 250_000;

/** The header must be among this many non-empty rows at the top of a table. */
export const HEADER_SEARCH_ROW_COUNT = 20;

export const TEXT_ENCODINGS = ["utf-8", "windows-1254", "utf-16le"] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export interface TableRow {
  /** The 1-based line of a text file, or the row number of a sheet. */
  line: number;
  cells: string[];
}

/** The non-empty rows of a text file or of one sheet. */
export interface Table {
  /** The file name, followed by the sheet name when a workbook has several sheets. */
  name: string;
  rows: TableRow[];
}

export function hasText(cells: string[]): boolean {
  return cells.some((cell) => /[^\s\p{C}]/u.test(cell));
}

export function checkRowCount(fileName: string, rowCount: number): void {
  if (rowCount > MAX_TABLE_ROWS) {
    throw new LexiconFileError("too_many_rows", fileName, { value: `more than ${MAX_TABLE_ROWS} rows` });
  }
}
