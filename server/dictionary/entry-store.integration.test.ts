import { createEntry as createTestEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { listEntryRevisions } from "./entry-history";
import { createEntry, deleteEntry, findEntry, insertEntries, restoreEntry, updateEntry } from "./entry-store";

const context = setUpTestServer();
const AWE = createTestEntry("awe", "su");

beforeEach(() => insertEntries(context.database, [AWE], "Berfin"));

test("gives a created entry an id of its own", async () => {
  const entryId = await createEntry(context.database, AWE, "Roşan");

  expect(await findEntry(context.database, entryId)).toMatchObject({ ...AWE, id: entryId, updatedBy: "Roşan" });
});

test("records who changed what", async () => {
  await updateEntry(context.database, { id: "awe", revision: 1 }, { gender: "f" }, "Roşan");

  expect(await listEntryRevisions(context.database, "awe")).toMatchObject([
    { action: "update", before: { gender: "none" }, after: { gender: "f", updatedBy: "Roşan", revision: 2 } },
    { action: "create", before: null, after: { updatedBy: "Berfin" } },
  ]);
});

test("saves only one of two simultaneous edits of a revision", async () => {
  const results = await Promise.all([
    updateEntry(context.database, { id: "awe", revision: 1 }, { gender: "f" }, "Berfin"),
    updateEntry(context.database, { id: "awe", revision: 1 }, { gender: "m" }, "Roşan"),
  ]);

  expect(results.sort()).toEqual(["conflict", "saved"]);
});

test("adds no revision for an edit that changes nothing", async () => {
  await updateEntry(context.database, { id: "awe", revision: 1 }, { senses: ["su"] }, "Roşan");

  expect(await findEntry(context.database, "awe")).toMatchObject({ revision: 1, updatedBy: "Berfin" });
});

test("restores a deleted entry with its id and fields", async () => {
  await deleteEntry(context.database, { id: "awe", revision: 1 }, "Roşan");
  await restoreEntry(context.database, { id: "awe", revision: 2 }, "Roşan");

  expect(await findEntry(context.database, "awe")).toMatchObject({ ...AWE, isDeleted: false, revision: 3 });
});

test("does not reuse the id of a deleted entry", async () => {
  await deleteEntry(context.database, { id: "awe", revision: 1 }, "Roşan");
  await insertEntries(context.database, [createTestEntry("nan", "ekmek", { id: "awe" })], "Roşan");

  expect(await findEntry(context.database, "awe")).toMatchObject({ headword: "awe", isDeleted: true });
});
