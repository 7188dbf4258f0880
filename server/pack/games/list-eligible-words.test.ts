import { createEntry } from "@/dev/testing/test-pack";
import { listEligibleWords } from "./list-eligible-words";

// Harmless words stand in for the blocked list.
const blockedWords = ["yasak*", "argo"];

function listEligibleIds(...entries) {
  return listEligibleWords(entries, blockedWords).map((word) => word.entry.id);
}

test.each([
  ["three letters", createEntry("çim", "göz")],
  ["eight letters", createEntry("sinayene", "sevmek")],
  ["letters of the Jacobson alphabet", createEntry("kutık", "köpek")],
  ["a capital letter but a common noun as its sense", createEntry("Pird", "köprü")],
  ["a cross-reference after its first sense", createEntry("mae", "anne", { senses: ["anne", "bkz. maye"] })],
])("accepts a word with %s", (_description, entry) => {
  expect(listEligibleIds(entry)).toEqual([entry.id]);
});

test.each([
  ["has two letters", createEntry("aw", "su")],
  ["has nine letters", createEntry("nêweşxane", "hastane")],
  ["has two words", createEntry("ser o", "üstünde")],
  ["has an apostrophe", createEntry("'erd", "toprak")],
  ["has a letter that the keyboard lacks", createEntry("göl", "su birikintisi")],
  ["is a proper noun", createEntry("homa", "tanrı", { type: "proper_noun" })],
  ["is capitalized like a name", createEntry("Homa", "Allah")],
  ["is an affix", createEntry("êko", "belirsizlik eki", { type: "affix" })],
  ["is excluded by an editor", createEntry("pird", "köprü", { excludeFromGames: true })],
  ["appears in its clue", createEntry("adır", "ateş, Adir")],
  ["is part of a word in its clue", createEntry("dost", "dostluk eden")],
  ["differs from its clue by one letter", createEntry("kitab", "kitap")],
  ["has a long clue", createEntry("pird", "bir akarsuyun iki yakasını birbirine bağlayan yapı")],
  ["has only a remark as its clue", createEntry("pird", "(eskimiş)")],
  ["only refers to another spelling", createEntry("ungurı", "engure kavramının farklı yazılışı")],
  ["only says to see another word", createEntry("dıje", "Bkz. dûjik")],
  ["only names a grammatical form", createEntry("aye", "dişil belirtme hali")],
  ["has a blocked word in a later sense", createEntry("pird", "köprü", { senses: ["köprü", "çok yasaklı söz"] })],
  ["has a blocked tag", createEntry("pird", "köprü", { tags: ["argo"] })],
  [
    "has a blocked word in an example",
    createEntry("pird", "köprü", { examples: [{ zazaki: "pird", turkish: "Yasak!", source: null }] }),
  ],
])("rejects a word that %s", (_description, entry) => {
  expect(listEligibleIds(entry)).toEqual([]);
});

test.each([
  ["the same spelling", { headword: "pird" }],
  ["the same spelling in the other alphabet", { headword: "pırd" }],
  ["that spelling as a variant", { variants: ["pird"] }],
])("rejects a word when a blocked entry has %s", (_description, fields) => {
  expect(listEligibleIds(createEntry("pird", "köprü"), createEntry("abc", "yasak", fields))).toEqual([]);
});

test("rejects a word that refers to a blocked entry in a later sense", () => {
  const entry = createEntry("pird", "köprü", { senses: ["köprü", "abc kavramının farklı yazılışı"] });

  expect(listEligibleIds(entry, createEntry("abc", "yasak"))).toEqual([]);
});

test("accepts a word that only shares its search key with a blocked entry", () => {
  expect(listEligibleIds(createEntry("çim", "göz"), createEntry("cim", "yasak"))).toEqual(["çim"]);
});
