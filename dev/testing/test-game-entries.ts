import type { LexiconEntry } from "@/core/lexicon/entry";
import { createEntry } from "./test-pack";

const SENSES_BY_HEADWORD = {
  adir: "ateş",
  awe: "su",
  çim: "göz",
  dewe: "köy",
  estare: "yıldız",
  kutik: "köpek",
  manga: "inek",
  merre: "fare",
  nan: "ekmek",
  pird: "köprü",
  serre: "yıl",
  wisar: "ilkbahar",
};

/** Twelve eligible nouns with distinct senses: enough for every game. Five of them have five letters. */
export const GAME_ENTRIES: LexiconEntry[] = Object.entries(SENSES_BY_HEADWORD).map(([headword, sense]) =>
  createEntry(headword, sense),
);
