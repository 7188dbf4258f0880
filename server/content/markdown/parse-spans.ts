import type { MarkedToken, Token } from "marked";
import type { TranslatedText } from "@/core/guide/guide-blocks";
import { joinSpanTexts, sliceSpans, type Span } from "@/core/guide/spans";
import { MarkdownError } from "./markdown-error";

const TRANSLATION_SEPARATOR = " = ";
const MARKER_WITH_CONTEXT = /.{0,30}[*_].*/s;
const NAMED_HTML_ENTITY = /&[a-z]+;/i;

/** Converts inline tokens. Emphasis marks Zazaki text. */
export function parseSpans(tokens: Token[], style: Omit<Span, "text"> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case "em":
        return parseSpans(token.tokens, { ...style, isZazaki: true });
      case "strong":
        return parseSpans(token.tokens, { ...style, isStrong: true });
      case "escape":
        return { text: token.text, ...style };
      case "br":
        return { text: " ", ...style };
      case "text":
        assertPlainText(token.raw);
        return { text: token.text.replace(/[ \t\n]+/g, " "), ...style };
      default:
        throw new MarkdownError("unsupported_syntax", token.raw);
    }
  });
}

/** Throws for markup that marked leaves in a text token, where the app would show it literally. */
function assertPlainText(source: string): void {
  const unmatchedMarker = MARKER_WITH_CONTEXT.exec(source);
  if (unmatchedMarker !== null) {
    throw new MarkdownError("unmatched_marker", unmatchedMarker[0]);
  }
  const namedEntity = NAMED_HTML_ENTITY.exec(source);
  if (namedEntity !== null) {
    throw new MarkdownError("unsupported_syntax", namedEntity[0]);
  }
}

/** Converts the block tokens inside a list item or quotation, which must all be paragraphs. */
export function parseParagraphs(tokens: Token[]): Span[][] {
  return (tokens as MarkedToken[])
    .filter((token) => token.type !== "space")
    .map((token) => {
      if (token.type !== "paragraph" && token.type !== "text") {
        throw new MarkdownError("unsupported_syntax", token.raw);
      }
      return parseSpans(token.tokens ?? []);
    });
}

/** Splits `spans` at the first " = ". */
export function splitTranslation(spans: Span[]): TranslatedText {
  const index = joinSpanTexts(spans).indexOf(TRANSLATION_SEPARATOR);
  return index === -1
    ? { text: spans, translation: [] }
    : { text: sliceSpans(spans, 0, index), translation: sliceSpans(spans, index + TRANSLATION_SEPARATOR.length) };
}
