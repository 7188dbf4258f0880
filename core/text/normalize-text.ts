// Lm (modifier letters) is excluded because it contains the apostrophe U+02BC.
const NOT_LETTER_OR_DIGIT = /[^\p{Ll}\p{Lo}\p{Nd}]/gu;

/** Returns the matching key of `text`: lower-case letters and digits without diacritics. */
export function normalizeText(text: string): string {
  return text.normalize("NFD").toLowerCase().replaceAll("ı", "i").replace(NOT_LETTER_OR_DIGIT, "");
}
