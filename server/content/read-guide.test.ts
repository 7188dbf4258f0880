import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readGuide } from "./read-guide";
import { CONTENT_DIRECTORY } from "./read-reference-content";

const PLURAL = "# Çoğul\n\nMetin.\n";

async function readGuideFiles(files, sectionIds = ["plural"]) {
  const directory = await mkdtemp(path.join(tmpdir(), "cekuye-guide-"));
  const contents = JSON.stringify([{ id: "nouns", title: "Adlar", sectionIds }]);
  for (const [fileName, content] of Object.entries({ "contents.json": contents, ...files })) {
    await writeFile(path.join(directory, fileName), content);
  }
  return readGuide(directory).finally(() => rm(directory, { recursive: true }));
}

test("reads at least 15 sections from the starter guide", async () => {
  const guide = await readGuide(path.join(CONTENT_DIRECTORY, "guide"));

  expect(guide.filter((section) => section.parentId !== null).length).toBeGreaterThanOrEqual(15);
});

test("keeps a section's id when the sections are reordered", async () => {
  const guide = await readGuideFiles({ "plural.md": PLURAL, "ezafe.md": "# İzafe\nMetin." }, ["ezafe", "plural"]);

  expect(guide.at(-1)).toEqual({ id: "plural", parentId: "nouns", order: 1, title: "Çoğul", body: "Metin." });
});

test("reads a file with a byte order mark, CRLF and decomposed letters like a clean one", async () => {
  const text = `\uFEFF${PLURAL.replaceAll("\n", "\r\n").normalize("NFD")}`;

  expect(await readGuideFiles({ "plural.md": text })).toEqual(await readGuideFiles({ "plural.md": PLURAL }));
});

test.each([
  ["unsupported syntax", { "plural.md": `${PLURAL}\n![resim](a.png)` }, /plural\.md: unsupported .*a\.png/],
  ["a missing title", { "plural.md": "Metin." }, /plural\.md: expected a first line/],
  ["bytes that are not UTF-8", { "plural.md": Buffer.from(PLURAL, "latin1") }, /plural\.md: .*utf-8/],
  ["a missing file", {}, /plural\.md: ENOENT/],
  ["an unlisted file", { "plural.md": PLURAL, "ezafe.md": PLURAL }, /contents\.json: no chapter lists ezafe\.md/],
  ["invalid JSON", { "contents.json": "[{" }, /contents\.json: .*JSON/],
])("names the file and the cause for %s", async (_description, files, expectedMessage) => {
  await expect(readGuideFiles(files)).rejects.toThrow(expectedMessage);
});

test("refuses a section that is listed twice", async () => {
  await expect(readGuideFiles({ "plural.md": PLURAL }, ["plural", "plural"])).rejects.toThrow('duplicate id "plural"');
});
