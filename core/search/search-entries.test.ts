import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { countMatches, searchEntries } from "./search-entries";

async function listMatches(entries, query, direction = "zza_tr") {
  const results = await searchEntries(openTestPack({ entries }), query, direction);
  return results.map((result) => `${result.headword}: ${result.matchKind}`);
}

function createEntries(...headwords) {
  return headwords.map((headword, index) => createEntry(headword, `anlam${index}`));
}

function createNumberedEntries(count, headword, getSense) {
  return Array.from({ length: count }, (_, index) => createEntry(`${headword}${index}`, getSense(index)));
}

describe("folding", () => {
  test.each([
    ["İNSAN", "insan"],
    ["insan", "insan"],
    ["ınsan", "insan"],
    ["goz", "göz"],
    ["uzum", "üzüm"],
    ["kagit", "kâğıt"],
  ])("matches %s exactly to the sense %s", async (query, sense) => {
    expect(await listMatches([createEntry("a", sense)], query, "tr_zza")).toEqual(["a: exact"]);
  });

  test.each(["de\u0302s", "dê\u00ads", "d\u200bês", "'dês", "’dês", "ʼdês", " DÊS "])(
    "answers %j like the clean word",
    async (query) => {
      expect(await listMatches(createEntries("des", "dês"), query)).toEqual(["dês: exact", "des: exact"]);
    },
  );

  test.each([
    ["des", ["des: exact", "dês: exact"]],
    ["dês", ["dês: exact", "des: exact"]],
  ])("ranks %s first for its own spelling", async (query, expected) => {
    expect(await listMatches(createEntries("des", "dês"), query)).toEqual(expected);
  });

  test.each(["%", "_", "*", '"', "   ", "", "' OR 1=1 --", "\ud83d"])("finds nothing for %j", async (query) => {
    expect(await listMatches(createEntries("awe"), query)).toEqual([]);
  });

  test("answers 10,000 pasted characters without reading the pack", async () => {
    const pack = { getAllAsync: jest.fn(), getFirstAsync: jest.fn() };

    expect(await searchEntries(pack, "a".repeat(10_000), "zza_tr")).toEqual([]);
    expect(pack.getAllAsync).not.toHaveBeenCalled();
  });
});

describe("tiers", () => {
  test("lists exact, prefix and near matches in that order", async () => {
    expect(await listMatches(createEntries("kital", "kitabxane", "kitab"), "kitab")).toEqual([
      "kitab: exact",
      "kitabxane: prefix",
      "kital: near",
    ]);
  });

  test("sorts a tier by length and then by alphabet", async () => {
    expect(await listMatches(createEntries("cinî", "çar", "cor"), "c")).toEqual([
      "cor: prefix",
      "çar: prefix",
      "cinî: prefix",
    ]);
  });

  test.each([
    ["fek", "fel", []],
    ["verg", "vesg", ["verg: near"]],
    ["ferheng", "felhemg", []],
    ["wendekar", "weldetar", ["wendekar: near"]],
    ["wendekar", "weldetal", []],
  ])("limits the edit distance between %s and %s by the length of the query", async (headword, query, expected) => {
    expect(await listMatches(createEntries(headword), query)).toEqual(expected);
  });

  test("lists an entry once when several of its spellings match", async () => {
    const entry = createEntry("roje", "gün", { variants: ["roce", "roze"] });

    expect(await listMatches([entry], "ro")).toEqual(["roje: prefix"]);
  });

  test("reports the variant that matched", async () => {
    const pack = openTestPack({ entries: [createEntry("roje", "gün", { variants: ["roce", "roze"] })] });

    expect(await searchEntries(pack, "roze", "zza_tr")).toMatchObject([{ headword: "roje", matchedText: "roze" }]);
  });

  test("returns at most 50 entries", async () => {
    expect(
      await listMatches(
        createNumberedEntries(60, "ban", () => "bina"),
        "ban",
      ),
    ).toHaveLength(50);
  });
});

describe("Turkish senses", () => {
  test.each(["su", "ab", "su, ab"])("matches %j exactly to the sense 'su, ab'", async (query) => {
    expect(await listMatches([createEntry("aw", "su, ab")], query, "tr_zza")).toEqual(["aw: exact"]);
  });

  test("does not match a prefix across two equivalents", async () => {
    expect(await listMatches([createEntry("sere", "baş, kafa")], "başka", "tr_zza")).toEqual([]);
  });

  test("lists a word inside a sense below the prefix tier", async () => {
    const entries = [createEntry("bira", "erkek kardeş"), createEntry("birayîye", "kardeşlik")];

    expect(await listMatches(entries, "kardeş", "tr_zza")).toEqual(["birayîye: prefix", "bira: derived"]);
  });

  test("reports the whole sense that matched beside the first sense", async () => {
    const pack = openTestPack({ entries: [createEntry("roje", "", { senses: ["gün", "oruç, perhiz"] })] });

    expect(await searchEntries(pack, "perhiz", "tr_zza")).toMatchObject([
      { firstSense: "gün", matchedText: "oruç, perhiz" },
    ]);
  });

  test("reserves 10 rows for the derived tier when prefix matches could fill the list", async () => {
    const entries = [
      ...createNumberedEntries(60, "a", (index) => `sulak${index}`),
      ...createNumberedEntries(15, "b", () => "soğuk su"),
    ];

    const matches = await listMatches(entries, "su", "tr_zza");

    expect(matches.filter((match) => match.endsWith("derived"))).toHaveLength(10);
  });

  test("never drops an exact match for a derived one", async () => {
    const entries = [
      ...createNumberedEntries(48, "a", () => "su"),
      ...createNumberedEntries(15, "b", () => "soğuk su"),
    ];

    const matches = await listMatches(entries, "su", "tr_zza");

    expect(matches.filter((match) => match.endsWith("exact"))).toHaveLength(48);
  });
});

test("counts the exact matches and all the rows of the other direction", async () => {
  const entries = [createEntry("pird", "köprü"), createEntry("a", "köprücük"), createEntry("b", "taş köprü")];

  expect(await countMatches(openTestPack({ entries }), "köprü", "tr_zza")).toEqual({
    exactCount: 1,
    resultCount: 3,
  });
});
