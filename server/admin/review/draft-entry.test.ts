import { createContribution } from "@/dev/testing/test-contributions";
import { createEntry } from "@/dev/testing/test-pack";
import { draftEntry } from "./draft-entry";

const ENTRY = createEntry("dewe", "köy");

test("starts a new entry from a new word", () => {
  const contribution = createContribution({ headword: "pird", turkish: "köprü", example: "No pird kehen o." });

  expect(draftEntry(contribution, null)).toMatchObject({
    headword: "pird",
    senses: ["köprü"],
    examples: [{ zazaki: "No pird kehen o.", turkish: "" }],
  });
});

test("takes a missing Turkish word for the sense, not the headword", () => {
  const contribution = createContribution({ kind: "missing", headword: "köprü", headwordLanguage: "tr" });

  expect(draftEntry(contribution, null)).toMatchObject({ headword: "", senses: ["köprü"] });
});

test("adds a new word to an existing entry as a variant and a further sense", () => {
  const contribution = createContribution({ headword: "dew", turkish: "kırsal" });

  expect(draftEntry(contribution, ENTRY)).toEqual({ ...ENTRY, variants: ["dew"], senses: ["köy", "kırsal"] });
});

test("adds nothing that the entry already has", () => {
  expect(draftEntry(createContribution({ headword: "dewe", turkish: "köy" }), ENTRY)).toEqual(ENTRY);
});

test("replaces the headword and the only sense with a correction", () => {
  const contribution = createContribution({ kind: "correction", headword: "dewe", turkish: "köy" });

  expect(draftEntry(contribution, createEntry("deve", "koy"))).toMatchObject({ headword: "dewe", senses: ["köy"] });
});

test("removes none of several senses for a correction", () => {
  const contribution = createContribution({ kind: "correction", turkish: "üçüncü" });

  expect(draftEntry(contribution, { ...ENTRY, senses: ["birinci", "ikinci"] }).senses).toEqual([
    "birinci",
    "ikinci",
    "üçüncü",
  ]);
});

test("leaves the text of the entry alone for a pronunciation", () => {
  expect(draftEntry(createContribution({ kind: "pronunciation", headword: "dew" }), ENTRY)).toEqual(ENTRY);
});
