import { z } from "zod";

/** The `message` of every validation issue. The app and the back office translate it. */
export const FIELD_ISSUE_CODES = ["required", "too_long", "invalid_character", "invalid"] as const;
export type FieldIssueCode = (typeof FIELD_ISSUE_CODES)[number];

// Control characters other than tab and line breaks, and unpaired surrogates. PostgreSQL rejects NUL.
const INVALID_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Returns the code that a validation issue's `message` holds; messages from zod itself become `invalid`. */
export function getFieldIssueCode(message: string | undefined): FieldIssueCode {
  return FIELD_ISSUE_CODES.find((code) => code === message) ?? "invalid";
}

/** Accepts a string of at most `maxLength` characters after trimming and NFC normalization. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined || input === null ? "required" : "invalid") })
    .trim()
    .normalize("NFC")
    .max(maxLength, "too_long")
    .refine((text) => !INVALID_CHARACTER.test(text), "invalid_character");
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, "required");
}

/** Like `createTextSchema`; an absent, null or blank value becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodDefault<z.ZodType<string | null, string | null>> {
  return createTextSchema(maxLength)
    .transform((text) => (text === "" ? null : text))
    .nullable()
    .default(null);
}
