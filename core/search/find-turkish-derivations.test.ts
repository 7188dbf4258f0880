import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { searchEntries } from "./search-entries";

async function listMatches(senses, query) {
  const pack = openTestPack({ entries: senses.map((sense, index) => createEntry(`a${index}`, sense)) });
  const results = await searchEntries(pack, query, "tr_zza");
  return results.map((result) => `${result.matchedText}: ${result.derivation ?? result.matchKind}`);
}

test.each([
  ["evler", "ev"],
  ["kitabı", "kitap"],
  ["geldi", "gelmek"],
  ["KIZLAR", "kız"],
  ["gozler", "göz"],
])("finds the stem of %s in the sense %s", async (query, sense) => {
  expect(await listMatches([sense], query)).toEqual([`${sense}: turkish_stem`]);
});

test("does not stem a query that matches exactly", async () => {
  expect(await listMatches(["kale", "kalem"], "kalem")).toEqual(["kalem: exact", "kale: near"]);
});

test("lists the stem as spelled before a folded one", async () => {
  expect(await listMatches(["kas", "kaş"], "kaşlar")).toEqual(["kaş: turkish_stem", "kas: turkish_stem"]);
});

test("lists a word inside a sense as spelled first, then in the shortest sense", async () => {
  expect(await listMatches(["ya şu", "çok soğuk su", "acı su"], "su")).toEqual([
    "acı su: word_in_sense",
    "çok soğuk su: word_in_sense",
    "ya şu: word_in_sense",
  ]);
});
