import sortBy from "lodash/sortBy";
import type { FieldErrorCode } from "@/core/lexicon/entry-fields";
import type { LexiconField } from "./lexicon-fields";
import { getCell, type SourceRow } from "./table-layout";

const FIELD_CAUSES: Record<FieldErrorCode, string> = {
  required: "a value is required",
  too_long: "the value exceeds the length limit",
  no_letters: "the value has no letter or digit",
  garbled_text: "the value has characters from a wrong text encoding",
  list_separator: "the value contains the list separator |",
};

const CAUSES = {
  ...FIELD_CAUSES,
  extra_cells: "the row has more cells than the header; quote a cell that contains the delimiter",
  formula_error: "the value is a spreadsheet formula error",
  invalid_id: "an id has 1 to 64 ASCII letters, digits, hyphens or underscores",
  invalid_revision: "a revision is a positive integer",
  unknown_type: "unknown word type",
  unknown_gender: "unknown gender",
  invalid_flag: "expected yes, no or an empty cell",
  missing_audio: "the audio file does not exist",
  invalid_audio: "the audio file cannot be decoded",
  audio_too_large: "the audio file exceeds the size limit",
  inconsistent_entry: "an earlier row with this id has another value",
  invalid_sibling: "another row with this id is invalid",
  stale_revision: "the entry has changed since this revision",
  id_taken: "the id belongs to an entry with another headword",
  ambiguous_entry: "several entries match the row; give it a type, a gender or an id",
};

export type RowErrorCode = keyof typeof CAUSES;

export interface RowError {
  row: SourceRow;
  code: RowErrorCode;
  /** The header as the file spells it, or the 1-based column number when there is none. */
  column: string;
  value: string;
}

export function createRowError(row: SourceRow, field: LexiconField, code: RowErrorCode): RowError {
  const header = getCell({ ...row.layout.header, layout: row.layout }, field).trim();
  return { row, code, column: header === "" ? field : header, value: getCell(row, field) };
}

export function sortRowErrors(errors: RowError[]): RowError[] {
  return sortBy(errors, ["row.layout.tableName", "row.line"]);
}

export function formatRowError({ row, code, column, value }: RowError): string {
  return `${formatRowLocation(row)}: column=${JSON.stringify(column)}, value=${JSON.stringify(value)}: ${CAUSES[code]}`;
}

export function formatRowLocation(row: SourceRow): string {
  return `${row.layout.tableName}:${row.line}`;
}
