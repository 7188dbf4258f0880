import { findWordRanges, type TextRange } from "./find-words";
import { normalizeText } from "./normalize-text";

const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/**
 * Returns the part of `text` that equals `query` under `normalizeText`, or null when there is none.
 * Of several parts, a whole word is preferred, then the start of a word, then the first.
 */
export function findMatchRange(text: string, query: string): TextRange | null {
  const ranges = findAllMatchRanges(text, normalizeText(query));
  if (ranges.length <= 1) {
    return ranges[0] ?? null;
  }
  const words = findWordRanges(text);
  const wordStarts = new Set(words.map((word) => word.start));
  const wordEnds = new Set(words.map((word) => word.end));
  const rangesAtWordStart = ranges.filter((range) => wordStarts.has(range.start));
  return rangesAtWordStart.find((range) => wordEnds.has(range.end)) ?? rangesAtWordStart[0] ?? ranges[0] ?? null;
}

function findAllMatchRanges(text: string, queryKey: string): TextRange[] {
  const textKey = normalizeText(text);
  if (queryKey === "" || !textKey.includes(queryKey)) {
    return [];
  }
  const sourceRanges = listSourceRanges(text);
  const ranges: TextRange[] = [];
  for (let index = textKey.indexOf(queryKey); index !== -1; index = textKey.indexOf(queryKey, index + 1)) {
    const first = sourceRanges[index];
    const last = sourceRanges[index + queryKey.length - 1];
    if (first !== undefined && last !== undefined) {
      ranges.push({ start: first.start, end: last.end });
    }
  }
  return ranges;
}

/** Returns, for each code unit of `normalizeText(text)`, the range of `text` that it comes from. */
function listSourceRanges(text: string): TextRange[] {
  return Array.from(text.matchAll(CHARACTER_WITH_MARKS)).flatMap(({ 0: character, index }) =>
    new Array<TextRange>(normalizeText(character).length).fill({ start: index, end: index + character.length }),
  );
}
