import { toSpelling } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";

/** A word or phrase in the two representations that search compares. */
export interface WordForm {
  /** With diacritics and spaces; see `toSpelling`. */
  spelling: string;
  /** Without them; see `normalizeText`. */
  key: string;
}

export function toWordForm(text: string): WordForm {
  const spelling = toSpelling(text);
  return { spelling, key: normalizeText(spelling) };
}
