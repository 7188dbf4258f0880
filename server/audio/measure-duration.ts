import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { RECORDING_LIMITS } from "@/core/api/contribution";
import type { RecordingFormat } from "./recording";
import { FfmpegError, runFfmpeg } from "./run-ffmpeg";

/** The first audio track as 8 kHz, 8-bit mono samples. */
const RAW_OUTPUT_ARGUMENTS = ["-map", "0:a:0", "-ar", "8000", "-ac", "1", "-f", "u8", "pipe:1"];
const OUTPUT_BYTES_PER_MS = 8;
/** Decoding stops here, because 1 MB of compressed silence can last for hours. */
const MAX_DECODED_DURATION_MS = 2 * RECORDING_LIMITS.maxDurationMs;

/** Implements `MeasureDuration` by decoding, because a header's duration can be absent or wrong. */
export async function measureDuration(bytes: Buffer, format: RecordingFormat): Promise<number | null> {
  // Phones write the MP4 index at the end of the file, so ffmpeg cannot read it from a pipe.
  const inputDirectory = await mkdtemp(path.join(tmpdir(), "cekuye-recording-"));
  const inputPath = path.join(inputDirectory, "input");
  try {
    await writeFile(inputPath, bytes);
    const inputArguments = ["-f", format, "-i", inputPath];
    const samples = await runFfmpeg([...inputArguments, "-t", `${MAX_DECODED_DURATION_MS}ms`, ...RAW_OUTPUT_ARGUMENTS]);
    return Math.round(samples.length / OUTPUT_BYTES_PER_MS);
  } catch (error) {
    if (error instanceof FfmpegError && error.code === "invalid_input") {
      return null;
    }
    throw error;
  } finally {
    await rm(inputDirectory, { recursive: true });
  }
}
