import { existsSync } from "node:fs";
import { mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { getClipPath } from "@/core/api/manifest";
import { listSchedule } from "@/core/schedule/schedule-queries";
import { createSampleClip } from "@/dev/sample-clips/sample-clips";
import { generateSyntheticLexicon } from "@/dev/synthetic-lexicon/generate-synthetic-lexicon";
import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { storeClip, withdrawClip } from "@/server/dictionary/clip-store";
import { deleteEntry, insertEntries, updateEntry } from "@/server/dictionary/entry-store";
import { loadGuideAndCalendar } from "@/server/dictionary/reference-documents";
import { countChangesByType, countUnpublishedChanges } from "@/server/dictionary/unpublished-changes";
import { publishRelease } from "./publish-release";
import { queryPack, readManifest } from "./read-release";
import { listReleases } from "./release-store";
import { verifyRelease } from "./verify-release";
import { writeNextRelease } from "./write-next-release";

// Verification is the last step of a build, so tests replace it once to act in the middle of a publish.
jest.mock("./verify-release", () => ({ verifyRelease: jest.fn(jest.requireActual("./verify-release").verifyRelease) }));

const context = setUpTestServer();
let audioId;

beforeEach(async () => {
  audioId = await storeClip(context.database, createSampleClip(1));
  await insertEntries(context.database, [createEntry("awe", "su", { audioId }), createEntry("nan", "ekmek")], "Berfin");
});

function publishDictionary() {
  return publishRelease(context.database, { releaseDirectory: context.releaseDirectory, editorName: "Roşan" });
}

function editSenses(revision, senses) {
  return updateEntry(context.database, { id: "nan", revision }, { senses }, "Berfin");
}

test("writes the clips of the database into the release", async () => {
  await publishDictionary();

  expect(await readFile(path.join(context.releaseDirectory, getClipPath(audioId)))).toEqual(createSampleClip(1));
});

test("leaves no unpublished entry or document", async () => {
  await loadGuideAndCalendar(context.database, "Berfin");

  await publishDictionary();

  expect(await countUnpublishedChanges(context.database)).toBe(0);
});

test("records each release with its changes and editor", async () => {
  await publishDictionary();
  await editSenses(1, ["yemek"]);
  await deleteEntry(context.database, { id: "awe", revision: 1 }, "Berfin");

  await publishDictionary();

  expect(await listReleases(context.database)).toMatchObject([
    {
      manifest: { version: 2, entryCount: 1 },
      changeCounts: { added: 0, changed: 1, deleted: 1 },
      publishedBy: "Roşan",
    },
    { manifest: { version: 1, entryCount: 2 }, changeCounts: { added: 2, changed: 0, deleted: 0 } },
  ]);
});

test("does not count an edit that was reverted", async () => {
  await publishDictionary();

  await editSenses(1, ["yemek"]);
  await editSenses(2, ["ekmek"]);

  expect(await countUnpublishedChanges(context.database)).toBe(0);
});

test("keeps an edit made during the build unpublished", async () => {
  verifyRelease.mockImplementationOnce(() => editSenses(1, ["yemek"]));

  await publishDictionary();

  expect(await countChangesByType(context.database)).toEqual({ added: 0, changed: 1, deleted: 0 });
});

test("refuses a second publish while one is building", async () => {
  let secondError;
  verifyRelease.mockImplementationOnce(async () => {
    secondError = await publishDictionary().catch((error) => error);
  });

  await publishDictionary();

  expect(secondError).toMatchObject({ code: "publish_running" });
});

test("leaves the previous release and the unpublished changes when the pack cannot be written", async () => {
  const previous = await publishDictionary();
  await editSenses(1, ["yemek"]);
  await mkdir(path.join(context.releaseDirectory, "content/2.db"));

  await expect(publishDictionary()).rejects.toMatchObject({ code: "EISDIR" });

  expect(await readManifest(context.releaseDirectory)).toEqual(previous);
  expect(await countUnpublishedChanges(context.database)).toBe(1);
});

test("does not leave a clip that was withdrawn during the build", async () => {
  verifyRelease.mockImplementationOnce(() => withdrawClip(context.database, audioId));

  await expect(publishDictionary()).rejects.toMatchObject({ code: "clip_withdrawn" });

  expect(existsSync(path.join(context.releaseDirectory, getClipPath(audioId)))).toBe(false);
});

test("removes a withdrawn clip from the audio pack at the next release", async () => {
  const { audioPack } = await publishDictionary();
  await withdrawClip(context.database, audioId);

  expect(await publishDictionary()).toMatchObject({ audioCount: 0, audioPack: null });
  expect(existsSync(path.join(context.releaseDirectory, audioPack.url))).toBe(false);
});

test("continues the version and the schedule from the database when the directory is lost", async () => {
  const [expectedDay] = await queryPack(context.releaseDirectory, await publishDictionary(), listSchedule);
  await rm(context.releaseDirectory, { recursive: true });
  await insertEntries(context.database, generateSyntheticLexicon(200), "Berfin");

  const manifest = await publishDictionary();

  expect(manifest.version).toBe(2);
  expect(await queryPack(context.releaseDirectory, manifest, listSchedule)).toContainEqual(
    expect.objectContaining({ date: expectedDay.date, dailyWordEntryId: expectedDay.dailyWordEntryId }),
  );
});

test("continues the version of a release that build:pack wrote", async () => {
  await writeNextRelease(context.releaseDirectory, generateSyntheticLexicon(3), jest.fn());

  expect((await publishDictionary()).version).toBe(2);
});
