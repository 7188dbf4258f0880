import { readSheet } from "read-excel-file/node";
import { createSampleClip } from "@/dev/sample-clips/sample-clips";
import { createZip } from "@/dev/testing/create-zip";
import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { getExportLabels } from "@/server/admin/transfer/field-messages";
import { findClip, storeClip } from "@/server/dictionary/clip-store";
import { searchEntries } from "@/server/dictionary/entry-search";
import { findEntry, insertEntries, updateEntry } from "@/server/dictionary/entry-store";
import { exportInvalidRows, exportLexicon } from "@/server/import/export/export-workbooks";
import { applyImport } from "./apply-import";
import { createImport, findImport } from "./import-store";
import { previewImport } from "./preview-import";
import { listInvalidRows } from "./preview-store";
import { undoImport } from "./undo-import";

const context = setUpTestServer();
const CSV = "headword,type,turkish\nmase,noun,balık\nawe,noun,su\nnan,noun,ekmek\nçim,şey,göz";
const ORIGINAL_SENSES = { mase: ["masa"], nan: ["ekmek"] };

beforeEach(() => insertEntries(context.database, [createEntry("mase", "masa"), createEntry("nan", "ekmek")], "Berfin"));

async function previewFile(content, fileName = "words.csv") {
  const importId = await createImport(context.database, fileName, [Buffer.from(content)], "Roşan");
  await previewImport(context.database, importId, jest.fn());
  return findImport(context.database, importId);
}

function confirmPreview({ id, previewedAt }) {
  return applyImport(context.database, id, previewedAt, "Roşan");
}

async function importFile(content, fileName) {
  const preview = await previewFile(content, fileName);
  await confirmPreview(preview);
  return preview.id;
}

async function getSensesByHeadword() {
  const { entries } = await searchEntries(context.database, { query: "", filter: "all", pageNumber: 1 });
  return Object.fromEntries(entries.map((entry) => [entry.headword, entry.senses]));
}

describe("a preview", () => {
  test("counts what is new, changed, unchanged and invalid", async () => {
    expect((await previewFile(CSV)).summary.counts).toEqual({ new: 1, changed: 1, unchanged: 1, invalid: 1 });
  });

  test("changes no entry", async () => {
    await previewFile(CSV);

    expect(await getSensesByHeadword()).toEqual(ORIGINAL_SENSES);
  });

  test("finds nothing to change in a file that was imported", async () => {
    await importFile(CSV);

    expect((await previewFile(CSV)).summary.counts).toMatchObject({ new: 0, changed: 0, unchanged: 3 });
  });
});

describe("confirming", () => {
  test("writes the valid rows", async () => {
    await importFile(CSV);

    expect(await getSensesByHeadword()).toEqual({ awe: ["su"], mase: ["masa", "balık"], nan: ["ekmek"] });
  });

  test("applies a preview once when it is confirmed twice", async () => {
    const preview = await previewFile(CSV);

    const results = await Promise.all([confirmPreview(preview), confirmPreview(preview)]);

    expect(results.sort()).toEqual(["applied", "replaced"]);
  });

  test("writes nothing when one of the entries was edited after the preview", async () => {
    const preview = await previewFile(CSV);
    await updateEntry(context.database, { id: "mase", revision: 1 }, { headword: "masê" }, "Berfin");

    expect(await confirmPreview(preview)).toBe("outdated");
    expect(await getSensesByHeadword()).toEqual({ masê: ["masa"], nan: ["ekmek"] });
  });

  test("does not duplicate an entry that was created after the preview", async () => {
    const preview = await previewFile(CSV);
    await insertEntries(context.database, [createEntry("awe", "su")], "Berfin");

    expect(await confirmPreview(preview)).toBe("outdated");
  });
});

describe("undoing", () => {
  test("deletes the new entries and reverts the changed ones", async () => {
    await undoImport(context.database, await importFile(CSV), "Roşan");

    expect(await getSensesByHeadword()).toEqual(ORIGINAL_SENSES);
  });

  test("keeps an entry that was edited after the import", async () => {
    const importId = await importFile(CSV);
    await updateEntry(context.database, { id: "mase", revision: 2 }, { senses: ["sofra"] }, "Berfin");

    expect(await undoImport(context.database, importId, "Roşan")).toEqual({ revertedCount: 1, keptCount: 1 });
    expect(await getSensesByHeadword()).toEqual({ mase: ["sofra"], nan: ["ekmek"] });
  });

  test("is refused after a later import", async () => {
    const importId = await importFile(CSV);
    await importFile("headword,turkish\npird,köprü");

    expect(await undoImport(context.database, importId, "Roşan")).toBeNull();
  });
});

describe("a zip", () => {
  test("gives its clip to an entry, whatever the case and composition of the file name", async () => {
    const zip = await createZip({
      "kayıt/words.csv": "headword,type,turkish,audio\nmase,noun,balık,ses\\masê.mp3",
      ["kayıt/ses/Masê.MP3".normalize("NFD")]: createSampleClip(1),
      "__MACOSX/kayıt/._words.csv": "",
    });

    await importFile(zip, "words.zip");

    const { audioId } = await findEntry(context.database, "mase");
    expect(await findClip(context.database, audioId)).toEqual(createSampleClip(1));
  });

  test("has an invalid row for each missing or undecodable audio file", async () => {
    const zip = await createZip({
      "words.csv": "headword,turkish,audio\nawe,su,../a.wav\nçim,göz,b.mp3",
      "b.mp3": "text",
    });

    const { id } = await previewFile(zip, "words.zip");

    expect(await listInvalidRows(context.database, id, { offset: 0, limit: 10 })).toMatchObject([
      { line: 2, code: "missing_audio" },
      { line: 3, code: "invalid_audio" },
    ]);
  });

  test("is refused with two tables", async () => {
    const zip = await createZip({ "a.csv": CSV, "b.csv": CSV });

    await expect(previewFile(zip, "words.zip")).rejects.toMatchObject({ code: "archive_table_count" });
  });

  test("is refused when it is truncated", async () => {
    const zip = await createZip({ "words.csv": CSV });

    await expect(previewFile(zip.subarray(0, -10), "words.zip")).rejects.toMatchObject({ code: "invalid_archive" });
  });

  test("is refused when an entry fails its checksum", async () => {
    const zip = await createZip({ "words.csv": CSV });
    zip.write("x", zip.indexOf("ekmek"));

    await expect(previewFile(zip, "words.zip")).rejects.toMatchObject({ code: "invalid_archive" });
  });
});

describe("an export", () => {
  test("imports without changing anything", async () => {
    const audioId = await storeClip(context.database, createSampleClip(1));
    await insertEntries(context.database, [createEntry("-êr", "=1+1", { id: "007", audioId })], "Berfin");

    const { summary } = await previewFile(await exportLexicon(context.database, getExportLabels("tr")), "export.xlsx");

    expect(summary.counts).toEqual({ new: 0, changed: 0, unchanged: 3, invalid: 0 });
  });

  test("of invalid rows has their line, cause and original cells", async () => {
    const labels = { lineHeader: "Row", causeHeader: "Cause", causes: { unknown_type: "Unknown type" } };

    const workbook = await exportInvalidRows(context.database, await importFile(CSV), labels);

    expect(await readSheet(workbook)).toEqual([
      ["Row", "Cause", "headword", "type", "turkish"],
      ["5", "type: Unknown type", "çim", "şey", "göz"],
    ]);
  });
});
