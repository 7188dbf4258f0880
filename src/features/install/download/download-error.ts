import { CodedError } from "@/core/coded-error";

/** The space that a download leaves free, for its current range and for the user's own data. */
export const RESERVED_BYTES = 10_000_000;

export class DownloadError extends CodedError<
  "server_error" | "captive_portal" | "disk_full" | "corrupt" | "unsupported_schema"
> {}
