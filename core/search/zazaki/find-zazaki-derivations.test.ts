import path from "node:path";
import { searchEntries } from "@/core/search/search-entries";
import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { CONTENT_DIRECTORY } from "@/server/content/read-reference-content";
import { readVerbStems } from "@/server/content/read-verb-stems";

async function listMatches(entries, query) {
  const verbStems = await readVerbStems(path.join(CONTENT_DIRECTORY, "verb-stems.csv"));
  const results = await searchEntries(openTestPack({ entries, verbStems }), query, "zza_tr");
  return results.map((result) => `${result.headword}: ${result.derivation ?? result.matchKind}`);
}

function createVerb(headword) {
  return createEntry(headword, "eylem", { type: "verb" });
}

describe("dialect spellings", () => {
  test.each([
    ["roze", "roje"],
    ["bon", "ban"],
    ["nûme", "name"],
    ["phonc", "panc"],
    ["gağan", "gaxan"],
    ["çêna", "kêna"],
    ["hot", "hewt"],
    ["çever", "çêber"],
    ["gweş", "goş"],
    ["usar", "wisar"],
    ["amnan", "hamnan"],
    ["aşmı", "aşme"],
    ["wae", "waye"],
    ["mere", "merre"],
    ["wendış", "wendene"],
    ["çarnayîş", "çarnayene"],
  ])("finds that %s is a spelling of %s", async (query, headword) => {
    expect(await listMatches([createEntry(headword, "anlam", { type: "particle" })], query)).toEqual([
      `${headword}: dialect`,
    ]);
  });

  test("lists a regular correspondence before a rarer one", async () => {
    const entries = [createEntry("bin", "alt"), createEntry("ban", "bina")];

    expect(await listMatches(entries, "bûn")).toEqual(["ban: dialect", "bin: dialect"]);
  });

  test("does not join words that differ in a sound without a correspondence", async () => {
    expect(await listMatches([createEntry("fek", "ağız")], "fem")).toEqual([]);
  });

  test("lists a spelling with the meaning of the exact match before one with another meaning", async () => {
    const entries = [createEntry("sare", "baş"), createEntry("sere", "baş, kafa"), createEntry("şar", "halk")];

    expect(await listMatches(entries, "sare")).toEqual(["sare: exact", "sere: dialect", "şar: inflection"]);
  });

  test("takes a synonym with nearly the same consonants for a spelling", async () => {
    const entries = [createEntry("çarês", "on dört"), createEntry("çeharês", "on dört")];

    expect(await listMatches(entries, "çarês")).toEqual(["çarês: exact", "çeharês: dialect"]);
  });

  test.each([
    ["gird", "pîl"],
    ["qisey kerdene", "qal kerdene"],
  ])("does not take the synonyms %s and %s for spellings of one word", async (query, synonym) => {
    const entries = [createEntry(query, "anlam"), createEntry(synonym, "anlam")];

    expect(await listMatches(entries, query)).toEqual([`${query}: exact`]);
  });
});

describe("inflected forms", () => {
  test.each([
    ["dîkî", "dîk"],
    ["dewan", "dewe"],
    ["birayê", "bira"],
    ["koyo", "ko"],
    ["awa", "awe"],
    ["mangan", "manga"],
    ["gamêk", "game"],
    ["heranê", "her"],
    ["rojan", "roce"],
  ])("finds that %s is a form of the noun %s", async (query, headword) => {
    expect(await listMatches([createEntry(headword, "anlam")], query)).toEqual([`${headword}: inflection`]);
  });

  test.each([
    ["kena", "kerdene"],
    ["nêkeno", "kerdene"],
    ["bikerî", "kerdene"],
    ["meke", "kerdene"],
    ["kena", "kerdış"],
    ["vano", "vatene"],
    ["biwane", "wendene"],
    ["nêyena", "ameyene"],
    ["bîyare", "ardene"],
    ["werdî", "werdene"],
    ["perseno", "persayene"],
    ["qisey nêkeno", "qisey kerdene"],
    ["anêkeno", "akerdene"],
  ])("finds that %s is a form of the verb %s", async (query, headword) => {
    expect(await listMatches([createVerb(headword)], query)).toEqual([`${headword}: inflection`]);
  });

  test("does not conjugate a noun that ends like an infinitive", async () => {
    expect(await listMatches([createEntry("erdîş", "sakal")], "nêerdo")).toEqual([]);
  });

  test("does not respell the end of a verb stem like an infinitive", async () => {
    expect(await listMatches([createVerb("kiştene")], "nêkena")).toEqual([]);
  });

  test("does not inflect a conjunction", async () => {
    expect(await listMatches([createEntry("eke", "eğer", { type: "conjunction" })], "ekanê")).toEqual([]);
  });

  test("lists an inflected form between the prefix and near tiers", async () => {
    const entries = [createEntry("tena", "yalnız"), createVerb("kerdene"), createEntry("kenar", "kıyı")];

    expect(await listMatches(entries, "kena")).toEqual(["kenar: prefix", "kerdene: inflection", "tena: near"]);
  });
});
