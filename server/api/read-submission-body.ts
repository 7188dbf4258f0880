import type { MultipartFile, MultipartValue } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { CONTRIBUTION_PART_NAME, RECORDING_LIMITS, RECORDING_PART_NAME } from "@/core/api/contribution";
import { ApiError } from "./api-error";

/** Holds the longest valid contribution even when every character is written as a JSON escape. */
export const MAX_JSON_SIZE_BYTES = 32 * 1024;

const MULTIPART_LIMITS = {
  fileSize: RECORDING_LIMITS.maxSizeBytes,
  fieldSize: MAX_JSON_SIZE_BYTES,
  files: 1,
  parts: 8,
};
const MAX_MULTIPART_SIZE_BYTES = RECORDING_LIMITS.maxSizeBytes + 2 * MAX_JSON_SIZE_BYTES;

interface SubmissionBody {
  fields: unknown;
  recordingBytes: Buffer | null;
}

/** Reads the JSON or multipart body of `POST /contributions` without validating its fields. */
export async function readSubmissionBody(request: FastifyRequest): Promise<SubmissionBody> {
  if (!request.isMultipart()) {
    return { fields: request.body, recordingBytes: null };
  }
  if (Number(request.headers["content-length"]) > MAX_MULTIPART_SIZE_BYTES) {
    throw createRecordingSizeError();
  }
  try {
    return await readMultipartBody(request);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError("malformed_request", `The multipart body is malformed: ${String(error)}`);
  }
}

async function readMultipartBody(request: FastifyRequest): Promise<SubmissionBody> {
  const body: SubmissionBody = { fields: undefined, recordingBytes: null };
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === "file") {
      body.recordingBytes = await readRecordingPart(part);
    } else if (part.fieldname === CONTRIBUTION_PART_NAME) {
      body.fields = parseContributionPart(part);
    }
  }
  if (body.fields === undefined) {
    throw new ApiError("malformed_request", `The multipart body has no "${CONTRIBUTION_PART_NAME}" part`);
  }
  return body;
}

async function readRecordingPart(part: MultipartFile): Promise<Buffer> {
  // Stops a chunked upload at the limit; `toBuffer` alone would read it to its end.
  part.file.once("limit", () => part.file.destroy(createRecordingSizeError()));
  const bytes = await part.toBuffer();
  if (part.file.truncated) {
    throw createRecordingSizeError();
  }
  if (part.fieldname !== RECORDING_PART_NAME) {
    throw new ApiError("malformed_request", `The only file part must be named "${RECORDING_PART_NAME}"`);
  }
  return bytes;
}

function parseContributionPart({ value, valueTruncated }: MultipartValue): unknown {
  if (valueTruncated) {
    throw new ApiError("body_too_large", `The "${CONTRIBUTION_PART_NAME}" part exceeds ${MAX_JSON_SIZE_BYTES} bytes`);
  }
  // The parser has already decoded a part that declares the JSON media type.
  return typeof value === "string" ? JSON.parse(value) : value;
}

function createRecordingSizeError(): ApiError {
  return new ApiError("recording_too_large", `The recording exceeds ${RECORDING_LIMITS.maxSizeBytes} bytes`);
}
