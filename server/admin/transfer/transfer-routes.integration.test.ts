import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { insertEntries } from "@/server/dictionary/entry-store";
import { createImport, findImport, listRecentImports } from "@/server/import/staging/import-store";
import { previewImport } from "@/server/import/staging/preview-import";
import { MAX_TABLE_BYTES } from "@/server/import/table";
import { getImportPath, TRANSFER_PATHS } from "./transfer-paths";

const context = setUpTestServer();

async function createPreview(csv) {
  const importId = await createImport(context.database, "<b>.csv", [Buffer.from(csv)], "Berfin");
  await previewImport(context.database, importId, jest.fn());
  return importId;
}

test.each([
  ["words.pdf", 10, "unsupported_format"],
  ["words.csv", MAX_TABLE_BYTES + 1, "file_too_large"],
])("refuses %s of %d bytes as %s and stores nothing", async (fileName, sizeBytes, error) => {
  const form = new FormData();
  form.append("file", new Blob([Buffer.alloc(sizeBytes)]), fileName);

  const response = await context.postForm(TRANSFER_PATHS.imports, form);

  expect(response.headers.location).toBe(`/admin/transfer?error=${error}`);
  expect(await listRecentImports(context.database)).toEqual([]);
});

test("shows markup in a file name, a header and a cell as text", async () => {
  const importId = await createPreview("headword,turkish,<b>\n<b>awe,su,<b>");

  const { body } = await context.getPage(getImportPath(importId));

  expect(body).toContain("&lt;b&gt;awe");
  expect(body).not.toContain("<b>");
});

test("does not show the kept senses of a changed entry as removed", async () => {
  await insertEntries(context.database, [createEntry("mase", "masa")], "Berfin");
  const importId = await createPreview("headword,type,turkish\nmase,noun,balık");

  const { body } = await context.getPage(getImportPath(importId));

  expect(body).toContain("balık</ins>");
  expect(body).not.toContain("</del>");
});

test("says that a table's audio files need a zip", async () => {
  const importId = await createPreview("headword,turkish,audio\nawe,su,awe.wav");

  expect((await context.getPage(getImportPath(importId))).body).toContain("1 satırın ses dosyası alınmayacak");
});

test("refuses one field for two columns", async () => {
  const importId = await createPreview("headword,turkish\nawe,su");

  const response = await context.postForm(getImportPath(importId, "settings"), { fields: ["turkish", "turkish"] });

  expect(response.statusCode).toBe(400);
  expect(response.body).toContain("“Türkçe” alanını yalnızca bir sütun için seç.");
});

test("deletes a discarded import", async () => {
  const importId = await createPreview("headword,turkish\nawe,su");

  await context.postForm(getImportPath(importId, "discard"));

  expect(await findImport(context.database, importId)).toBeNull();
});

test.each(["7", "abc", "99999999999"])("replies 404 for the unknown import %s", async (importId) => {
  expect((await context.getPage(getImportPath(importId))).statusCode).toBe(404);
});
