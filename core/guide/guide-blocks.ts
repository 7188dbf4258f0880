import type { Span } from "./spans";

/** A text with the translation that is shown below it. `translation` is empty when there is none. */
export interface TranslatedText {
  text: Span[];
  translation: Span[];
}

export interface TableBlock {
  type: "table";
  headers: Span[][];
  rows: TranslatedText[][];
}

/** One element of a parsed guide section. */
export type GuideBlock =
  | { type: "heading" | "paragraph" | "note"; spans: Span[] }
  | { type: "listItem"; marker: string; spans: Span[] }
  | { type: "examples"; examples: TranslatedText[] }
  | { type: "contrast"; recommended: Span[]; discouraged: Span[] }
  | TableBlock;
