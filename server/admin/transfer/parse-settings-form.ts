import castArray from "lodash/castArray";
import { z } from "zod";
import { LEXICON_FIELDS, type LexiconField } from "@/server/import/lexicon-fields";
import type { LexiconImport } from "@/server/import/staging/import-store";
import type { ImportSettings, SampleColumn } from "@/server/import/staging/import-types";
import { TEXT_ENCODINGS } from "@/server/import/table";

const settingsFormSchema = z.object({
  /** The field of each column, in order; an empty value ignores the column. */
  fields: z.preprocess(castArray, z.array(z.enum(LEXICON_FIELDS).nullable().catch(null))).default([]),
  noHeader: z.stringbool().default(false),
  encoding: z.enum(TEXT_ENCODINGS).default("utf-8"),
});

interface SettingsForm {
  settings: ImportSettings;
  /** The sample's columns with the submitted fields. */
  columns: SampleColumn[];
  repeatedField: LexiconField | undefined;
}

export function parseSettingsForm(body: unknown, { sample, settings: previous }: LexiconImport): SettingsForm {
  const { fields, noHeader, encoding } = settingsFormSchema.parse(body);
  const columns = (sample?.columns ?? []).map((column, index) => ({ ...column, field: fields[index] ?? null }));
  const headers = columns.map(({ header }, index) => (noHeader ? String(index + 1) : header));
  const mapping = Object.fromEntries(LEXICON_FIELDS.map((field) => [field, headers[fields.indexOf(field)] ?? null]));
  // Otherwise the form did not show the headers that the file will now have, and they are matched by their aliases.
  const areHeadersKnown = sample !== null && (noHeader || (previous.hasHeader && encoding === previous.encoding));
  return {
    settings: { encoding, hasHeader: !noHeader, mapping: areHeadersKnown ? mapping : {} },
    columns,
    repeatedField: LEXICON_FIELDS.find((field) => fields.indexOf(field) !== fields.lastIndexOf(field)),
  };
}
