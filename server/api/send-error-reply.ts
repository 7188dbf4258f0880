import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import uniqBy from "lodash/uniqBy";
import { ZodError } from "zod";
import type { ApiErrorCode, ErrorReply } from "@/core/api/error-reply";
import { getFieldIssueCode } from "@/core/api/text-schemas";
import { ApiError } from "./api-error";

/** Codes for the 4xx errors that Fastify and its plugins raise, by status code. */
const FRAMEWORK_ERROR_CODES: Record<number, ApiErrorCode> = {
  413: "body_too_large",
  415: "unsupported_media_type",
  429: "rate_limited",
};

/** The error handler of the public API. */
export function sendErrorReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = getErrorStatusCode(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, "Request failed");
  }
  reply.code(statusCode).header("cache-control", "no-store").send(describeError(error, statusCode));
}

/** Routes validate a request with `schema.parse`, so a `ZodError` is the client's fault. */
export function getErrorStatusCode(error: FastifyError): number {
  return error instanceof ZodError ? 400 : (error.statusCode ?? 500);
}

function describeError(error: Error, statusCode: number): ErrorReply {
  if (error instanceof ZodError) {
    return describeInvalidFields(error);
  }
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  if (statusCode < 500) {
    return { code: FRAMEWORK_ERROR_CODES[statusCode] ?? "malformed_request", message: error.message };
  }
  return { code: "server_error", message: "The server could not complete the request" };
}

function describeInvalidFields(error: ZodError): ErrorReply {
  const issues = uniqBy(
    error.issues.map(({ path, message }) => ({ field: path.join(".") || "body", code: getFieldIssueCode(message) })),
    "field",
  );
  const summary = issues.map(({ field, code }) => `${field}=${code}`).join(", ");
  return { code: "invalid_fields", message: `Invalid fields: ${summary}`, issues };
}
