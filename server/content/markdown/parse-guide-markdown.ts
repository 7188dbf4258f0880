import { lexer, type MarkedToken } from "marked";
import type { GuideBlock } from "@/core/guide/guide-blocks";
import { MarkdownError } from "./markdown-error";
import { parseList } from "./parse-list";
import { parseParagraphs, parseSpans } from "./parse-spans";
import { parseTable } from "./parse-table";

const TABLE_ROW = /^\s*\|.*/m;
const DEEPLY_NESTED_LINE = /^(?:[ \t]*(?:>|[-*+] |\d+[.)] )){4}.*/m;

/** Parses the body of a guide section. Throws `MarkdownError` for anything that the app could not show. */
export function parseGuideMarkdown(markdown: string): GuideBlock[] {
  // marked recurses once per nesting level, so a long run of markers would overflow the stack.
  const nestedLine = DEEPLY_NESTED_LINE.exec(markdown);
  if (nestedLine !== null) {
    throw new MarkdownError("unsupported_syntax", nestedLine[0]);
  }
  return (lexer(markdown) as MarkedToken[]).flatMap(parseBlock);
}

function parseBlock(token: MarkedToken): GuideBlock[] {
  switch (token.type) {
    case "space":
      return [];
    case "heading":
      if (token.depth !== 2) {
        throw new MarkdownError("unsupported_heading", token.raw);
      }
      return [{ type: "heading", spans: parseSpans(token.tokens) }];
    case "paragraph": {
      // marked reads a table with a missing or uneven delimiter row as a paragraph.
      const tableRow = TABLE_ROW.exec(token.raw);
      if (tableRow !== null) {
        throw new MarkdownError("malformed_table", tableRow[0]);
      }
      return [{ type: "paragraph", spans: parseSpans(token.tokens) }];
    }
    case "blockquote":
      return parseParagraphs(token.tokens).map((spans) => ({ type: "note", spans }));
    case "list":
      return parseList(token);
    case "table":
      return [parseTable(token)];
    default:
      throw new MarkdownError("unsupported_syntax", token.raw);
  }
}
