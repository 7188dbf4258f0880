import isEqual from "lodash/isEqual";
import { createGenderLookup } from "./gender-codes";
import { LexiconFileError } from "./lexicon-file-error";
import { type LexiconRow, parseRow } from "./parse-row";
import type { RowError } from "./row-error";
import type { Table, TableRow } from "./table";
import { type ColumnMapping, createLayout, getCell, locateHeaders } from "./table-layout";

export interface ParsedRows {
  rows: LexiconRow[];
  errors: RowError[];
}

export interface ParsedTables extends ParsedRows {
  /** Sheets that lack the columns of a lexicon, such as a cover sheet. */
  skippedTableNames: string[];
}

/** Parses the tables of one file. Throws when none of them has the required columns and a data row. */
export function parseTables(fileName: string, tables: Table[], mapping: ColumnMapping): ParsedTables {
  const candidates = locateHeaders(tables, mapping);
  const lexicons = candidates.filter(({ missingHeaders }) => missingHeaders.length === 0);
  const skipped = candidates.filter(({ missingHeaders }) => missingHeaders.length > 0);
  if (lexicons.length === 0 && skipped[0] !== undefined) {
    const { table, header, missingHeaders } = skipped[0];
    throw new LexiconFileError("missing_column", table.name, { line: header.line, value: missingHeaders.join(", ") });
  }

  const results = lexicons.flatMap(({ table, header }) => parseTable(table, header, mapping));
  if (results.length === 0) {
    throw new LexiconFileError("no_rows", fileName);
  }
  return { ...partitionResults(results), skippedTableNames: skipped.map(({ table }) => table.name) };
}

export function partitionResults(results: (LexiconRow | RowError)[]): ParsedRows {
  return {
    rows: results.filter((result) => "fields" in result),
    errors: results.filter((result) => "code" in result),
  };
}

function parseTable(table: Table, header: TableRow, mapping: ColumnMapping): (LexiconRow | RowError)[] {
  const layout = createLayout(table.name, header, mapping);
  // Concatenated files repeat their header.
  const rows = table.rows
    .filter((row) => row.line > header.line && !isEqual(row.cells, header.cells))
    .map(({ line, cells }) => ({ line, cells, layout }));
  const genderCells = rows.map((row) => getCell(row, "gender"));
  const findGender = createGenderLookup(table.name, genderCells);
  return rows.map((row) => parseRow(row, findGender));
}
