import type { ApiErrorCode } from "@/core/api/error-reply";
import { CodedError } from "@/core/coded-error";

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_fields: 400,
  malformed_request: 400,
  invalid_path: 400,
  recording_required: 400,
  not_found: 404,
  device_deleted: 410,
  body_too_large: 413,
  recording_too_large: 413,
  unsupported_media_type: 415,
  recording_not_audio: 415,
  recording_too_short: 422,
  recording_too_long: 422,
  daily_limit_reached: 429,
  rate_limited: 429,
  server_error: 500,
};

/** A refusal of the public API. Its `message` is sent to the client. */
export class ApiError extends CodedError<ApiErrorCode> {
  readonly statusCode = STATUS_CODES[this.code];
}
