import type { Tokens } from "marked";
import type { TableBlock } from "@/core/guide/guide-blocks";
import { MarkdownError } from "./markdown-error";
import { parseSpans, splitTranslation } from "./parse-spans";

const OUTER_PIPE = /^\||\|$/g;
const UNESCAPED_PIPE = /(?<!\\)\|/;

export function parseTable({ raw, header, rows }: Tokens.Table): TableBlock {
  // marked drops the surplus cells of a row, and turns a line of text directly below a table into a row.
  const unevenLine = raw
    .trim()
    .split("\n")
    .find((line) => line.trim().replace(OUTER_PIPE, "").split(UNESCAPED_PIPE).length !== header.length);
  if (unevenLine !== undefined) {
    throw new MarkdownError("malformed_table", unevenLine);
  }
  return {
    type: "table",
    headers: header.map((cell) => parseSpans(cell.tokens)),
    rows: rows.map((row) => row.map((cell) => splitTranslation(parseSpans(cell.tokens)))),
  };
}
