import { RECORDING_LIMITS } from "@/core/api/contribution";
import type { MeasureDuration, Recording, RecordingFormat } from "@/server/audio/recording";
import { ApiError } from "./api-error";

// Encoders pad and drop frames, so a recorder's timer and the decoded duration differ slightly.
const MIN_DURATION_MS = RECORDING_LIMITS.minDurationMs - 250;
const MAX_DURATION_MS = RECORDING_LIMITS.maxDurationMs + 500;

/** Validates an upload by its content; the client's file name and media type are ignored. */
export async function checkRecording(bytes: Buffer, measureDuration: MeasureDuration): Promise<Recording> {
  const format = detectFormat(bytes);
  if (format === null) {
    throw new ApiError("recording_not_audio", "The recording is neither m4a nor WebM audio");
  }
  const durationMs = await measureDuration(bytes, format);
  if (durationMs === null) {
    throw new ApiError("recording_not_audio", `The recording has no decodable audio: format=${format}`);
  }
  if (durationMs < MIN_DURATION_MS) {
    throw new ApiError("recording_too_short", `The recording is shorter than ${RECORDING_LIMITS.minDurationMs} ms`);
  }
  if (durationMs > MAX_DURATION_MS) {
    throw new ApiError("recording_too_long", `The recording is longer than ${RECORDING_LIMITS.maxDurationMs} ms`);
  }
  return { bytes, format, durationMs };
}

/** An MP4 file starts with its `ftyp` box, and a WebM file with the id of the EBML header. */
function detectFormat(bytes: Buffer): RecordingFormat | null {
  if (bytes.toString("latin1", 4, 8) === "ftyp") {
    return "m4a";
  }
  return bytes.toString("hex", 0, 4) === "1a45dfa3" ? "webm" : null;
}
