import max from "lodash/max";
import maxBy from "lodash/maxBy";
import times from "lodash/times";
import truncate from "lodash/truncate";
import uniq from "lodash/uniq";
import { cleanText } from "@/core/lexicon/entry-fields";
import { LEXICON_FIELDS } from "@/server/import/lexicon-fields";
import type { Table } from "@/server/import/table";
import { type ColumnMapping, listColumnIndexes, locateHeaders } from "@/server/import/table-layout";
import type { TableSample } from "./import-types";

const SAMPLE_ROW_COUNT = 1000;
const SAMPLE_VALUE_COUNT = 3;
const SAMPLE_VALUE_LENGTH = 28;

/** Returns the top of the first table that has the required columns, or else of the largest table. */
export function createTableSample(tables: Table[], mapping: ColumnMapping): TableSample | null {
  const candidates = locateHeaders(tables, mapping);
  const candidate =
    candidates.find(({ missingHeaders }) => missingHeaders.length === 0) ?? maxBy(candidates, "table.rows.length");
  if (candidate === undefined) {
    return null;
  }
  const { table, header } = candidate;
  const rows = table.rows.filter((row) => row.line > header.line).slice(0, SAMPLE_ROW_COUNT);
  const columns = header.cells.map((headerCell, index) => ({
    header: cleanText(headerCell),
    values: sampleValues(rows.map((row) => row.cells[index] ?? "")),
    field: LEXICON_FIELDS.find((field) => listColumnIndexes(header, field, mapping)[0] === index) ?? null,
  }));
  return { columns };
}

function sampleValues(cells: string[]): string[] {
  const values = uniq(cells.map(cleanText)).filter((value) => value !== "");
  return values.slice(0, SAMPLE_VALUE_COUNT).map((value) => truncate(value, { length: SAMPLE_VALUE_LENGTH }));
}

/** Gives a table without a header one that numbers its columns from 1. */
export function addNumberedHeader({ name, rows }: Table): Table {
  const columnCount = max(rows.map((row) => row.cells.length)) ?? 0;
  return { name, rows: [{ line: 0, cells: times(columnCount, (index) => String(index + 1)) }, ...rows] };
}
