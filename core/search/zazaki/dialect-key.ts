const IGNORED_LETTERS = "aeiouy";
const CONSONANT_CLASSES: Record<string, string> = { j: "c", z: "c", v: "b", w: "b", x: "k", g: "k", q: "k", t: "d" };

/** Returns the consonants of a folded `key`, each as its class, which most dialect spellings of a word share. */
export function getDialectKey(key: string): string {
  let dialectKey = "";
  let previousLetter = "";
  for (const letter of key) {
    if (letter !== previousLetter && !IGNORED_LETTERS.includes(letter)) {
      dialectKey += CONSONANT_CLASSES[letter] ?? letter;
    }
    previousLetter = letter;
  }
  return dialectKey;
}
