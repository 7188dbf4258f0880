import type { DocumentContents, DocumentKind } from "@/server/dictionary/dictionary-types";
import type { StoredDocument } from "@/server/dictionary/document-store";

/** Texts by field name: what the editor typed, or the error sentences. */
export type FieldTexts = Partial<Record<string, string>>;

/** `content` is absent when `errors` has an entry. */
export interface ParsedForm<Kind extends DocumentKind> {
  content?: DocumentContents[Kind];
  errors: FieldTexts;
}

export interface DocumentFormState<Kind extends DocumentKind> extends ParsedForm<Kind> {
  status: "unchanged" | "preview" | "invalid" | "conflict";
  values: FieldTexts;
  /** The latest saved version; null for a new document. */
  stored: StoredDocument<Kind> | null;
  /** The revision that a save of this form replaces. */
  revision?: number;
}
