import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { listSynonyms } from "./list-synonyms";

async function listSynonymHeadwords(entry, otherEntries) {
  const synonyms = await listSynonyms(openTestPack({ entries: [entry, ...otherEntries] }), entry);
  return synonyms.map((synonym) => synonym.headword);
}

test("lists the other entries with a shared equivalent, those that share the most first", async () => {
  const otherEntries = [createEntry("ou", "su"), createEntry("ow", "ab, su"), createEntry("çem", "akar su")];

  expect(await listSynonymHeadwords(createEntry("aw", "su, ab"), otherEntries)).toEqual(["ow", "ou"]);
});

test("does not join equivalents that differ in a special letter", async () => {
  expect(await listSynonymHeadwords(createEntry("awe", "su"), [createEntry("no", "şu")])).toEqual([]);
});

test("does not join a noun and a verb that Turkish spells alike", async () => {
  const verb = createEntry("karitene", "ekmek", { type: "verb" });

  expect(await listSynonymHeadwords(createEntry("nan", "ekmek"), [verb])).toEqual([]);
});
