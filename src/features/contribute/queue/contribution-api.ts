import type { z } from "zod";
import {
  type Contribution,
  CONTRIBUTION_PART_NAME,
  CONTRIBUTIONS_PATH,
  DELETION_PATH,
  type DeletionReply,
  deletionReplySchema,
  RECORDING_PART_NAME,
  type StatusReply,
  statusReplySchema,
} from "@/core/api/contribution";
import { errorReplySchema } from "@/core/api/error-reply";
import { requestServer, type ServerResponse } from "@/src/lib/server-request";
import type { QueueContext } from "./queue-context";
import type { RequestFailure } from "./submission";

// The longest recording has about 160 kB, which takes a minute on a 2G connection.
const RECORDING_TIMEOUT_MS = 90_000;

type ApiResult<Reply> = { type: "success"; reply: Reply } | RequestFailure;
type RequestOptions = Parameters<typeof requestServer>[2];

export function postContribution(
  context: QueueContext,
  contribution: Contribution,
  recording: Blob | null,
): Promise<ApiResult<StatusReply>> {
  const options =
    recording === null ? createJsonRequest(contribution) : createMultipartRequest(contribution, recording);
  return requestApi(context, CONTRIBUTIONS_PATH, statusReplySchema, options);
}

export function fetchReviewStatus(context: QueueContext, id: string): Promise<ApiResult<StatusReply>> {
  return requestApi(context, `${CONTRIBUTIONS_PATH}/${id}`, statusReplySchema);
}

export function postDeletion(context: QueueContext, deviceId: string): Promise<ApiResult<DeletionReply>> {
  return requestApi(context, DELETION_PATH, deletionReplySchema, createJsonRequest({ deviceId }));
}

function createJsonRequest(content: object): RequestOptions {
  return { method: "POST", headers: { "content-type": "application/json" }, body: JSON.stringify(content) };
}

function createMultipartRequest(contribution: Contribution, recording: Blob): RequestOptions {
  const body = new FormData();
  body.append(CONTRIBUTION_PART_NAME, JSON.stringify(contribution));
  body.append(RECORDING_PART_NAME, recording);
  return { method: "POST", body, timeoutMs: RECORDING_TIMEOUT_MS };
}

async function requestApi<Reply>(
  context: QueueContext,
  path: string,
  replySchema: z.ZodType<Reply>,
  options?: RequestOptions,
): Promise<ApiResult<Reply>> {
  try {
    const response = await requestServer(context, path, options);
    const reply = replySchema.safeParse(response.body);
    return response.status === 200 && reply.success
      ? { type: "success", reply: reply.data }
      : classifyFailure(response);
  } catch (error) {
    context.logEvent(String(error));
    return { type: "transient", code: "unreachable" };
  }
}

function classifyFailure({ status, headers, body }: ServerResponse): RequestFailure {
  const code = errorReplySchema.safeParse(body).data?.code;
  if (status === 429) {
    return { type: "throttled", code: code ?? "rate_limited", retryAfterHeader: headers.get("retry-after") };
  }
  if (status >= 500) {
    return { type: "transient", code: "server_error" };
  }
  if (status >= 400) {
    return { type: "permanent", code: code ?? "malformed_request" };
  }
  return { type: "transient", code: "unexpected_reply" };
}
