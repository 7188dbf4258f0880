import escapeRegExp from "lodash/escapeRegExp";
import { toLowerCaseText } from "@/core/text/alphabet";

const TURKISH_LETTER = "[a-zçğıöşü]";

/**
 * Returns a test for Turkish text. A blocked word or phrase matches whole words; one that ends in `*` also matches
 * with any suffix. Diacritics are significant, because they separate ordinary words from obscene ones.
 */
export function createBlockedWordMatcher(blockedWords: string[]): (text: string) => boolean {
  if (blockedWords.length === 0) {
    return () => false;
  }
  const alternatives = blockedWords
    .map(toTurkishLowerCase)
    .map((word) =>
      word.endsWith("*") ? escapeRegExp(word.slice(0, -1)) : `${escapeRegExp(word)}(?!${TURKISH_LETTER})`,
    );
  const pattern = new RegExp(`(?<!${TURKISH_LETTER})(?:${alternatives.join("|")})`);
  return (text) => pattern.test(toTurkishLowerCase(text));
}

/** Also removes the circumflex, which is optional in Turkish. */
function toTurkishLowerCase(text: string): string {
  return toLowerCaseText(text.replaceAll("I", "ı")).replace(/[âîû]/g, (letter) => letter.normalize("NFD").charAt(0));
}
