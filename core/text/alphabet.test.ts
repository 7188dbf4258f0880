import sortBy from "lodash/sortBy";
import { getInitialLetter, getSortKey, toSpelling } from "./alphabet";

test("sorts each special letter after its base letter", () => {
  const expected = ["cor", "çar", "dewe", "dês", "dın", "dil", "dîk", "sûr", "şar"];

  expect(sortBy([...expected].reverse(), getSortKey)).toEqual(expected);
});

test("sorts a letter outside the alphabet as its base letter", () => {
  expect(getSortKey("néwena")).toBe(getSortKey("newena"));
});

test("ignores letter case and punctuation", () => {
  expect(getSortKey("'Hewİr")).toBe(getSortKey("hewir"));
});

test("keeps diacritics and single spaces in a spelling", () => {
  expect(toSpelling("  Girê \t dayene! ")).toBe("girê dayene");
});

test.each([
  ["Çim", "ç"],
  ["'hewır", "h"],
  ["-êk", "ê"],
  ["éle", "e"],
  ["17ê adare", null],
  ["…", null],
])("finds that the initial letter of %s is %s", (text, expected) => {
  expect(getInitialLetter(text)).toBe(expected);
});
