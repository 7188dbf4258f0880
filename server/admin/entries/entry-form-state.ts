import castArray from "lodash/castArray";
import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";
import { z } from "zod";
import { type EntryFields, entryFieldsSchema, type FieldErrorCode } from "@/core/lexicon/entry-fields";
import { PageNotFoundError } from "@/server/admin/admin-error";
import type { Database } from "@/server/database/database";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import { listEntryRevisions } from "@/server/dictionary/entry-history";

export interface EntryFormState {
  /** Not validated: what the editor typed, or what the form starts with. */
  values: EntryFields;
  /** The revision that `values` are based on. Absent for a new entry. */
  revision?: number;
  /** By field name, or by a path such as `examples.0.turkish`. */
  errors?: Partial<Record<string, FieldErrorCode>>;
  /** Another editor's change, made since the form was opened. */
  conflict?: { before: StoredEntry; after: StoredEntry };
}

export const EMPTY_ENTRY_FIELDS: EntryFields = {
  headword: "",
  type: "noun",
  gender: "none",
  variants: [],
  tags: [],
  senses: [],
  examples: [],
  sources: [],
  excludeFromGames: false,
};

export const revisionFieldSchema = z.object({ revision: z.coerce.number().pipe(z.int32()) });

const linesSchema = z
  .string()
  .transform((text) => text.split(/\r?\n/).filter(hasText))
  .default([]);
const repeatedFieldSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((value) => castArray(value))
  .default([]);

/** Decodes the body of a form with `<EntryFormFields>`. `entryFieldsSchema` then validates the result. */
export const entryFormSchema = z
  .object({
    headword: z.string(),
    type: entryFieldsSchema.shape.type,
    gender: entryFieldsSchema.shape.gender,
    senses: linesSchema,
    variants: linesSchema,
    tags: linesSchema,
    sources: linesSchema,
    exampleZazaki: repeatedFieldSchema,
    exampleTurkish: repeatedFieldSchema,
    exampleSource: repeatedFieldSchema,
    excludeFromGames: z.stringbool().default(false),
  })
  .transform(({ exampleZazaki, exampleTurkish, exampleSource, ...fields }): EntryFields => {
    const examples = exampleZazaki.map((zazaki, index) => ({
      zazaki,
      turkish: exampleTurkish[index] ?? "",
      source: exampleSource[index]?.trim() || null,
    }));
    return { ...fields, examples: examples.filter(({ zazaki, turkish }) => hasText(zazaki + turkish)) };
  });

export function getEntryErrors(error: z.ZodError): EntryFormState["errors"] {
  const errors: EntryFormState["errors"] = {};
  for (const { path, message } of error.issues) {
    errors[path[0] === "examples" ? path.join(".") : String(path[0])] ??= message as FieldErrorCode;
  }
  return errors;
}

/** Applies the editor's changes since `staleVersion` to the current entry, so that saving again loses neither edit. */
export async function createConflictState(
  database: Database,
  staleVersion: Pick<StoredEntry, "id" | "revision">,
  fields: EntryFields,
): Promise<EntryFormState> {
  const versions = (await listEntryRevisions(database, staleVersion.id)).map((revision) => revision.after);
  const before = versions.find(({ revision }) => revision === staleVersion.revision);
  const [after] = versions;
  if (before === undefined || after === undefined) {
    throw new PageNotFoundError();
  }
  const changedFields = pickBy(fields, (value, name) => !isEqual(value, before[name as keyof EntryFields]));
  return { values: { ...after, ...changedFields }, revision: after.revision, conflict: { before, after } };
}

function hasText(text: string): boolean {
  return text.trim() !== "";
}
