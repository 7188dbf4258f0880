import { listGuideSections } from "@/core/guide/guide-queries";
import { openTestPack } from "@/dev/testing/test-pack";
import { createGuide } from "@/dev/testing/test-reference-content";
import { setUpTestServer } from "@/dev/testing/test-server";
import { createDocument } from "@/server/dictionary/document-store";
import { readGuideAndCalendar } from "@/server/dictionary/reference-documents";

const TITLES = ["Cins", "Çoğul", "İzafe"];
const FORM = { revision: 1, parentId: "nouns", title: "Tamlama", body: "Yeni _dewe_ metni." };

const context = setUpTestServer();

beforeEach(async () => {
  const verbs = { id: "verbs", parentId: null, order: 1, title: "Fiiller", body: "" };
  for (const section of [...createGuide({ Cins: "Bir.", Çoğul: "İki.", İzafe: "Üç." }), verbs]) {
    await createDocument(context.database, { kind: "guide_section", id: section.id }, section, "Berfin");
  }
});

/** Returns the section titles that the next release would contain. */
async function listPackTitles() {
  const sections = await listGuideSections(openTestPack(await readGuideAndCalendar(context.database)));
  return sections.map((section) => section.title);
}

test("adds a new section at the end of its chapter", async () => {
  await context.postForm("/admin/guide/new", FORM);

  expect(await listPackTitles()).toEqual([...TITLES, "Tamlama"]);
});

test("lists a new chapter", async () => {
  await context.postForm("/admin/guide/new", { title: "Sıfatlar" });

  expect((await context.getPage("/admin/guide")).body).toContain("Sıfatlar</a></h2>");
});

test("keeps the position of an edited section", async () => {
  await context.postForm("/admin/guide/cins", FORM);

  expect(await listPackTitles()).toEqual(["Tamlama", "Çoğul", "İzafe"]);
});

test("previews a section without saving it", async () => {
  const { body } = await context.postForm("/admin/guide/cins", { ...FORM, intent: "preview" });

  expect(body).toContain('<span lang="zza">dewe</span>');
  expect(await listPackTitles()).toEqual(TITLES);
});

test("shows escaped HTML as text in the preview", async () => {
  const { body } = await context.postForm("/admin/guide/cins", { ...FORM, body: "\\<img src=x>", intent: "preview" });

  expect(body).toContain("<span>&lt;</span><span>img src=x&gt;</span>");
});

test("names unsupported Markdown and keeps the typed text", async () => {
  const { statusCode, body } = await context.postForm("/admin/guide/cins", { ...FORM, body: "Giriş.\n\n### Alt" });

  expect(statusCode).toBe(400);
  expect(body).toContain("iki diyezle (##) başlat: “### Alt”");
  expect(body).toContain("Giriş.\n\n### Alt</textarea>");
});

test.each([
  ["an empty title", "cins", { ...FORM, title: " " }],
  ["an empty body", "cins", { ...FORM, body: "" }],
  ["a body over the limit", "cins", { ...FORM, body: "a".repeat(20_001) }],
  ["a section as the parent", "cins", { ...FORM, parentId: "izafe" }],
  ["a section without a parent", "cins", { revision: 1, title: "Cins" }],
  ["a chapter with a parent", "verbs", FORM],
])("refuses %s", async (_description, id, fields) => {
  expect((await context.postForm(`/admin/guide/${id}`, fields)).statusCode).toBe(400);
});

test("shows both texts when another editor saved first", async () => {
  await context.postForm("/admin/guide/cins", { ...FORM, body: "İlk kayıt." });

  const { statusCode, body } = await context.postForm("/admin/guide/cins", { ...FORM, body: "İkinci kayıt." });

  expect(statusCode).toBe(409);
  expect(body).toMatch(/name="revision" value="2".*İkinci kayıt\.<\/textarea>.*İlk kayıt\.<\/pre>/s);
});

test("moves a section past a deleted sibling", async () => {
  await context.postForm("/admin/guide/cogul/delete?revision=1");

  await context.postForm("/admin/guide/izafe/move-up?revision=1");

  expect(await listPackTitles()).toEqual(["İzafe", "Cins"]);
});

test("moves a chapter with its sections", async () => {
  await context.postForm("/admin/guide/new", { ...FORM, parentId: "verbs", title: "Emir" });

  await context.postForm("/admin/guide/nouns/move-down?revision=1");

  expect(await listPackTitles()).toEqual(["Emir", ...TITLES]);
});

test("moves a section once when two editors press the same arrow", async () => {
  const url = "/admin/guide/cins/move-down?revision=1";

  await Promise.all([context.postForm(url), context.postForm(url)]);

  expect(await listPackTitles()).toEqual(["Çoğul", "Cins", "İzafe"]);
});

test("leaves the first section in place when it is moved up", async () => {
  await context.postForm("/admin/guide/cins/move-up?revision=1");

  expect(await listPackTitles()).toEqual(TITLES);
});

test("restores a deleted section at its position", async () => {
  await context.postForm("/admin/guide/cogul/delete?revision=1");

  await context.postForm("/admin/guide/cogul/restore?revision=2");

  expect(await listPackTitles()).toEqual(TITLES);
});

test("does not delete a section that changed after the editor opened it", async () => {
  await context.postForm("/admin/guide/cins", FORM);

  await context.postForm("/admin/guide/cins/delete?revision=1");

  expect(await listPackTitles()).toContain("Tamlama");
});

test("warns that the sections of a deleted chapter are not published", async () => {
  await context.postForm("/admin/guide/nouns/delete?revision=1");

  expect((await context.getPage("/admin/guide")).body).toContain("bölümleri yayımlanmaz");
});

test.each(["unknown", "%00"])("replies 404 for the section id %s", async (id) => {
  expect((await context.getPage(`/admin/guide/${id}`)).statusCode).toBe(404);
});
