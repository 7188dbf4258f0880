import { normalizeText } from "./normalize-text";

/** The union of the Vate, Jacobson and Turkish alphabets, in an order that agrees with all three. */
const ALPHABET = "aâbcçdeêfgğhıiîjklmnoöpqrsştuûüvwxyz";
const SORT_ORDER = ` 0123456789${ALPHABET}`;
const FIRST_SORT_CODE = 0x21;
const SORT_CHARACTERS = new Map(
  Array.from(SORT_ORDER, (character, index) => [character, String.fromCharCode(FIRST_SORT_CODE + index)]),
);
const NOT_WORD_OR_SPACE = /[^\p{Ll}\p{Lo}\p{Nd}\s]/gu;

/** Lower-cases `text` identically on every platform. Both I and İ become i. */
export function toLowerCaseText(text: string): string {
  return text.normalize("NFC").replaceAll("İ", "i").toLowerCase();
}

/** Returns the lower-case words of `text`, separated by single spaces, with diacritics and without punctuation. */
export function toSpelling(text: string): string {
  return toLowerCaseText(text).replace(NOT_WORD_OR_SPACE, "").replace(/\s+/g, " ").trim();
}

/** Returns a string whose code unit order is the alphabet order of `text`. Punctuation is ignored. */
export function getSortKey(text: string): string {
  return getSpellingSortKey(toSpelling(text));
}

/** `getSortKey` for a result of `toSpelling`. */
export function getSpellingSortKey(spelling: string): string {
  let sortKey = "";
  for (const character of spelling) {
    sortKey += SORT_CHARACTERS.get(character) ?? getFoldedSortCharacter(character);
  }
  return sortKey;
}

/** Returns the lower-case letter under which `text` is sorted, or null when it starts outside the alphabet. */
export function getInitialLetter(text: string): string | null {
  const character = SORT_ORDER[getSortKey(text).charCodeAt(0) - FIRST_SORT_CODE];
  return character !== undefined && ALPHABET.includes(character) ? character : null;
}

function getFoldedSortCharacter(character: string): string {
  const baseCharacter = normalizeText(character);
  return SORT_CHARACTERS.get(baseCharacter) ?? baseCharacter;
}
