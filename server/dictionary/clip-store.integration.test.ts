import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { deleteUnusedClips, findClip, storeClip, withdrawClip } from "./clip-store";
import { listEntryRevisions } from "./entry-history";
import { insertEntries } from "./entry-store";

const context = setUpTestServer();

async function storeEntryWithClip() {
  const audioId = await storeClip(context.database, Buffer.from("clip"));
  await insertEntries(context.database, [createEntry("awe", "su", { audioId })], "Berfin");
  return audioId;
}

test("deletes the bytes of a withdrawn clip", async () => {
  const audioId = await storeEntryWithClip();

  await withdrawClip(context.database, audioId);

  expect(await findClip(context.database, audioId)).toBeNull();
});

test("removes a withdrawn clip from every revision of its entry", async () => {
  await withdrawClip(context.database, await storeEntryWithClip());

  expect(await listEntryRevisions(context.database, "awe")).toMatchObject([
    { action: "withdraw_audio", after: { audioId: null, updatedBy: null } },
    { action: "create", after: { audioId: null } },
  ]);
});

test("deletes only the old clips that nothing refers to", async () => {
  const usedId = await storeEntryWithClip();
  await storeClip(context.database, Buffer.from("unused"));
  await context.database
    .updateTable("clip")
    .set({ storedAt: new Date("2020-01-01") })
    .execute();
  const recentId = await storeClip(context.database, Buffer.from("recent"));

  await deleteUnusedClips(context.database);

  const clips = await context.database.selectFrom("clip").select("id").orderBy("storedAt").execute();
  expect(clips).toEqual([{ id: usedId }, { id: recentId }]);
});
