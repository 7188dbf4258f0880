import { TABLE_EXTENSIONS } from "@/server/import/read-tables";
import { MAX_TABLE_BYTES } from "@/server/import/table";

export const MAX_ARCHIVE_BYTES = 1_000_000_000;

/** The size limit of each accepted file extension. */
export const MAX_UPLOAD_BYTES: Record<string, number> = {
  ...Object.fromEntries(TABLE_EXTENSIONS.map((extension) => [extension, MAX_TABLE_BYTES])),
  ".zip": MAX_ARCHIVE_BYTES,
};

export const UPLOAD_ERRORS = ["no_file", "unsupported_format", "file_too_large", "connection_lost"] as const;
export type UploadError = (typeof UPLOAD_ERRORS)[number];
