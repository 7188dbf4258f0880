import { mergeFile } from "@/dev/testing/test-lexicon-file";
import { writeWorkbook } from "./export/write-workbook";
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS } from "./table";

const CLEAN_CSV = 'headword,turkish\nsere,"baş, kafa"\nçim,göz\n';
const CLEAN_ROWS = [
  ["headword", "turkish"],
  ["sere", "baş, kafa"],
  ["çim", "göz"],
];
const EXPECTED_RESULT = {
  entries: [
    { headword: "sere", senses: ["baş, kafa"] },
    { headword: "çim", senses: ["göz"] },
  ],
  errors: [],
};
const WINDOWS_1254_CSV = Buffer.from(CLEAN_CSV.replace("ş", "\xFE"), "latin1");

test.each([
  ["commas", CLEAN_CSV],
  ["semicolons", "headword;turkish\nsere;baş, kafa\nçim;göz"],
  ["tabs", "headword\tturkish\nsere\tbaş, kafa\nçim\tgöz"],
  ["a byte order mark", `\uFEFF${CLEAN_CSV}`],
  ["mixed line endings", 'headword,turkish\r\nsere,"baş, kafa"\nçim,göz\r'],
  ["empty rows", '\n,\nheadword,turkish\n\nsere,"baş, kafa"\n , \nçim,göz\n\n'],
  ["a title above the header", `Kelimeler; 2027, ilk liste\n\n${CLEAN_CSV}`],
  ["Turkish headers in upper case", CLEAN_CSV.replace("headword,turkish", "ZAZACA,TÜRKÇE")],
  ["decomposed letters", CLEAN_CSV.normalize("NFD")],
  ["stray and invisible spaces", 'headword , turkish\nse\u200Bre , "baş,\u00A0 kafa"\nçim,göz '],
  ["a repeated header", 'headword,turkish\nsere,"baş, kafa"\nheadword,turkish\nçim,göz'],
  ["an unknown column", 'no,turkish,headword\n1,"baş, kafa",sere\n2,göz,çim'],
])("reads a file with %s", async (_, text) => {
  expect(await mergeFile(text)).toMatchObject(EXPECTED_RESULT);
});

test.each([
  ["windows-1254", WINDOWS_1254_CSV],
  ["utf-16le", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le")],
])("reads text in the selected encoding %s", async (encoding, bytes) => {
  expect(await mergeFile(bytes, { encoding })).toMatchObject(EXPECTED_RESULT);
});

test("reads every sheet that has the required columns", async () => {
  const [header, firstRow, secondRow] = CLEAN_ROWS;
  const workbook = await writeWorkbook([[["Açıklama"]], [header, firstRow], [header, secondRow]]);

  expect(await mergeFile(workbook, { fileName: "words.XLSX" })).toMatchObject(EXPECTED_RESULT);
});

test("reads mapped columns in place of aliased ones", async () => {
  const text = "kurdish\tword\tanlam\nsere\thead\tbaş, kafa\nçim\teye\tgöz";

  expect(await mergeFile(text, { mapping: { headword: "Kurdish" } })).toMatchObject(EXPECTED_RESULT);
});

test("keeps quotes inside an unquoted cell", async () => {
  const { entries } = await mergeFile('headword\tturkish\nawe\tbkz. "aw"');

  expect(entries[0].senses).toEqual(['bkz. "aw"']);
});

test("counts empty lines and line breaks inside cells in line numbers", async () => {
  const { errors } = await mergeFile('headword,turkish\r\n\r\nsere,"baş\r\nkafa"\r\nçim,');

  expect(errors).toMatchObject([{ line: 5 }]);
});

test("reports the row number that a spreadsheet shows", async () => {
  const workbook = await writeWorkbook([[[""], ["headword", "turkish"], [""], ["çim", ""]]]);

  expect((await mergeFile(workbook, { fileName: "words.xlsx" })).errors).toMatchObject([{ line: 4 }]);
});

test.each([
  ["invalid_encoding", WINDOWS_1254_CSV, { value: "utf-8" }],
  ["unclosed_quote", 'headword,turkish\nawe,su\nsere,"baş\nçim,göz', { line: 3 }],
  ["unclosed_quote", 'headword,turkish\nawe,"su\nçim,göz\nsere,"baş"', { line: 2 }],
  ["no_rows", "", {}],
  ["no_rows", "headword,turkish\n", {}],
  ["missing_column", "Liste\nkurdish,turkish\nawe,su", { line: 2, value: "headword" }],
  ["duplicate_column", "Zazaca,Türkçe,Anlam\nawe,su,ab", { line: 1, value: "Türkçe, Anlam" }],
])("refuses a file with the cause %s (case %#)", async (code, content, details) => {
  await expect(mergeFile(content)).rejects.toMatchObject({ code, details });
});

test.each([
  ["words.xls", "unsupported_format"],
  ["words.xlsx", "invalid_workbook"],
])("refuses text named %s", async (fileName, code) => {
  await expect(mergeFile(CLEAN_CSV, { fileName })).rejects.toMatchObject({ code });
});

test("refuses a table over the row limit", async () => {
  await expect(mergeFile("a\n".repeat(MAX_TABLE_ROWS + 1))).rejects.toMatchObject({ code: "too_many_rows" });
});

test("refuses a table over the size limit", async () => {
  await expect(mergeFile(Buffer.alloc(MAX_TABLE_BYTES + 1))).rejects.toMatchObject({ code: "file_too_large" });
});
