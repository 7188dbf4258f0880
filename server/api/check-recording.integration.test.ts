import { encodeTestRecording } from "@/dev/testing/test-contributions";
import { measureDuration } from "@/server/audio/measure-duration";
import { runFfmpeg } from "@/server/audio/run-ffmpeg";
import { checkRecording } from "./check-recording";

describe.each(["m4a", "webm"])("%s", (format) => {
  test.each([1000, 10_000])("accepts %i ms of audio", async (durationMs) => {
    const recording = await checkRecording(await encodeTestRecording(durationMs, format), measureDuration);

    expect(recording).toMatchObject({ format, durationMs: expect.closeTo(durationMs, -2) });
  });

  test.each([
    [500, "recording_too_short"],
    [11_000, "recording_too_long"],
  ])("refuses %i ms of audio as %s", async (durationMs, code) => {
    const bytes = await encodeTestRecording(durationMs, format);

    await expect(checkRecording(bytes, measureDuration)).rejects.toMatchObject({ code });
  });

  test("refuses a valid signature that is followed by other data", async () => {
    const signature = (await encodeTestRecording(1000, format)).subarray(0, 12);
    const bytes = Buffer.concat([signature, Buffer.alloc(5000, "text")]);

    await expect(checkRecording(bytes, measureDuration)).rejects.toMatchObject({ code: "recording_not_audio" });
  });
});

test("measures a streamed WebM file, whose header has no duration", async () => {
  const bytes = await runFfmpeg(["-f", "lavfi", "-i", "sine=duration=3", "-f", "webm", "-live", "1", "pipe:1"]);

  expect((await checkRecording(bytes, measureDuration)).durationMs).toBeCloseTo(3000, -2);
});

test("refuses a video without an audio track", async () => {
  const bytes = await runFfmpeg(["-f", "lavfi", "-i", "color=size=16x16:duration=2", "-f", "webm", "pipe:1"]);

  await expect(checkRecording(bytes, measureDuration)).rejects.toMatchObject({ code: "recording_not_audio" });
});
