import { z } from "zod";
import { FIELD_ISSUE_CODES } from "./text-schemas";

/** The body of every 4xx and 5xx reply of the public API. */
export const errorReplySchema = z.object({
  code: z.enum([
    "invalid_fields",
    "malformed_request",
    "unsupported_media_type",
    "body_too_large",
    "invalid_path",
    "not_found",
    "recording_required",
    "recording_not_audio",
    "recording_too_short",
    "recording_too_long",
    "recording_too_large",
    "device_deleted",
    "daily_limit_reached",
    "rate_limited",
    "server_error",
  ]),
  /** For programmers; the app translates `code`. */
  message: z.string(),
  /** Present when `code` is `invalid_fields`. */
  issues: z.array(z.object({ field: z.string(), code: z.enum(FIELD_ISSUE_CODES) })).optional(),
});

export type ErrorReply = z.output<typeof errorReplySchema>;
export type ApiErrorCode = ErrorReply["code"];
