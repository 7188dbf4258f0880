import clamp from "lodash/clamp";
import writeXlsxFile, { type Cell } from "write-excel-file/universal";

/** With this number format, a spreadsheet keeps a cell such as "=x" or "-êr" as text, also after it is edited. */
const TEXT_FORMAT = "@";
const WIDTH_SAMPLE_ROW_COUNT = 200;
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 48;

/** Returns an XLSX file with a sheet for each table. The first row of a table is its header. */
export async function writeWorkbook(tables: string[][][]): Promise<Buffer> {
  const sheets = tables.map((rows) => ({
    data: rows.map((cells, rowIndex) => cells.map((value) => createCell(value, rowIndex === 0))),
    columns: rows[0]?.map((_, columnIndex) => ({ width: measureColumn(rows, columnIndex) })),
    stickyRowsCount: 1,
  }));
  return Buffer.from(await writeXlsxFile(sheets).toArrayBuffer());
}

function createCell(value: string, isHeader: boolean): Cell {
  return value === "" ? null : { value, type: String, format: TEXT_FORMAT, fontWeight: isHeader ? "bold" : undefined };
}

function measureColumn(rows: string[][], columnIndex: number): number {
  const lengths = rows.slice(0, WIDTH_SAMPLE_ROW_COUNT).map((cells) => cells[columnIndex]?.length ?? 0);
  return clamp(Math.max(...lengths) + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}
