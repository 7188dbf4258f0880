import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { readVerbStems } from "./read-verb-stems";

const HEADER = "infinitive,present_stems,past_stems\n";
const directory = mkdtempSync(path.join(tmpdir(), "verb-stems-"));

afterAll(() => rmSync(directory, { recursive: true }));

function readText(text) {
  const filePath = path.join(directory, "verb-stems.csv");
  writeFileSync(filePath, text);
  return readVerbStems(filePath);
}

test("reads one stem for each item of a list", async () => {
  expect(await readText(`${HEADER}vatene,va|vaj,va\n`)).toEqual([
    { stem: "va", tense: "present", infinitive: "vatene" },
    { stem: "vaj", tense: "present", infinitive: "vatene" },
    { stem: "va", tense: "past", infinitive: "vatene" },
  ]);
});

test("reads a file as a spreadsheet saves it", async () => {
  const expected = await readText(`${HEADER}wendene,wan,\n`);

  expect(await readText("\ufeffInfinitive;Present_Stems;Past_Stems\r\n;;\r\nWendene; wan;\r\n")).toEqual(expected);
});

test("names a row whose first column is no infinitive", async () => {
  await expect(readText(`${HEADER}wan,wendene,\n`)).rejects.toThrow(/"infinitive":"wan".*Expected an infinitive/s);
});

test("names the line of a row with too few columns", async () => {
  await expect(readText(`${HEADER}wendene\n`)).rejects.toThrow(/verb-stems\.csv: .* line 2/);
});
