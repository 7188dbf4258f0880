import { hash } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import pMap from "p-map";
import { CodedError } from "@/core/coded-error";
import { computeGain } from "./compute-gain";
import { FfmpegError, runFfmpeg } from "./run-ffmpeg";

export const MAX_AUDIO_FILE_BYTES = 10_000_000;
const MAX_DURATION_SECONDS = 60;
const SAMPLE_RATE = 24_000;
const AUDIO_ID_LENGTH = 16;

// Without the format list, ffmpeg would follow a playlist to other files.
const SOURCE_FORMAT = ["-format_whitelist", "wav,mp3,mov,matroska,ogg,flac,aac,aiff,asf,amr"];
const PCM_FORMAT = ["-f", "f32le", "-ac", "1", "-ar", String(SAMPLE_RATE)];
const MP3_FORMAT = ["-b:a", "48k", "-id3v2_version", "0", "-bitexact"];

export class AudioConversionError extends CodedError<"invalid_audio" | "audio_too_large"> {}

export function computeAudioId(mp3Bytes: Buffer): string {
  return hash("sha256", mp3Bytes).slice(0, AUDIO_ID_LENGTH);
}

/** Converts a recording to loudness-normalized mono mp3 without metadata. Equal input gives equal output. */
export async function convertAudio(sourceBytes: Buffer): Promise<Buffer> {
  return Buffer.concat(await convertTogether([sourceBytes]));
}

/** Returns the clip or the error of each source. They share ffmpeg processes, since starting one is slow. */
export async function convertAudioBatch(sources: Buffer[]): Promise<(Buffer | AudioConversionError)[]> {
  try {
    return sources.length === 0 ? [] : await convertTogether(sources);
  } catch (error) {
    if (!(error instanceof AudioConversionError)) {
      throw error;
    }
    if (sources.length === 1) {
      return [error];
    }
    return (await pMap(sources, (source) => convertAudioBatch([source]), { concurrency: 1 })).flat();
  }
}

/** Rejects with an `AudioConversionError` when any of `sources` is invalid. */
async function convertTogether(sources: Buffer[]): Promise<Buffer[]> {
  // Files instead of pipes: ffmpeg seeks in an m4a input, and in an mp3 output to write its duration.
  const directory = await mkdtemp(path.join(os.tmpdir(), "cekuye-audio-"));
  try {
    const filePaths = await pMap(sources, async (bytes, index) => {
      const filePath = path.join(directory, String(index));
      await writeFile(filePath, bytes);
      return filePath;
    });
    await decodeToPcm(filePaths);
    await encodeToMp3(filePaths);
    return await pMap(filePaths, (filePath) => readFile(`${filePath}.mp3`));
  } catch (error) {
    const isInputFault = error instanceof FfmpegError && error.code === "invalid_input";
    throw isInputFault ? new AudioConversionError("invalid_audio", error.message) : error;
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function decodeToPcm(filePaths: string[]): Promise<void> {
  const outputOptions = ["-t", String(MAX_DURATION_SECONDS + 1), ...PCM_FORMAT];
  await runFfmpeg([
    ...filePaths.flatMap((filePath) => [...SOURCE_FORMAT, "-i", filePath]),
    ...filePaths.flatMap((filePath, index) => ["-map", `${index}:a:0`, ...outputOptions, `${filePath}.pcm`]),
  ]);
}

async function encodeToMp3(filePaths: string[]): Promise<void> {
  const outputs = await pMap(filePaths, async (filePath, index) => {
    const gain = computeGain(await readSamples(`${filePath}.pcm`), SAMPLE_RATE);
    return ["-map", String(index), "-af", `volume=${gain.toFixed(4)}`, ...MP3_FORMAT, `${filePath}.mp3`];
  });
  await runFfmpeg([...filePaths.flatMap((filePath) => [...PCM_FORMAT, "-i", `${filePath}.pcm`]), ...outputs.flat()]);
}

async function readSamples(pcmPath: string): Promise<Float32Array> {
  const samples = new Float32Array(new Uint8Array(await readFile(pcmPath)).buffer);
  if (samples.length === 0) {
    throw new AudioConversionError("invalid_audio", "The audio stream has no samples");
  }
  if (samples.length > MAX_DURATION_SECONDS * SAMPLE_RATE) {
    throw new AudioConversionError("audio_too_large", `The audio exceeds maxDurationSeconds=${MAX_DURATION_SECONDS}`);
  }
  return samples;
}
