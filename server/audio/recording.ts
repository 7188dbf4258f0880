export const RECORDING_MEDIA_TYPES = { m4a: "audio/mp4", webm: "audio/webm" } as const;

/** A container format. Each value is also the name of its ffmpeg demuxer. */
export type RecordingFormat = keyof typeof RECORDING_MEDIA_TYPES;

/** A contributor's recording, as uploaded. */
export interface Recording {
  bytes: Buffer;
  format: RecordingFormat;
  durationMs: number;
}

/** Resolves to the duration of the decoded audio in milliseconds, or null when `bytes` cannot be decoded. */
export type MeasureDuration = (bytes: Buffer, format: RecordingFormat) => Promise<number | null>;
