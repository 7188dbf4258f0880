import truncate from "lodash/truncate";
import { CodedError } from "@/core/coded-error";

const CAUSES = {
  unsupported_syntax: "unsupported Markdown syntax",
  unsupported_heading: "a heading inside a section must start with ##",
  unmatched_marker: "a * or _ has no matching marker",
  malformed_table: "a table needs a |---| row below its header and the same number of cells in every row",
  incomplete_contrast: '"Böyle yaz:" and "Böyle değil:" must be consecutive list items, each with a text',
};

export type MarkdownErrorCode = keyof typeof CAUSES;

export class MarkdownError extends CodedError<MarkdownErrorCode> {
  /** The start of the source text that caused the error. */
  readonly excerpt: string;

  constructor(code: MarkdownErrorCode, source: string) {
    const excerpt = truncate(source.trim().replace(/\s+/g, " "), { length: 80, omission: "…" });
    super(code, `${CAUSES[code]}: ${excerpt}`);
    this.excerpt = excerpt;
  }
}
