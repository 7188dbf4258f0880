import { generateSyntheticLexicon } from "@/dev/synthetic-lexicon/generate-synthetic-lexicon";
import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { storeClip } from "./clip-store";
import { findSimilarEntries, searchEntries } from "./entry-search";
import { deleteEntry, insertEntries } from "./entry-store";

const context = setUpTestServer();

beforeEach(async () => {
  const audioId = await storeClip(context.database, Buffer.from("clip"));
  const examples = [{ zazaki: "Çimê to", turkish: "Gözlerin", source: null }];
  const entries = [
    createEntry("verçimikî", "gözlük", { gender: "f" }),
    createEntry("çime", "kaynak, pınar", { audioId }),
    createEntry("çim", "göz", { gender: "m", examples, variants: ["çısım"] }),
    createEntry("çimen", "çayır"),
  ];
  await insertEntries(context.database, entries, "Berfin");
  await deleteEntry(context.database, { id: "çimen", revision: 1 }, "Berfin");
});

async function searchHeadwords(query, filter = "all") {
  const { entries } = await searchEntries(context.database, { query, filter, pageNumber: 1 });
  return entries.map((entry) => entry.headword);
}

test("ranks a whole match, then a prefix, then a match inside the word", async () => {
  expect(await searchHeadwords("CIM")).toEqual(["çim", "çime", "verçimikî"]);
});

test("finds an entry by a Turkish equivalent", async () => {
  expect(await searchHeadwords("pinar")).toEqual(["çime"]);
});

test("reads LIKE wildcards as punctuation", async () => {
  expect(await searchHeadwords("ç_m%")).toEqual([]);
});

test.each([
  ["no_audio", ["çim", "verçimikî"]],
  ["no_example", ["çime", "verçimikî"]],
  ["no_gender", ["çime"]],
  ["deleted", ["çimen"]],
])("applies the filter %s", async (filter, expectedHeadwords) => {
  expect(await searchHeadwords("", filter)).toEqual(expectedHeadwords);
});

test("returns the remaining entries on the last page", async () => {
  await insertEntries(context.database, generateSyntheticLexicon(50), "Berfin");

  const result = await searchEntries(context.database, { query: "", filter: "all", pageNumber: 2 });

  expect(result).toMatchObject({ totalCount: 53, pageCount: 2, entries: { length: 3 } });
});

test.each([
  ["cime", ["çime", "çim"]],
  ["verçımke", []],
  ["verçimike", ["verçimikî"]],
  ["erçimikî", ["verçimikî"]],
  ["çisim", ["çim"]],
  ["?", []],
])("finds the entries within one edit of %s", async (headword, expectedHeadwords) => {
  const entries = await findSimilarEntries(context.database, headword);

  expect(entries.map((entry) => entry.headword)).toEqual(expectedHeadwords);
});
