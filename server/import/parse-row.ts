import type { z } from "zod";
import type { Example, Gender } from "@/core/lexicon/entry";
import {
  cleanText,
  type EntryFields,
  entryFieldsSchema,
  type FieldErrorCode,
  LIST_SEPARATOR,
} from "@/core/lexicon/entry-fields";
import { createAliasLookup } from "./alias-lookup";
import type { GenderLabel, GenderLookup } from "./gender-codes";
import { LEXICON_FIELDS, type LexiconField } from "./lexicon-fields";
import { createRowError, type RowError } from "./row-error";
import { getCell, type SourceRow } from "./table-layout";
import { findWordType } from "./word-type-aliases";

/** A valid row. */
export interface LexiconRow extends SourceRow {
  id: string | null;
  revision: number | null;
  fields: EntryFields;
  /** The `audio` cell with forward slashes. */
  audioPath: string | null;
  /** Null until `attachClips` has converted the file at `audioPath`. */
  audioId: string | null;
}

const PLURAL_TAG = "çoğul";
const GENDERS_BY_LABEL: Record<GenderLabel, Gender> = { masculine: "m", feminine: "f", plural: "none", none: "none" };
const OPTIONAL_ID = /^[\w-]{0,64}$/;
const OPTIONAL_REVISION = /^([1-9]\d{0,8}([.,]0{1,2})?)?$/;
// A spreadsheet evaluates an affix such as "-êr" as a formula and saves the error, in English or Turkish.
const FORMULA_ERROR = /^#(NAME\?|AD\?|REF!|BAŞV!|VALUE!|DEĞER!|N\/A|YOK|ERROR!)$/;

const FIELDS_BY_SCHEMA_PATH: Record<string, LexiconField> = {
  variants: "variants",
  tags: "tags",
  senses: "turkish",
  sources: "source",
  "examples.zazaki": "example_zazaki",
  "examples.turkish": "example_turkish",
  "examples.source": "example_source",
};

const findFlag = createAliasLookup({
  yes: ["y", "true", "1", "x", "evet", "e", "doğru"],
  no: ["", "n", "false", "0", "hayır", "h", "yanlış"],
});

/** Returns the parsed `row`, or its first error. */
export function parseRow(row: SourceRow, findGender: GenderLookup): LexiconRow | RowError {
  const cellError = findCellError(row);
  if (cellError !== undefined) {
    return cellError;
  }
  const type = findWordType(getCell(row, "type"));
  if (type === undefined) {
    return createRowError(row, "type", "unknown_type");
  }
  const genderLabel = findGender(getCell(row, "gender"));
  if (genderLabel === undefined) {
    return createRowError(row, "gender", "unknown_gender");
  }
  const exclusionFlag = findFlag(getCell(row, "exclude_from_games"));
  if (exclusionFlag === undefined) {
    return createRowError(row, "exclude_from_games", "invalid_flag");
  }

  const result = entryFieldsSchema.safeParse({
    headword: getCell(row, "headword"),
    type,
    gender: GENDERS_BY_LABEL[genderLabel],
    variants: getList(row, "variants"),
    tags: [...getList(row, "tags"), ...(genderLabel === "plural" ? [PLURAL_TAG] : [])],
    senses: getList(row, "turkish"),
    examples: getExamples(row),
    sources: getList(row, "source"),
    excludeFromGames: exclusionFlag === "yes",
  });
  if (!result.success) {
    return createSchemaError(row, result.error);
  }
  const revision = getText(row, "revision");
  return {
    line: row.line,
    cells: row.cells,
    layout: row.layout,
    id: getText(row, "id"),
    revision: revision === null ? null : parseInt(revision),
    fields: result.data,
    audioPath: getCell(row, "audio").trim().replaceAll("\\", "/") || null,
    audioId: null,
  };
}

function findCellError(row: SourceRow): RowError | undefined {
  const columnCount = row.layout.header.cells.length;
  const extraIndex = row.cells.findIndex((cell, index) => index >= columnCount && cell.trim() !== "");
  if (extraIndex !== -1) {
    return { row, code: "extra_cells", column: String(extraIndex + 1), value: row.cells[extraIndex] ?? "" };
  }
  const formulaField = LEXICON_FIELDS.find((field) => FORMULA_ERROR.test(getCell(row, field)));
  if (formulaField !== undefined) {
    return createRowError(row, formulaField, "formula_error");
  }
  if (!OPTIONAL_ID.test(getText(row, "id") ?? "")) {
    return createRowError(row, "id", "invalid_id");
  }
  if (!OPTIONAL_REVISION.test(getText(row, "revision") ?? "")) {
    return createRowError(row, "revision", "invalid_revision");
  }
  return undefined;
}

/** Returns the cleaned cell of `field`, or null when it is empty. */
export function getText(row: SourceRow, field: LexiconField): string | null {
  return cleanText(getCell(row, field)) || null;
}

/** False for blank text, and for the dash that people type for "none". */
function hasValue(text: string): boolean {
  return /[^\s\p{Cf}\p{Pd}]/u.test(text);
}

function getList(row: SourceRow, field: LexiconField): string[] {
  return getCell(row, field).split(LIST_SEPARATOR).filter(hasValue);
}

function getExamples(row: SourceRow): Example[] {
  const zazaki = getCell(row, "example_zazaki");
  const turkish = getCell(row, "example_turkish");
  const source = getCell(row, "example_source");
  return hasValue(zazaki) || hasValue(turkish) ? [{ zazaki, turkish, source: hasValue(source) ? source : null }] : [];
}

function createSchemaError(row: SourceRow, { issues: [issue] }: z.ZodError): RowError {
  const schemaPath = issue?.path.filter((key) => typeof key === "string").join(".") ?? "";
  return createRowError(row, FIELDS_BY_SCHEMA_PATH[schemaPath] ?? "headword", issue?.message as FieldErrorCode);
}
