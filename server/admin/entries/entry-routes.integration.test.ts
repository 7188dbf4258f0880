import { createSampleClip } from "@/dev/sample-clips/sample-clips";
import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { storeClip } from "@/server/dictionary/clip-store";
import { findEntry, insertEntries, updateEntry } from "@/server/dictionary/entry-store";

const FORM_FIELDS = { revision: 1, headword: "pird", type: "noun", gender: "m", senses: "köprü" };

const context = setUpTestServer();
let audioId;

beforeEach(async () => {
  audioId = await storeClip(context.database, createSampleClip(0));
  await insertEntries(context.database, [createEntry("pird", "köprü", { audioId })], "deniz");
});

function saveEntry(fields) {
  return context.postForm("/admin/entries/pird", { ...FORM_FIELDS, ...fields });
}

function loadEntry() {
  return findEntry(context.database, "pird");
}

test("reads one list item per line and skips blank lines", async () => {
  await saveEntry({ senses: "köprü, geçit\r\n\r\n  viyadük " });

  expect((await loadEntry()).senses).toEqual(["köprü, geçit", "viyadük"]);
});

test("saves the filled example rows and skips the empty one", async () => {
  await saveEntry({
    exampleZazaki: ["No pird kehen o.", ""],
    exampleTurkish: ["Bu köprü eski.", ""],
    exampleSource: ["Derleme", ""],
  });

  expect((await loadEntry()).examples).toEqual([
    { zazaki: "No pird kehen o.", turkish: "Bu köprü eski.", source: "Derleme" },
  ]);
});

test("excludes the entry from games", async () => {
  await saveEntry({ excludeFromGames: "on" });

  expect((await loadEntry()).excludeFromGames).toBe(true);
});

test("keeps the clip when the text is saved", async () => {
  await saveEntry({ tags: "yol" });

  expect(await loadEntry()).toMatchObject({ revision: 2, audioId });
});

test("returns an invalid form with the typed text", async () => {
  const response = await saveEntry({ exampleZazaki: "No pird kehen o.", exampleTurkish: "" });

  expect(response).toMatchObject({ statusCode: 400, body: expect.stringContaining("No pird kehen o.</textarea>") });
});

test("removes the clip", async () => {
  await context.postForm("/admin/entries/pird/remove-audio?revision=1");

  expect((await loadEntry()).audioId).toBeNull();
});

test("refuses to delete an entry that has changed since the page was opened", async () => {
  await updateEntry(context.database, { id: "pird", revision: 1 }, { tags: ["yol"] }, "deniz");

  const response = await context.postForm("/admin/entries/pird/delete?revision=1");

  expect(response.cookies[0].value).toContain("az önce değişti");
  expect((await loadEntry()).isDeleted).toBe(false);
});

test.each([
  ["is not audio", 100, "ses olarak okunamadı"],
  ["exceeds 10 MB", 11 * 1024 * 1024, "çok büyük"],
])("keeps the clip and names the cause when an upload %s", async (_cause, sizeBytes, expectedText) => {
  const body = new FormData();
  body.set("audio", new File([Buffer.alloc(sizeBytes, "text")], "pird.mp3"));

  const response = await context.postForm("/admin/entries/pird/audio?revision=1", body);

  expect(response.cookies[0].value).toContain(expectedText);
  expect((await loadEntry()).audioId).toBe(audioId);
});

test("lists another entry with the same spelling", async () => {
  await insertEntries(context.database, [createEntry("pırd", "geçit")], "deniz");

  expect((await context.getPage("/admin/entries/pird")).body).toContain("geçit");
});

test.each(["/admin/entries/unknown", "/admin/entries/%00", "/admin/clips/ab12"])("replies 404 for %s", async (url) => {
  expect((await context.getPage(url)).statusCode).toBe(404);
});

test.each(["query=%25_%00", "page=-1", "page=2000000000", "filter=unknown"])("lists entries for %s", async (query) => {
  expect((await context.getPage(`/admin/entries?${query}`)).statusCode).toBe(200);
});
