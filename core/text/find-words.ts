export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

// An apostrophe or an invisible format character (Cf), such as a soft hyphen, does not end a word.
const WORD = /[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}]*(?:['’\p{Cf}]+[\p{L}\p{M}\p{Nd}]+)*/gu;

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function findWordRanges(text: string): TextRange[] {
  return Array.from(text.matchAll(WORD), (match) => ({ start: match.index, end: match.index + match[0].length }));
}
