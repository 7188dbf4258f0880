import { mergeFile } from "@/dev/testing/test-lexicon-file";
import { createEntry } from "@/dev/testing/test-pack";

const HEADER = "headword,type,gender,turkish\n";
const MASE = createEntry("mase", "masa", {
  id: "s1",
  variants: ["masa"],
  examples: [{ zazaki: "mase", turkish: "masa", source: "Derleme" }],
  audioId: "0123456789abcdef",
});

describe("rows without an id", () => {
  test("form one entry per headword, type and gender, and repeated senses collapse", async () => {
    const { entries } = await mergeFile(`${HEADER}des,num,,on\ndês,num,,duvar\ndes,noun,,el\ndes,num,,10\ndes,num,,on`);

    expect(entries.map((entry) => entry.senses)).toEqual([["on", "10"], ["duvar"], ["el"]]);
  });

  test("join the only candidate when they have no gender", async () => {
    const { entries } = await mergeFile(`${HEADER}nan,noun,,yemek\nnan,noun,eril,ekmek`);

    expect(entries).toMatchObject([{ gender: "m", senses: ["yemek", "ekmek"] }]);
  });

  test("stay apart without a gender when both genders are candidates", async () => {
    const { entries } = await mergeFile(`${HEADER}mase,noun,eril,balık\nmase,noun,dişil,masa\nmase,noun,,maşa`);

    expect(entries.map((entry) => entry.gender)).toEqual(["m", "f", "none"]);
  });

  test("only add to an existing entry", async () => {
    const { entries } = await mergeFile("headword,type,turkish,variants\nmase,noun,balık,", { existing: [MASE] });

    expect(entries).toEqual([{ ...MASE, senses: ["masa", "balık"] }]);
  });

  test("add their gender to an entry that has none", async () => {
    const { entries } = await mergeFile(`${HEADER}mase,noun,dişil,masa`, { existing: [MASE] });

    expect(entries).toEqual([{ ...MASE, gender: "f" }]);
  });

  test("match an entry by its sense when they have no type", async () => {
    expect((await mergeFile("headword,turkish\nmase,masa", { existing: [MASE] })).entries).toEqual([MASE]);
  });

  test("are invalid when several entries match equally", async () => {
    const existing = [MASE, createEntry("mase", "balık")];

    expect((await mergeFile(`${HEADER}mase,noun,,maşa`, { existing })).errors).toMatchObject([
      { code: "ambiguous_entry" },
    ]);
  });

  test("do not take the id of an entry whose headword was corrected", async () => {
    const text = `${HEADER}awe,noun,,su`;
    const [original] = (await mergeFile(text)).entries;

    const { entries } = await mergeFile(text, { existing: [{ ...original, headword: "awke" }] });

    expect(entries[0].id).not.toBe(original.id);
  });
});

describe("rows with an id", () => {
  test("replace the fields that have a column and keep the others", async () => {
    const { entries } = await mergeFile("id,headword,turkish,variants\ns1,masê,sofra,", { existing: [MASE] });

    expect(entries).toEqual([{ ...MASE, headword: "masê", senses: ["sofra"], variants: [] }]);
  });

  test("keep the clip when the audio cell is empty", async () => {
    expect((await mergeFile("id,headword,turkish,audio\ns1,mase,masa,", { existing: [MASE] })).entries).toEqual([MASE]);
  });

  test("keep the source of an example when the file has no column for it", async () => {
    const text = "id,headword,turkish,example_zazaki,example_turkish\ns1,mase,masa,mase,masa";

    expect((await mergeFile(text, { existing: [MASE] })).entries).toEqual([MASE]);
  });

  test("conflict when their revision is stale", async () => {
    const result = await mergeFile("id,revision,headword,turkish\ns1,1,mase,sofra", {
      existing: [{ ...MASE, revision: 2 }],
    });

    expect(result).toMatchObject({ entries: [], errors: [{ code: "stale_revision" }] });
  });

  test("do not conflict when they are stale but change nothing", async () => {
    const result = await mergeFile("id,revision,headword,turkish\ns1,1,mase,masa", {
      existing: [{ ...MASE, revision: 2 }],
    });

    expect(result).toEqual({ entries: [MASE], errors: [] });
  });

  test("are all rejected when one is invalid", async () => {
    const result = await mergeFile("id,headword,type,turkish\ns1,mase,noun,sofra\ns1,mase,nuon,masa", {
      existing: [MASE],
    });

    expect(result).toMatchObject({ entries: [], errors: [{ code: "invalid_sibling" }, { code: "unknown_type" }] });
  });

  test("must agree on the headword", async () => {
    const { errors } = await mergeFile("id,headword,turkish\ns1,mase,masa\ns1,awe,su");

    expect(errors[1]).toEqual({ line: 3, column: "headword", value: "awe", code: "inconsistent_entry" });
  });

  test("cannot give the id of a deleted entry to another word", async () => {
    const { errors } = await mergeFile("id,headword,turkish\ns1,awe,su", { existing: [{ ...MASE, isDeleted: true }] });

    expect(errors).toMatchObject([{ code: "id_taken" }]);
  });
});

describe("a row with a numeric id", () => {
  const existing = [{ ...MASE, id: "1" }];

  test("does not replace an unrelated word with the same row number", async () => {
    const { errors } = await mergeFile("id,headword,turkish\n1,awe,su", { existing });

    expect(errors).toMatchObject([{ code: "id_taken" }]);
  });

  test("corrects a headword", async () => {
    const { entries } = await mergeFile("id,headword,turkish\n1,masa,masa", { existing });

    expect(entries).toMatchObject([{ id: "1", headword: "masa" }]);
  });
});
