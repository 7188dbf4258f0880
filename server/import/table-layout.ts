import maxBy from "lodash/maxBy";
import { normalizeText } from "@/core/text/normalize-text";
import { findFieldByHeader, LEXICON_FIELDS, type LexiconField, REQUIRED_FIELDS } from "./lexicon-fields";
import { LexiconFileError } from "./lexicon-file-error";
import { HEADER_SEARCH_ROW_COUNT, type Table, type TableRow } from "./table";

/** The header of each field's column. Null ignores the field; an omitted field is found by its aliases. */
export type ColumnMapping = Partial<Record<LexiconField, string | null>>;

interface TableLayout {
  tableName: string;
  header: TableRow;
  columnIndexes: Map<LexiconField, number>;
}

interface LocatedHeader {
  table: Table;
  header: TableRow;
  missingHeaders: string[];
}

export function locateHeaders(tables: Table[], mapping: ColumnMapping): LocatedHeader[] {
  return tables.flatMap((table) => {
    const header = findHeaderRow(table, mapping);
    return header === undefined ? [] : [{ table, header, missingHeaders: listMissingHeaders(header, mapping) }];
  });
}

/** Returns the first row that names the required columns or, failing that, the first of the fullest rows. */
function findHeaderRow(table: Table, mapping: ColumnMapping): TableRow | undefined {
  const rows = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return (
    rows.find((row) => listMissingHeaders(row, mapping).length === 0) ??
    maxBy(rows, (row) => row.cells.filter((cell) => cell.trim() !== "").length)
  );
}

/** Returns the names of the required and the explicitly mapped columns that `header` lacks. */
function listMissingHeaders(header: TableRow, mapping: ColumnMapping): string[] {
  return LEXICON_FIELDS.filter((field) => REQUIRED_FIELDS.includes(field) || typeof mapping[field] === "string")
    .filter((field) => listColumnIndexes(header, field, mapping).length === 0)
    .map((field) => mapping[field] ?? field);
}

/** Returns the index of every cell of `header` that names `field`. */
export function listColumnIndexes(header: TableRow, field: LexiconField, mapping: ColumnMapping): number[] {
  return header.cells.flatMap((cell, index) => (resolveField(cell, mapping) === field ? [index] : []));
}

function resolveField(headerCell: string, mapping: ColumnMapping): LexiconField | undefined {
  const mappedField = LEXICON_FIELDS.find((field) => {
    const mappedHeader = mapping[field];
    return typeof mappedHeader === "string" && normalizeText(mappedHeader) === normalizeText(headerCell);
  });
  const aliasedField = findFieldByHeader(headerCell);
  return mappedField ?? (aliasedField !== undefined && aliasedField in mapping ? undefined : aliasedField);
}

export function createLayout(tableName: string, header: TableRow, mapping: ColumnMapping): TableLayout {
  const columnIndexes = LEXICON_FIELDS.flatMap((field) => {
    const indexes = listColumnIndexes(header, field, mapping);
    if (indexes.length > 1) {
      const value = indexes.map((index) => header.cells[index]).join(", ");
      throw new LexiconFileError("duplicate_column", tableName, { line: header.line, value });
    }
    return indexes.map((index) => [field, index] as const);
  });
  return { tableName, header, columnIndexes: new Map(columnIndexes) };
}

/** A data row with the layout of its table. */
export interface SourceRow extends TableRow {
  layout: TableLayout;
}

/** Returns the cell of `field`, or an empty string when the table has no such column. */
export function getCell(row: SourceRow, field: LexiconField): string {
  const index = row.layout.columnIndexes.get(field);
  return index === undefined ? "" : (row.cells[index] ?? "");
}
