import times from "lodash/times";
import { createTestDevice } from "@/dev/testing/test-device";
import { buildTestAudio, createFileResponse, publishRelease, WIFI_LOGIN_PAGE } from "@/dev/testing/test-release";
import { computeAudioId } from "@/server/audio/convert-audio";
import { cacheClip, trimClipCache } from "./clip-cache";

const clip = Buffer.from("recording of dewe");
const newerClip = Buffer.from("recording of pird");

let device;

beforeEach(async () => {
  device = createTestDevice(null);
  publishRelease(device, {}, await buildTestAudio([clip, newerClip]));
});

async function loadClip(clipBytes) {
  const path = await cacheClip(device, computeAudioId(clipBytes), new AbortController().signal);
  return Buffer.from(await device.files.readBytes(path));
}

function storeAudioPack(zipBytes) {
  return device.files.writeBytes("audio-pack/pack.zip", new Uint8Array(zipBytes));
}

test("takes a clip from the audio pack without a request", async () => {
  await storeAudioPack((await buildTestAudio([clip])).zipBytes);

  expect(await loadClip(clip)).toEqual(clip);
  expect(device.fetch).not.toHaveBeenCalled();
});

test("streams a clip that is newer than the audio pack", async () => {
  await storeAudioPack((await buildTestAudio([clip])).zipBytes);

  expect(await loadClip(newerClip)).toEqual(newerClip);
});

test("streams a clip whose copy in the audio pack fails its checksum", async () => {
  const { zipBytes } = await buildTestAudio([clip]);
  zipBytes[zipBytes.indexOf(clip)] ^= 1;
  await storeAudioPack(zipBytes);

  expect(await loadClip(clip)).toEqual(clip);
});

test("streams when the audio pack is unreadable", async () => {
  await storeAudioPack(Buffer.alloc(100));

  expect(await loadClip(clip)).toEqual(clip);
});

test("replaces a partly written clip in the cache", async () => {
  await device.files.writeBytes(`audio-cache/${computeAudioId(clip)}.mp3`, new Uint8Array(clip.subarray(0, 5)));

  expect(await loadClip(clip)).toEqual(clip);
});

test("does not cache a Wi-Fi login page", async () => {
  device.fetch.mockResolvedValue(new Response(WIFI_LOGIN_PAGE));

  await expect(loadClip(clip)).rejects.toThrow("Clip checksum mismatch");
  expect(device.storage.size).toBe(0);
});

test("keeps the newest 200 clips", async () => {
  const clips = times(203, (index) => Buffer.from(`clip ${index}`));
  for (const clipBytes of clips) {
    device.fetch.mockResolvedValue(createFileResponse(clipBytes));
    await loadClip(clipBytes);
  }

  await trimClipCache(device.files);

  expect([...device.storage.keys()]).toEqual(clips.slice(3).map((bytes) => `audio-cache/${computeAudioId(bytes)}.mp3`));
});
