import uniqBy from "lodash/uniqBy";
import { z } from "zod";
import { type Example, GENDERS, WORD_TYPES } from "./entry";

/** Separates the items of a list within one cell of a lexicon file, so no item may contain it. */
export const LIST_SEPARATOR = "|";

const MAX_LENGTHS = { headword: 120, sense: 500, tag: 60, example: 1000, source: 300 };

/** The `message` of every issue that `entryFieldsSchema` reports for text. Callers translate it. */
export type FieldErrorCode = "required" | "too_long" | "no_letters" | "garbled_text" | "list_separator";

const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Cs}\p{Noncharacter_Code_Point}]|(?!\s)\p{Cc}/gu;
const LETTER_OR_DIGIT = /[\p{Ll}\p{Lu}\p{Lo}\p{Nd}]/u;
// The replacement character, the NUL of UTF-16 read as UTF-8, or UTF-8 read as a Windows code page ("Ãª" for "ê").
const DECODING_ARTIFACT = /\uFFFD|\0|[ÃÄÅ][\u00A1-\u00BFŸž‡]/;

/** Returns `text` in NFC on one line, without invisible characters or repeated spaces. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim().normalize("NFC");
}

export function getExampleKey(example: Example): string {
  return `${example.zazaki}\n${example.turkish}`;
}

export function collapseExamples(examples: Example[]): Example[] {
  return uniqBy(examples, getExampleKey);
}

function failWith(code: FieldErrorCode): { error: FieldErrorCode; abort: true } {
  return { error: code, abort: true };
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string(failWith("required"))
    .refine((text) => !DECODING_ARTIFACT.test(text), failWith("garbled_text"))
    .overwrite(cleanText)
    .min(1, failWith("required"))
    .max(maxLength, failWith("too_long"))
    .regex(LETTER_OR_DIGIT, failWith("no_letters"));
}

function createListSchema(maxItemLength: number): z.ZodArray<z.ZodString> {
  return z
    .array(createTextSchema(maxItemLength).refine((text) => !text.includes(LIST_SEPARATOR), failWith("list_separator")))
    .overwrite((items) => [...new Set(items)]);
}

/** The rules of the fields that editors write, for imported rows and for forms. */
export const entryFieldsSchema = z.object({
  headword: createTextSchema(MAX_LENGTHS.headword),
  type: z.enum(WORD_TYPES),
  gender: z.enum(GENDERS),
  variants: createListSchema(MAX_LENGTHS.headword),
  tags: createListSchema(MAX_LENGTHS.tag),
  senses: createListSchema(MAX_LENGTHS.sense).min(1, failWith("required")),
  examples: z
    .array(
      z.object({
        zazaki: createTextSchema(MAX_LENGTHS.example),
        turkish: createTextSchema(MAX_LENGTHS.example),
        source: createTextSchema(MAX_LENGTHS.source).nullable(),
      }),
    )
    .overwrite(collapseExamples),
  sources: createListSchema(MAX_LENGTHS.source),
  excludeFromGames: z.boolean(),
});

export type EntryFields = z.infer<typeof entryFieldsSchema>;
