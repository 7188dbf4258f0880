import { hash } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { fromBufferPromise } from "yauzl";
import { getEntry } from "@/core/pack/entry-queries";
import { addSampleClips } from "@/dev/sample-clips/sample-clips";
import { generateSyntheticLexicon } from "@/dev/synthetic-lexicon/generate-synthetic-lexicon";
import { queryPack, readManifest } from "./read-release";
import { writeNextRelease } from "./write-next-release";

const { entries, clipsByAudioId } = addSampleClips(generateSyntheticLexicon(3), () => true);
let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), "cekuye-release-"));
});

afterEach(() => rm(directory, { recursive: true }));

function writeRelease(releaseEntries = entries, releaseDirectory = directory) {
  return writeNextRelease(releaseDirectory, releaseEntries, async (audioId) => clipsByAudioId.get(audioId) ?? null);
}

test("describes the pack file in latest.json", async () => {
  await writeRelease();

  const bytes = await readFile(path.join(directory, "content/1.db"));
  expect(await readManifest(directory)).toMatchObject({
    version: 1,
    url: "/content/1.db",
    sizeBytes: bytes.length,
    sha256: hash("sha256", bytes),
    entryCount: 3,
    audioCount: 3,
  });
});

test("writes a pack that the app's queries can read", async () => {
  const { excludeFromGames, ...expectedEntry } = entries[0];

  const manifest = await writeRelease();

  expect(await queryPack(directory, manifest, (pack) => getEntry(pack, expectedEntry.id))).toEqual(expectedEntry);
});

test("stores the clips in the audio pack uncompressed and sorted by name", async () => {
  const { audioPack } = await writeRelease();

  const zip = await fromBufferPromise(await readFile(path.join(directory, audioPack.url)));
  expect(await Readable.from(zip.eachEntry()).toArray()).toMatchObject(
    [...clipsByAudioId.keys()].sort().map((audioId) => ({ fileName: `${audioId}.mp3`, compressionMethod: 0 })),
  );
});

test("gives the same clips an audio pack with the same name and bytes", async () => {
  const otherDirectory = path.join(directory, "other");
  const { audioPack } = await writeRelease();

  await writeRelease(entries.toReversed(), otherDirectory);

  expect(await readFile(path.join(otherDirectory, audioPack.url))).toEqual(
    await readFile(path.join(directory, audioPack.url)),
  );
});

test("has no audio pack without clips", async () => {
  expect((await writeRelease(generateSyntheticLexicon(3))).audioPack).toBeNull();
});

test("deletes a superseded audio pack", async () => {
  await writeRelease();

  const { audioPack } = await writeRelease(entries.slice(1));

  const fileNames = await readdir(path.join(directory, "audio"));
  expect(fileNames.filter((fileName) => fileName.endsWith(".zip"))).toEqual([path.basename(audioPack.url)]);
});

test("keeps the three latest packs", async () => {
  for (let releaseCount = 0; releaseCount < 4; releaseCount++) {
    await writeRelease();
  }

  expect(await readdir(path.join(directory, "content"))).toEqual(["2.db", "3.db", "4.db", "latest.json"]);
});

test("keeps a removed clip while a retained pack refers to it", async () => {
  await writeRelease();

  await writeRelease(entries.slice(1));

  expect(await readdir(path.join(directory, "audio"))).toContain(`${entries[0].audioId}.mp3`);
});

test("deletes a clip that no retained pack refers to", async () => {
  await writeRelease();

  for (let releaseCount = 0; releaseCount < 3; releaseCount++) {
    await writeRelease(entries.slice(1));
  }

  expect(await readdir(path.join(directory, "audio"))).not.toContain(`${entries[0].audioId}.mp3`);
});

test.each([
  ["deletes the temporary file of an interrupted build", ".0b9c-1a52.tmp", false],
  ["keeps a file that no build wrote", "dewe.mp3", true],
])("%s", async (_title, fileName, isKept) => {
  await writeRelease();
  await writeFile(path.join(directory, "audio", fileName), "");

  await writeRelease();

  expect((await readdir(path.join(directory, "audio"))).includes(fileName)).toBe(isKept);
});

test.each(["latest.json", "1.db"])("names a corrupt %s of the previous release", async (fileName) => {
  await writeRelease();
  await writeFile(path.join(directory, "content", fileName), "{");

  await expect(writeRelease()).rejects.toThrow(fileName);
});

test("leaves the previous release active when a clip is missing", async () => {
  const previous = await writeRelease();

  await expect(writeRelease([{ ...entries[0], audioId: "0123456789abcdef" }])).rejects.toThrow("Clip not found");

  expect(await readManifest(directory)).toEqual(previous);
});
