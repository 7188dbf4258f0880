import { findMatchRange } from "./find-match-range";

test("finds a query typed without special letters", () => {
  expect(findMatchRange("çekuye", "cek")).toEqual({ start: 0, end: 3 });
});

test("spans the spaces and punctuation inside a match", () => {
  expect(findMatchRange("'qisey kerdene", "qiseyk")).toEqual({ start: 1, end: 8 });
});

test("includes the combining mark of the last letter", () => {
  expect(findMatchRange("de\u0302s", "dê")).toEqual({ start: 0, end: 3 });
});

test("counts İ as one character", () => {
  expect(findMatchRange("İYİ İNSAN", "insan")).toEqual({ start: 4, end: 9 });
});

test("prefers the start of a word to an earlier match inside one", () => {
  expect(findMatchRange("akarsu, sulak", "su")).toEqual({ start: 8, end: 10 });
});

test("prefers a whole word to an earlier prefix", () => {
  expect(findMatchRange("sulak, su", "su")).toEqual({ start: 7, end: 9 });
});

test("falls back to a match inside a word", () => {
  expect(findMatchRange("akarsu", "su")).toEqual({ start: 4, end: 6 });
});

test.each(["ekmek", "", " % "])("returns null for the query %j", (query) => {
  expect(findMatchRange("su", query)).toBeNull();
});
