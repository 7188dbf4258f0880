import { mergeFile } from "@/dev/testing/test-lexicon-file";

test("reads every field of a row", async () => {
  const { entries } = await mergeFile(
    "Kimlik;Zazaca;Tür;Cins;Türkçe;Varyantlar;Etiketler;Örnek;Örnek çevirisi;Örnek kaynağı;Kaynak;Oyun dışı\n" +
      "s1;awe;İSİM;Dişil;su, ab;aw | owe|;doğa;Awe weş a.;Su güzel.;Derleme;Liste A|Liste B;EVET",
  );

  expect(entries).toEqual([
    {
      id: "s1",
      headword: "awe",
      type: "noun",
      gender: "f",
      senses: ["su, ab"],
      variants: ["aw", "owe"],
      tags: ["doğa"],
      examples: [{ zazaki: "Awe weş a.", turkish: "Su güzel.", source: "Derleme" }],
      sources: ["Liste A", "Liste B"],
      audioId: null,
      excludeFromGames: true,
    },
  ]);
});

test("reads a dash as an example without a source", async () => {
  const { entries } = await mergeFile("headword,turkish,example,example_turkish,example_source\nawe,su,awe,su,-");

  expect(entries).toMatchObject([{ examples: [{ source: null }] }]);
});

test("reads a dash as an empty optional cell", async () => {
  const { entries } = await mergeFile("headword,turkish,type,gender,variants,example\nawe,su,-,-,–,-");

  expect(entries).toMatchObject([{ type: "unspecified", gender: "none", variants: [], examples: [] }]);
});

test.each([
  ["headword", "", "required"],
  ["turkish", "", "required"],
  ["headword", "a".repeat(121), "too_long"],
  ["turkish", "???", "no_letters"],
  ["headword", "Ã§im", "garbled_text"],
  ["turkish", "s\0u\0", "garbled_text"],
  ["headword", "#AD?", "formula_error"],
  ["id", "a b", "invalid_id"],
  ["revision", "1.5", "invalid_revision"],
  ["Tür", "şey", "unknown_type"],
  ["Cins", "q", "unknown_gender"],
  ["exclude_from_games", "belki", "invalid_flag"],
])("reports column %s with value %j as %s", async (column, value, code) => {
  const cells = { headword: "awe", turkish: "su", [column]: value };

  const { errors } = await mergeFile(`${Object.keys(cells).join()}\n${Object.values(cells).join()}`);

  expect(errors).toEqual([{ line: 2, column, value, code }]);
});

test("requires the translation of an example", async () => {
  const { errors } = await mergeFile("headword,turkish,example_zazaki,example_turkish\nawe,su,Awe weş a.,");

  expect(errors).toMatchObject([{ column: "example_turkish", code: "required" }]);
});

test("reports an unquoted comma instead of dropping the text after it", async () => {
  const { errors } = await mergeFile("headword,turkish\nsere,baş, kafa");

  expect(errors).toEqual([{ line: 2, column: "3", value: "kafa", code: "extra_cells" }]);
});
