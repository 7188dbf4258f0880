import { hash } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { CodedError } from "@/core/coded-error";
import { FfmpegError, runFfmpeg } from "./run-ffmpeg";

/** About 80 seconds at the output bit rate. */
export const MAX_CLIP_BYTES = 500_000;

const AUDIO_ID_LENGTH = 16;
// Without the format list, ffmpeg would follow a playlist to other files.
const INPUT_OPTIONS = ["-format_whitelist", "wav,mp3,mov,matroska,ogg,flac,aac,aiff,asf,amr"];
const OUTPUT_OPTIONS = [
  ...["-map", "0:a:0", "-map_metadata", "-1", "-map_chapters", "-1", "-id3v2_version", "0", "-bitexact"],
  ...["-af", "aformat=channel_layouts=mono,loudnorm=I=-16:TP=-1.5"],
  ...["-ar", "24000", "-b:a", "48k", "-fs", String(2 * MAX_CLIP_BYTES), "-abort_on", "empty_output"],
];

export class AudioConversionError extends CodedError<"invalid_audio" | "audio_too_large"> {}

export function computeAudioId(mp3Bytes: Buffer): string {
  return hash("sha256", mp3Bytes).slice(0, AUDIO_ID_LENGTH);
}

/** Converts a recording to loudness-normalized mono mp3 without metadata. Equal input gives equal output. */
export async function convertAudio(sourceBytes: Buffer): Promise<Buffer> {
  // Files instead of pipes: ffmpeg seeks in an m4a input, and in the output to write its duration.
  const directory = await mkdtemp(path.join(os.tmpdir(), "cekuye-audio-"));
  const inputPath = path.join(directory, "input");
  const outputPath = path.join(directory, "output.mp3");
  try {
    await writeFile(inputPath, sourceBytes);
    await runFfmpeg([...INPUT_OPTIONS, "-i", inputPath, ...OUTPUT_OPTIONS, outputPath]);
    const mp3Bytes = await readFile(outputPath);
    if (mp3Bytes.length > MAX_CLIP_BYTES) {
      throw new AudioConversionError("audio_too_large", `Converted clip exceeds maxBytes=${MAX_CLIP_BYTES}`);
    }
    return mp3Bytes;
  } catch (error) {
    const isInputFault = error instanceof FfmpegError && error.code === "invalid_input";
    throw isInputFault ? new AudioConversionError("invalid_audio", error.message) : error;
  } finally {
    await rm(directory, { recursive: true });
  }
}
