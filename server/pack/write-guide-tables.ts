import type { Database } from "better-sqlite3";
import type { GuideBlock, TranslatedText } from "@/core/guide/guide-blocks";
import { GUIDE_SCHEMA } from "@/core/guide/guide-schema";
import { type GuideSection, listChildSections } from "@/core/guide/guide-section";
import { getWordKeys } from "@/core/guide/search-guide";
import { joinSpanTexts, type Span } from "@/core/guide/spans";
import { parseGuideMarkdown } from "@/server/content/markdown/parse-guide-markdown";

/** Writes the parsed sections in reading order, with their passages. A chapter without sections is omitted. */
export function writeGuideTables(database: Database, guide: GuideSection[]): void {
  database.exec(GUIDE_SCHEMA);
  const insertSection = database.prepare("INSERT INTO guide_section VALUES (?, ?, ?, ?, ?)");
  const insertPassage = database.prepare("INSERT INTO guide_passage VALUES (?, ?, ?, ?, ?)");
  const sections = listChildSections(guide, null).flatMap((chapter) =>
    listChildSections(guide, chapter.id).map((section) => ({ ...section, chapter: chapter.title })),
  );

  for (const [sectionNumber, { id, chapter, title, body }] of sections.entries()) {
    const blocks = parseGuideMarkdown(body);
    const passages = blocks.flatMap((block, blockIndex) => listPassages(block).map((spans) => ({ blockIndex, spans })));
    insertSection.run(sectionNumber, id, chapter, title, JSON.stringify(blocks));
    insertPassage.run(sectionNumber, null, title, getWordKeys(title), JSON.stringify(passages[0]?.spans ?? []));
    for (const { blockIndex, spans } of passages) {
      const text = joinSpanTexts(spans);
      insertPassage.run(sectionNumber, blockIndex, text, getWordKeys(text), JSON.stringify(spans));
    }
  }
}

function listPassages(block: GuideBlock): Span[][] {
  switch (block.type) {
    case "examples":
      return block.examples.map((example) => joinParts(listParts(example)));
    case "contrast":
      // Without the symbols, an excerpt would show the discouraged spelling as if it were an example.
      return [[{ text: "✓ " }, ...block.recommended, { text: "  ✗ " }, ...block.discouraged]];
    case "table":
      return [joinParts(block.headers), ...block.rows.map((row) => joinParts(row.flatMap(listParts)))];
    default:
      return [block.spans];
  }
}

function listParts({ text, translation }: TranslatedText): Span[][] {
  return [text, translation];
}

function joinParts(parts: Span[][]): Span[] {
  return parts
    .filter((spans) => spans.length > 0)
    .flatMap((spans, index) => (index === 0 ? spans : [{ text: " · " }, ...spans]));
}
