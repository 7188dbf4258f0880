import { setUpTestServer } from "@/dev/testing/test-server";
import { createDocument, findDocument, listDocuments, updateDocument } from "./document-store";

const context = setUpTestServer();
const KEY = { kind: "guide_section", id: "vowels" };

beforeEach(() => createDocument(context.database, KEY, { title: "Ünlüler", parentId: null }, "Berfin"));

test("lists documents in order of creation", async () => {
  await createDocument(context.database, { ...KEY, id: "alphabet" }, { title: "Alfabe" }, "Roşan");

  expect(await listDocuments(context.database, "guide_section")).toMatchObject([
    { id: "vowels", content: { title: "Ünlüler", parentId: null } },
    { id: "alphabet", updatedBy: "Roşan" },
  ]);
});

test("refuses a second document with the same id", async () => {
  expect(await createDocument(context.database, KEY, { title: "Başka" }, "Roşan")).toBe("conflict");
});

test("keeps the first edit when a second one is based on the same revision", async () => {
  await updateDocument(context.database, { ...KEY, revision: 1 }, { content: { title: "İlk" } }, "Berfin");

  const result = await updateDocument(context.database, { ...KEY, revision: 1 }, { isDeleted: true }, "Roşan");

  expect(result).toBe("conflict");
  expect(await findDocument(context.database, KEY)).toMatchObject({ content: { title: "İlk" }, isDeleted: false });
});
