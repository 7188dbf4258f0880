import path from "node:path";
import sumBy from "lodash/sumBy";
import toString from "lodash/toString";
import readWorkbook from "read-excel-file/node";
import { LexiconFileError } from "./lexicon-file-error";
import { parseDelimitedText } from "./parse-delimited-text";
import { checkRowCount, hasText, MAX_TABLE_BYTES, type Table, type TextEncoding } from "./table";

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

  const tables =
    extension === ".xlsx"
      ? await readSheets(fileName, bytes)
      : [{ name: fileName, rows: parseDelimitedText(fileName, decodeText(fileName, bytes, encoding)) }];
  checkRowCount(
    fileName,
    sumBy(tables, (table) => table.rows.length),
  );
  return tables.filter((table) => table.rows.length > 0);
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
    rows: data
      .map((values, index) => ({ line: index + 1, cells: values.map(formatCell) }))
      .filter((row) => hasText(row.cells)),
  }));
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, "YYYY-MM-DD".length) : toString(value);
}
