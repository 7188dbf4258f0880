import type { SqlReader } from "@/core/sql-database";
import { findMatchRange } from "@/core/text/find-match-range";
import { splitWords } from "@/core/text/find-words";
import { normalizeText } from "@/core/text/normalize-text";
import type { GuideSectionSummary } from "./guide-queries";
import { joinSpanTexts, sliceSpans, type Span } from "./spans";

// A shorter query matches only at the start of a word: inside and across words it would match by chance.
const MIN_INFIX_LENGTH = 5;
const EXCERPT_CONTEXT_LENGTH = 24;

const SEARCH_SQL = `
  WITH ranked AS (
    SELECT rowid AS position, section_number, block_index, excerpt_json,
      block_index IS NULL AS is_title,
      instr(text, ?) > 0 AS has_typed_spelling,
      CASE WHEN instr(' ' || word_keys || ' ', ' ' || ? || ' ') THEN 0
           WHEN instr(' ' || word_keys, ' ' || ?) THEN 1
           WHEN instr(replace(word_keys, ' ', ''), ?) THEN 2 END AS tier
    FROM guide_passage
  ), matches AS (
    SELECT *, row_number() OVER (
      PARTITION BY section_number ORDER BY is_title DESC, tier, has_typed_spelling DESC, position) AS rank_in_section
    FROM ranked WHERE tier IS NOT NULL
  )
  SELECT id, title, chapter, block_index AS blockIndex, excerpt_json AS excerptJson
  FROM matches JOIN guide_section ON number = section_number
  WHERE rank_in_section = 1
  ORDER BY is_title DESC, tier, has_typed_spelling DESC, number`;

export interface GuideSearchResult extends GuideSectionSummary {
  /** The index of the block that matches, or null when the title does. */
  blockIndex: number | null;
  excerpt: Span[];
}

/** Returns the normalized words of `text`, separated by spaces. */
export function getWordKeys(text: string): string {
  return splitWords(text).map(normalizeText).join(" ");
}

/** Returns each matching section once. Titles rank first, then whole words, word starts and other matches. */
export async function searchGuide(pack: SqlReader, query: string): Promise<GuideSearchResult[]> {
  const queryKey = normalizeText(query);
  if (queryKey === "") {
    return [];
  }
  const wordKeys = getWordKeys(query);
  const infixKey = queryKey.length >= MIN_INFIX_LENGTH ? queryKey : null;
  const rows = await pack.getAllAsync<Omit<GuideSearchResult, "excerpt"> & { excerptJson: string }>(SEARCH_SQL, [
    query.normalize("NFC"),
    wordKeys,
    wordKeys,
    infixKey,
  ]);
  return rows.map(({ excerptJson, ...row }) => ({
    ...row,
    excerpt: trimExcerpt(JSON.parse(excerptJson) as Span[], row.blockIndex === null ? "" : query),
  }));
}

/** Drops leading words, so that the match of `query` is on the first lines of the excerpt. */
function trimExcerpt(spans: Span[], query: string): Span[] {
  const text = joinSpanTexts(spans);
  const matchStart = findMatchRange(text, query)?.start ?? 0;
  const start = text.lastIndexOf(" ", matchStart - EXCERPT_CONTEXT_LENGTH);
  return start <= 0 ? spans : [{ text: "…" }, ...sliceSpans(spans, start)];
}
