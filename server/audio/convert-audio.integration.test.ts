import { convertAudio, convertAudioBatch } from "./convert-audio";
import { runFfmpeg } from "./run-ffmpeg";

function createWav({ durationSeconds = 0.8, volume = 1 } = {}) {
  const source = `sine=duration=${durationSeconds}:sample_rate=8000,volume=${volume}`;
  return runFfmpeg(["-f", "lavfi", "-i", source, "-ac", "2", "-metadata", "artist=Speaker Name", "-f", "wav", "-"]);
}

async function measurePeakDecibels(mp3Bytes) {
  const pcm = await runFfmpeg(["-i", `data:audio/mpeg;base64,${mp3Bytes.toString("base64")}`, "-f", "f32le", "-"]);
  return 20 * Math.log10(Math.max(...new Float32Array(new Uint8Array(pcm).buffer)));
}

test.each([
  { durationSeconds: 0.3, volume: 0.05 },
  { durationSeconds: 0.8, volume: 7 },
  { durationSeconds: 3.5, volume: 0.2 },
])("brings a tone of $durationSeconds s at volume $volume to the target level", async (options) => {
  const clip = await convertAudio(await createWav(options));

  // The peak of a sine is 3 dB above its RMS level of -16 dBFS.
  expect(Math.abs((await measurePeakDecibels(clip)) + 13)).toBeLessThan(1.5);
});

test("removes metadata", async () => {
  expect((await convertAudio(await createWav())).includes("Speaker Name")).toBe(false);
});

test("keeps silence silent", async () => {
  expect(await measurePeakDecibels(await convertAudio(await createWav({ volume: 0 })))).toBeLessThan(-90);
});

test("gives the same clip alone and in a batch", async () => {
  const source = await createWav();

  const [, clip] = await convertAudioBatch([await createWav({ durationSeconds: 0.3 }), source]);

  expect(clip).toEqual(await convertAudio(source));
});

test("converts the valid sources of a batch that has invalid ones", async () => {
  const sources = [Buffer.from("text"), await createWav(), await createWav({ durationSeconds: 62 })];

  expect(await convertAudioBatch(sources)).toMatchObject([
    { code: "invalid_audio" },
    expect.any(Buffer),
    { code: "audio_too_large" },
  ]);
});
