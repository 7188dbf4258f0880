import path from "node:path";
import readWorkbook from "read-excel-file/node";
import { cleanText } from "@/core/lexicon/entry-fields";
import { LexiconFileError } from "./lexicon-file-error";
import { parseDelimitedText } from "./parse-delimited-text";
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS, type Table, type TableRow, type TextEncoding } from "./table";

export const TABLE_EXTENSIONS = [".csv", ".tsv", ".txt", ".xlsx"];

export function getExtension(fileName: string): string {
  return path.extname(fileName).toLowerCase();
}

/** Returns the table of a text file, or each non-empty sheet of a workbook. `encoding` applies to text files. */
export async function readTables(fileName: string, bytes: Buffer, encoding: TextEncoding): Promise<Table[]> {
  const extension = getExtension(fileName);
  if (!TABLE_EXTENSIONS.includes(extension)) {
    throw new LexiconFileError("unsupported_format", fileName, { value: extension });
  }
  if (bytes.length > MAX_TABLE_BYTES) {
    throw new LexiconFileError("file_too_large", fileName, { value: `${bytes.length} bytes` });
  }

  const rawTables =
    extension === ".xlsx"
      ? await readSheets(fileName, bytes)
      : [{ name: fileName, rows: parseDelimitedText(fileName, decodeText(fileName, bytes, encoding)) }];
  const tables = rawTables.map(({ name, rows }) => ({ name, rows: rows.filter(hasText) }));
  const rowCount = tables.flatMap((table) => table.rows).length;
  if (rowCount > MAX_TABLE_ROWS) {
    throw new LexiconFileError("too_many_rows", fileName, { value: `${rowCount} rows` });
  }
  return tables.filter((table) => table.rows.length > 0);
}

function hasText(row: TableRow): boolean {
  return row.cells.some((cell) => cleanText(cell) !== "");
}

function decodeText(fileName: string, bytes: Buffer, encoding: TextEncoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new LexiconFileError("invalid_encoding", fileName, { value: encoding });
  }
}

async function readSheets(fileName: string, bytes: Buffer): Promise<Table[]> {
  const sheets = await readWorkbook(bytes).catch(() => {
    throw new LexiconFileError("invalid_workbook", fileName);
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length === 1 ? fileName : `${fileName} [${sheet}]`,
    rows: data.map((values, index) => ({ line: index + 1, cells: values.map(formatCell) })),
  }));
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, "YYYY-MM-DD".length) : String(value ?? "");
}
