/** Relative frequencies by value. */
export type Weights = Record<string, number>;

export interface WordShape {
  consonants: Weights;
  vowels: Weights;
  finalConsonants: Weights;
}

// The weights approximate a real Zazaki–Turkish word list. The words that they produce are not Zazaki or Turkish.
// prettier-ignore
export const ZAZAKI_SHAPE: WordShape = {
  consonants: {
    r: 9, d: 8, k: 8, t: 8, s: 8, m: 7, n: 7, l: 6, b: 6, p: 6, y: 5, c: 5, w: 5, v: 5,
    ş: 4, z: 4, g: 4, h: 4, f: 3, ç: 3, q: 2, x: 2, ğ: 2, j: 1,
  },
  vowels: { e: 30, a: 28, ı: 13, i: 12, o: 8, u: 4, ê: 4, î: 2, û: 1 },
  finalConsonants: { r: 12, n: 10, l: 3, s: 3, ş: 3, m: 2, k: 2, z: 2, t: 2, y: 2, w: 1, st: 1, nd: 1, ng: 1 },
};

// prettier-ignore
export const TURKISH_SHAPE: WordShape = {
  consonants: { k: 12, l: 10, t: 9, r: 7, s: 7, d: 7, y: 7, m: 6, b: 6, n: 4, g: 4, ç: 3, ş: 3, c: 3, z: 2, p: 2, v: 2, h: 2, f: 1 },
  vowels: { a: 28, e: 18, i: 14, ı: 11, u: 7, ü: 6, o: 6, ö: 3 },
  finalConsonants: { r: 8, n: 7, k: 6, l: 6, ş: 3, z: 3, t: 3, m: 2, s: 2, ğ: 2, p: 1, y: 1 },
};

export const SYLLABLE_COUNTS: Weights = { 1: 6, 2: 62, 3: 28, 4: 4 };

/** A real list has each verb once per dialect spelling of the infinitive. */
export const INFINITIVE_ENDINGS = [
  ["aene", "ayenı", "ayış"],
  ["naene", "nayenı", "nayış"],
  ["dene", "denı", "dış"],
  ["tene", "tenı", "tış"],
];

export const LIGHT_VERBS = [
  [" kerdene", " kerdenı", " kerdış"],
  [" kerdene", " kerdenı", " kerdış"],
  [" biyaene", " biyayenı", " biyayış"],
  [" daene", " dayenı", " dayış"],
];

export const NOUN_ENDINGS: Weights = { "": 70, e: 18, iye: 5, ın: 4, ıc: 2, ane: 1 };
export const TURKISH_VERB_ENDINGS: Weights = { mak: 35, mek: 28, lamak: 7, lemek: 5, " etmek": 15, " olmak": 10 };
export const TURKISH_NOUN_ENDINGS: Weights = { "": 85, lık: 5, lik: 4, cı: 3, ma: 3 };
