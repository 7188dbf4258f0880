import { normalizeText } from "./normalize-text";

test.each([
  ["êîûçşğı", "eiucsgi"],
  ["İNSAN", "insan"],
  ["göz", "goz"],
  ["üzüm", "uzum"],
  ["kâğıt", "kagit"],
])("folds %s to %s", (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test("folds a decomposed letter like its precomposed form", () => {
  expect(normalizeText("de\u0302s")).toBe("des");
});

test.each(["'", "’", "ʼ", "\u00ad", "\u200b", " ", "-", "%", "_"])("removes %j", (character) => {
  expect(normalizeText(`he${character}wir`)).toBe("hewir");
});

test("keeps digits", () => {
  expect(normalizeText("17ê adare")).toBe("17eadare");
});
