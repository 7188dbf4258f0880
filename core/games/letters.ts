import { toLowerCaseText } from "@/core/text/alphabet";

export const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjklş", "êzxcvbnmç"].map((row) => Array.from(row));

/** The further letters that a key stands for. The Vate and Jacobson alphabets disagree on these letters. */
export const SHARED_LETTERS: Partial<Record<string, string[]>> = { i: ["ı", "î"], u: ["û", "ü"], x: ["ğ"] };

/** From the least to the most informative. */
export const LETTER_STATES = ["absent", "present", "correct"] as const;
export type LetterState = (typeof LETTER_STATES)[number];

const KEYS_BY_LETTER = new Map(
  KEYBOARD_ROWS.flat().flatMap((key) => [key, ...(SHARED_LETTERS[key] ?? [])].map((letter) => [letter, key])),
);
const TYPABLE_WORD = new RegExp(`^[${[...KEYS_BY_LETTER.keys()].join("")}]+$`);
const SHARED_LETTER = new RegExp(`[${Object.values(SHARED_LETTERS).flat().join("")}]`, "g");

export function splitLetters(word: string): string[] {
  return Array.from(toLowerCaseText(word));
}

/** Returns the key that types the lower-case `letter`, or `letter` itself when the keyboard has none. */
export function getKey(letter: string): string {
  return KEYS_BY_LETTER.get(letter) ?? letter;
}

/** Returns the keys that type `word`. The games treat words with equal key sequences as one spelling. */
export function toKeySequence(word: string): string {
  return toLowerCaseText(word).replace(SHARED_LETTER, getKey);
}

export function canTypeWord(word: string): boolean {
  return TYPABLE_WORD.test(toLowerCaseText(word));
}
