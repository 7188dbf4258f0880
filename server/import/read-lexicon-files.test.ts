import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createSampleClip } from "@/dev/sample-clips/sample-clips";
import { computeAudioId } from "@/server/audio/convert-audio";
import { createDirectoryClipCache } from "./directory-clip-cache";
import { readLexiconFiles } from "./read-lexicon-files";

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), "cekuye-lexicon-"));
  await writeFile(path.join(directory, "first.mp3"), createSampleClip(1));
  await writeFile(path.join(directory, "second.mp3"), createSampleClip(2));
});

afterEach(() => rm(directory, { recursive: true }));

async function readCsv(text, cache = createDirectoryClipCache(directory)) {
  const filePath = path.join(directory, "words.csv");
  await writeFile(filePath, text);
  return readLexiconFiles([filePath], { audio: { cache, onProgress: jest.fn() } });
}

test("reports an invalid row with its file, line, column and value", async () => {
  await expect(readCsv("Zazaca,Tür,Türkçe\nawe,ad,su\nnan,şey,ekmek")).rejects.toThrow(
    'words.csv:3: column="Tür", value="şey": unknown word type',
  );
});

test("reports an audio file that does not exist", async () => {
  await expect(readCsv("headword,turkish,audio\nawe,su,third.mp3")).rejects.toThrow("the audio file does not exist");
});

test("uses the first of an entry's clips and says so", async () => {
  expect(await readCsv("headword,turkish,audio\nawe,su,first.mp3\nawe,su,second.mp3")).toMatchObject({
    entries: [{ audioId: computeAudioId(createSampleClip(1)) }],
    warnings: [expect.stringContaining('words.csv:3: clip not used; "awe" keeps its first clip')],
  });
});

test("names the columns that it does not use", async () => {
  const { warnings } = await readCsv("headword,turkish,lehçe\nawe,su,kuzey");

  expect(warnings).toEqual([expect.stringContaining("columns not used: lehçe")]);
});

test("reuses the clips of an earlier build", async () => {
  await readCsv("headword,turkish,audio\nawe,su,first.mp3");
  const cache = { ...createDirectoryClipCache(directory), saveClips: jest.fn() };

  await readCsv("headword,turkish,audio\nawe,su,first.mp3", cache);

  expect(cache.saveClips).not.toHaveBeenCalled();
});
