import type { Tokens } from "marked";
import type { GuideBlock, TranslatedText } from "@/core/guide/guide-blocks";
import { joinSpanTexts, sliceSpans, type Span } from "@/core/guide/spans";
import { normalizeText } from "@/core/text/normalize-text";
import { MarkdownError } from "./markdown-error";
import { parseParagraphs, splitTranslation } from "./parse-spans";

const LABEL = /^[^:]*: */;
const RECOMMENDED_LABEL = "Böyle yaz:";
const DISCOURAGED_LABEL = "Böyle değil:";

/** Converts a list item by item, because Markdown joins adjacent lists of examples, contrasts and plain items. */
export function parseList(list: Tokens.List): GuideBlock[] {
  const items = list.items.map(parseItem);
  const blocks: GuideBlock[] = [];
  for (let spans = items.shift(); spans !== undefined; spans = items.shift()) {
    const example = splitTranslation(spans);
    const previousBlock = blocks.at(-1);
    if (hasLabel(spans, RECOMMENDED_LABEL) || hasLabel(spans, DISCOURAGED_LABEL)) {
      blocks.push(createContrast(spans, items.shift() ?? []));
    } else if (!isExample(example)) {
      blocks.push({ type: "listItem", marker: list.ordered ? `${Number(list.start) + blocks.length}.` : "•", spans });
    } else if (previousBlock?.type === "examples") {
      previousBlock.examples.push(example);
    } else {
      blocks.push({ type: "examples", examples: [example] });
    }
  }
  return blocks;
}

function parseItem(item: Tokens.ListItem): Span[] {
  const [spans, ...furtherParagraphs] = parseParagraphs(item.tokens);
  if (spans === undefined || furtherParagraphs.length > 0) {
    throw new MarkdownError("unsupported_syntax", item.raw);
  }
  return spans;
}

function isExample({ text, translation }: TranslatedText): boolean {
  return text[0]?.isZazaki === true && translation.length > 0;
}

function createContrast(firstItem: Span[], secondItem: Span[]): GuideBlock {
  const recommended = hasLabel(firstItem, RECOMMENDED_LABEL) ? removeLabel(firstItem) : [];
  const discouraged = hasLabel(secondItem, DISCOURAGED_LABEL) ? removeLabel(secondItem) : [];
  if (recommended.length === 0 || discouraged.length === 0) {
    throw new MarkdownError("incomplete_contrast", joinSpanTexts(firstItem));
  }
  return { type: "contrast", recommended, discouraged };
}

function getLabel(spans: Span[]): string {
  return LABEL.exec(joinSpanTexts(spans))?.[0] ?? "";
}

function hasLabel(spans: Span[], label: string): boolean {
  return normalizeText(getLabel(spans)) === normalizeText(label);
}

function removeLabel(spans: Span[]): Span[] {
  return sliceSpans(spans, getLabel(spans).length);
}
