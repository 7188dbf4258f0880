import type { FastifyRequest } from "fastify";
import { AudioConversionError, convertAudio, MAX_AUDIO_FILE_BYTES } from "@/server/audio/convert-audio";

/** Resolves to the request's file as mp3. Rejects with an `AudioConversionError` when the file is unusable. */
export async function readUploadedClip(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: MAX_AUDIO_FILE_BYTES };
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
