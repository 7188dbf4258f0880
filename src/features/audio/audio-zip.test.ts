import times from "lodash/times";
import { createTestDevice } from "@/dev/testing/test-device";
import { buildTestAudio } from "@/dev/testing/test-release";
import { computeAudioId } from "@/server/audio/convert-audio";
import { openAudioZip, readZipClip } from "./audio-zip";

function createClips(clipCount) {
  return times(clipCount, (index) => Buffer.alloc(100 + index, `clip ${index}`));
}

async function openZipBytes(bytes) {
  const { files } = createTestDevice(null);
  await files.writeBytes("audio.zip", new Uint8Array(bytes));
  return openAudioZip(files, { path: "audio.zip", sizeBytes: bytes.length });
}

test.each([1, 2, 37])("reads every clip of a zip that the server built from %i clips", async (clipCount) => {
  const { clips, zipBytes } = await buildTestAudio(createClips(clipCount));
  const zip = await openZipBytes(zipBytes);

  const actualClips = await Promise.all(clips.map((clip) => readZipClip(zip, computeAudioId(clip))));

  expect(actualClips).toEqual(clips.map((clip) => new Uint8Array(clip)));
});

test.each(["0", "8", "f"])("returns null for an absent id that starts with %s", async (digit) => {
  const zip = await openZipBytes((await buildTestAudio(createClips(10))).zipBytes);

  expect(await readZipClip(zip, digit.repeat(16))).toBeNull();
});

test.each([1, 22, 500])("rejects a zip that lacks its last %i bytes", async (byteCount) => {
  const { zipBytes } = await buildTestAudio(createClips(10));

  await expect(openZipBytes(zipBytes.subarray(0, -byteCount))).rejects.toThrow("Zip signature mismatch");
});
