import { entryFieldsSchema } from "@/core/lexicon/entry-fields";
import { generateSyntheticLexicon } from "./generate-synthetic-lexicon";

const entries = generateSyntheticLexicon(2000);

test("generates the requested number of distinct entries", () => {
  expect(new Set(entries.map((entry) => `${entry.headword} ${entry.type}`)).size).toBe(2000);
});

test("generates a prefix of a larger lexicon", () => {
  expect(generateSyntheticLexicon(100)).toEqual(entries.slice(0, 100));
});

test("satisfies the rules for entry fields", () => {
  expect(entries.filter((entry) => !entryFieldsSchema.safeParse(entry).success)).toEqual([]);
});

test("labels every entry as synthetic", () => {
  expect(entries.filter((entry) => !entry.sources[0].startsWith("Sentetik"))).toEqual([]);
});
