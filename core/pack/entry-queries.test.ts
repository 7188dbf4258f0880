import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { getEntry, getEntrySummaries, listSources } from "./entry-queries";

const entry = createEntry("roje", "gün", {
  gender: "f",
  variants: ["roce"],
  tags: ["zaman"],
  senses: ["gün", "oruç"],
  examples: [{ zazaki: "rojê hewteyî", turkish: "haftanın günleri", source: "Ders" }],
  sources: ["Sözlük"],
  audioId: "0123456789abcdef",
});
const pack = openTestPack({ entries: [entry, createEntry("awe", "su", { sources: ["Sözlük"] })] });

test("reads back every field of an entry", async () => {
  const { excludeFromGames, ...expected } = entry;

  expect(await getEntry(pack, "roje")).toEqual(expected);
});

test("returns null for an id that the pack lacks", async () => {
  expect(await getEntry(pack, "removed")).toBeNull();
});

test("omits an unknown id from the summaries", async () => {
  const summaries = await getEntrySummaries(pack, ["removed", "awe"]);

  expect([...summaries]).toMatchObject([["awe", { headword: "awe", firstSense: "su" }]]);
});

test("lists the most cited source first", async () => {
  expect(await listSources(pack)).toEqual([
    { name: "Sözlük", entryCount: 2 },
    { name: "Ders", entryCount: 1 },
  ]);
});
