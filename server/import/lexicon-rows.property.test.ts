import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import unionBy from "lodash/unionBy";
import { GENDERS, WORD_TYPES } from "@/core/lexicon/entry";
import { entryFieldsSchema } from "@/core/lexicon/entry-fields";
import { mergeFile } from "@/dev/testing/test-lexicon-file";
import { getExportLabels } from "@/server/admin/transfer/field-messages";
import { formatLexiconTable } from "./export/format-lexicon-table";
import { writeWorkbook } from "./export/write-workbook";
import { LEXICON_FIELDS } from "./lexicon-fields";
import { LexiconFileError } from "./lexicon-file-error";

const PARAMETERS = { seed: 20270321, numRuns: 200 };

const text = fc
  .string({ unit: fc.constantFrom(..."aêıİş0 ,;\"'=-+@<&\\\t\n\u0302\u200B"), maxLength: 8 })
  .filter((value) => /[aêıİş0]/.test(value));
const texts = fc.array(text, { maxLength: 2 });
const entryFields = fc
  .record({
    headword: text,
    type: fc.constantFrom(...WORD_TYPES),
    gender: fc.constantFrom(...GENDERS),
    senses: fc.array(text, { minLength: 1, maxLength: 3 }),
    variants: texts,
    tags: texts,
    sources: texts,
    examples: fc.array(fc.record({ zazaki: text, turkish: text, source: fc.option(text) }), { maxLength: 3 }),
    excludeFromGames: fc.boolean(),
  })
  .map((fields) => entryFieldsSchema.parse(fields));
const entries = fc
  .array(entryFields, { minLength: 1, maxLength: 4 })
  .map((items) => items.map((fields, index) => ({ ...fields, id: `s${index}`, audioId: null })));

// Few distinct values, so that rows often share a headword.
const overlappingRows = fc.array(
  fc.tuple(
    fc.constantFrom("des", "dês"),
    fc.constantFrom("noun", "verb", ""),
    fc.constantFrom("eril", "dişil", ""),
    fc.constantFrom("on", "el", "duvar"),
  ),
  { minLength: 1, maxLength: 10 },
);

function exportTable(items, language = "tr") {
  return formatLexiconTable(
    items.map((entry) => ({ entry, revision: 1 })),
    getExportLabels(language),
  );
}

/** Returns the whole dictionary after importing `rows` into `existing`. */
async function importRows(rows, existing = []) {
  const result = await mergeFile(stringify([["headword", "type", "gender", "turkish"], ...rows]), { existing });
  return unionBy(result.entries, existing, "id").sort((first, second) => first.id.localeCompare(second.id));
}

test("valid entries survive a round trip through delimited text", async () => {
  const format = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    record_delimiter: fc.constantFrom("\n", "\r\n"),
    bom: fc.boolean(),
    quoted: fc.boolean(),
  });
  const property = fc.asyncProperty(entries, fc.constantFrom("tr", "en"), format, async (items, language, options) => {
    expect(await mergeFile(stringify(exportTable(items, language), options))).toEqual({ entries: items, errors: [] });
  });

  await fc.assert(property, PARAMETERS);
});

test("valid entries survive a round trip through a workbook", async () => {
  const property = fc.asyncProperty(entries, async (items) => {
    const workbook = await writeWorkbook([exportTable(items)]);

    expect(await mergeFile(workbook, { fileName: "export.xlsx" })).toEqual({ entries: items, errors: [] });
  });

  await fc.assert(property, { ...PARAMETERS, numRuns: 20 });
});

test("ids do not depend on the order of rows", async () => {
  const property = fc.asyncProperty(overlappingRows, async (rows) => {
    const ids = (await importRows(rows)).map(({ id }) => ({ id }));

    expect(await importRows(rows.toReversed())).toMatchObject(ids);
  });

  await fc.assert(property, PARAMETERS);
});

test("importing a file again changes nothing", async () => {
  const property = fc.asyncProperty(overlappingRows, overlappingRows, async (earlierRows, rows) => {
    const dictionary = await importRows(rows, await importRows(earlierRows));

    expect(await importRows(rows, dictionary)).toEqual(dictionary);
  });

  await fc.assert(property, PARAMETERS);
});

test("rows without an id remove no sense", async () => {
  const property = fc.asyncProperty(overlappingRows, overlappingRows, async (earlierRows, rows) => {
    const existing = await importRows(earlierRows);

    const dictionary = await importRows(rows, existing);

    for (const { id, senses } of existing) {
      expect(dictionary.find((entry) => entry.id === id).senses.slice(0, senses.length)).toEqual(senses);
    }
  });

  await fc.assert(property, PARAMETERS);
});

test("arbitrary rows give valid entries, row errors or a coded file error", async () => {
  const cell = fc.oneof(
    text,
    fc.constantFrom("", "", "1", "m", "noun", "|", "constructor"),
    fc.string({ unit: "binary" }),
  );
  const property = fc.asyncProperty(fc.array(fc.array(cell)), async (rows) => {
    const header = [...new Set(["headword", "turkish", ...LEXICON_FIELDS])];

    const result = await mergeFile([header, ...rows].join("\n")).catch((error) => error);

    expect(
      result instanceof LexiconFileError || result.entries.every((entry) => entryFieldsSchema.safeParse(entry).success),
    ).toBe(true);
  });

  await fc.assert(property, PARAMETERS);
});
