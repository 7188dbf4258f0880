import fc from "fast-check";
import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { markText } from "./mark-text";

const pack = openTestPack({
  verbStems: [{ stem: "ke", tense: "present", infinitive: "kerdene" }],
  entries: [
    createEntry("ez", "ben", { type: "pronoun" }),
    createEntry("ra", "-den", { type: "adposition" }),
    createEntry("bi", "ile", { type: "adposition" }),
    createEntry("bira", "erkek kardeş"),
    createEntry("bîra", "bira"),
    createEntry("çim", "göz"),
    createEntry("dewe", "köy"),
    createEntry("roje", "gün", { variants: ["roce", "roj"] }),
    createEntry("ıstare", "yıldız"),
    createEntry("qisey", "söz"),
    createEntry("kerdene", "yapmak", { type: "verb" }),
    createEntry("qisey kerdene", "konuşmak", { type: "verb" }),
    createEntry("giran-giran", "yavaş yavaş", { type: "adverb" }),
  ],
});

async function listWords(text) {
  return (await markText(pack, text)).filter((segment) => segment.kind === "word");
}

test.each([
  ["dewe", "exact", "dewe"],
  ["roce", "exact", "roce"],
  ["Ez", "exact", "ez"],
  ["ÇIM", "exact", "çim"],
  ["Istare", "exact", "ıstare"],
  ["c\u0327i\u00adm", "exact", "çim"],
  ["giran-giran", "exact", "giran-giran"],
  ["Birayê", "inflected", "bira"],
  ["dewê", "inflected", "dewe"],
  ["nêkeno", "inflected", "kerdene"],
  ["qisey nêkeno", "inflected", "qisey kerdene"],
  ["cim", "other_spelling", "çim"],
  ["çımê", "other_spelling", "çim"],
  ["bıra", "other_spelling", "bira"],
  ["deve", "other_spelling", "dewe"],
  ["Kerîm'î", "unknown", null],
])("marks %s as %s, with the dictionary's spelling %s", async (text, status, dictionarySpelling) => {
  expect(await listWords(text)).toMatchObject([{ text, status, dictionarySpelling }]);
});

test("does not take a name inside a sentence for another spelling", async () => {
  expect(await listWords("ez Roza")).toMatchObject([{ status: "exact" }, { status: "unknown" }]);
});

test("marks another spelling at the start of a sentence", async () => {
  expect(await listWords("ez. Cim")).toMatchObject([{ status: "exact" }, { status: "other_spelling" }]);
});

test("derives an inflected form from the headword rather than a variant", async () => {
  expect(await listWords("rojan")).toMatchObject([{ dictionarySpelling: "roje" }]);
});

test("lists the entry as spelled before one that only folds to it", async () => {
  expect(await listWords("bîra")).toMatchObject([{ entries: [{ headword: "bîra" }, { headword: "bira" }] }]);
});

test("lists the entries of a phrase's words after the phrase", async () => {
  const [phrase] = await listWords("qisey kena");

  expect(phrase.entries.map((entry) => entry.headword)).toEqual(["qisey kerdene", "qisey", "kerdene"]);
});

test.each(["qisey. Kena", "qisey\nkena"])("does not join a phrase across the break in %j", async (text) => {
  expect(await listWords(text)).toHaveLength(2);
});

test("leaves numbers and punctuation unmarked", async () => {
  expect(await markText(pack, "21ê, 2027!")).toEqual([{ kind: "plain", text: "21ê, 2027!", start: 0 }]);
});

test("covers any text with consecutive segments", async () => {
  const fragment = fc.oneof(fc.constantFrom("qisey ", "kena", " ", "-", "dewe"), fc.string({ unit: "binary" }));

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fragment }), async (text) => {
      let coveredText = "";
      for (const segment of await markText(pack, text)) {
        expect(segment.start).toBe(coveredText.length);
        coveredText += segment.text;
      }
      expect(coveredText).toBe(text);
    }),
    { seed: 1 },
  );
});

test("marks 5,000 characters in at most three statements", async () => {
  const getAllAsync = jest.fn(pack.getAllAsync);

  await markText({ ...pack, getAllAsync }, "".padEnd(5000, "Ez dewe ra qisey kena, Kerîm zî. "));

  expect(getAllAsync.mock.calls.length).toBeLessThanOrEqual(3);
});

test("refuses more than 5,000 characters", async () => {
  await expect(markText(pack, "a".repeat(5001))).rejects.toMatchObject({ code: "text_too_long" });
});

test("finds a 60-letter headword", async () => {
  const headword = "deneme".repeat(10);
  const longWordPack = openTestPack({ entries: [createEntry(headword, "deneme")] });

  expect(await markText(longWordPack, headword)).toMatchObject([{ status: "exact" }]);
});

test("marks 5,000 letters without a space as one unknown word", async () => {
  expect(await listWords("ne".repeat(2500))).toMatchObject([{ status: "unknown" }]);
});
