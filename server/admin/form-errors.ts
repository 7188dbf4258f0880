import type { ZodError } from "zod";
import { type FieldIssueCode, getFieldIssueCode } from "@/core/api/text-schemas";

/** The first issue of each invalid field, by field name. */
export type FormErrors = Partial<Record<string, FieldIssueCode>>;

export function getFormErrors(error: ZodError): FormErrors {
  const errors: FormErrors = {};
  for (const { path, message } of error.issues) {
    errors[String(path[0])] ??= getFieldIssueCode(message);
  }
  return errors;
}
