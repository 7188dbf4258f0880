import type { FastifyRequest } from "fastify";
import { AudioConversionError, convertAudio } from "@/server/audio/convert-audio";

export const MAX_UPLOAD_MEGABYTES = 10;

/** Resolves to the request's file as mp3. Rejects with an `AudioConversionError` when the file is unusable. */
export async function readUploadedClip(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024 };
  const upload = await request.file({ limits, throwFileSizeLimit: false });
  if (upload === undefined) {
    throw new AudioConversionError("invalid_audio", "The request has no file part");
  }
  const bytes = await upload.toBuffer();
  if (upload.file.truncated) {
    throw new AudioConversionError("audio_too_large", `The upload exceeds fileSize=${limits.fileSize}`);
  }
  return convertAudio(bytes);
}
