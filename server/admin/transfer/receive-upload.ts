import type { FastifyRequest } from "fastify";
import { cleanText } from "@/core/lexicon/entry-fields";
import type { Database } from "@/server/database/database";
import { getExtension } from "@/server/import/read-tables";
import { createImport, discardImport } from "@/server/import/staging/import-store";
import { MAX_ARCHIVE_BYTES, MAX_UPLOAD_BYTES, type UploadError } from "./upload-limits";

const MULTIPART_OVERHEAD_BYTES = 10_000;

/** Streams the request's file into a new import. */
export async function receiveUpload(
  database: Database,
  request: FastifyRequest,
): Promise<{ importId: number } | { error: UploadError }> {
  const part = await request.file({ limits: { files: 1, fileSize: MAX_ARCHIVE_BYTES } });
  if (!part?.filename) {
    return rejectUpload(request, "no_file");
  }
  const maxBytes = MAX_UPLOAD_BYTES[getExtension(part.filename)];
  if (maxBytes === undefined) {
    return rejectUpload(request, "unsupported_format");
  }
  if (Number(request.headers["content-length"]) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    return rejectUpload(request, "file_too_large");
  }

  const importId = await createImport(database, cleanText(part.filename), part.file, request.editorName);
  // A chunked request declares no length.
  if (part.file.truncated || part.file.bytesRead > maxBytes) {
    await discardImport(database, importId);
    return { error: "file_too_large" };
  }
  return { importId };
}

/** Discards the rest of the body, because a browser shows no response while its upload is blocked. */
function rejectUpload(request: FastifyRequest, error: UploadError): { error: UploadError } {
  request.raw.unpipe().resume();
  return { error };
}
