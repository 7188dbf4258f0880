import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { entryFieldsSchema } from "@/core/lexicon/entry-fields";
import { PageNotFoundError } from "@/server/admin/admin-error";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import {
  createConflictState,
  entryFormSchema,
  getEntryErrors,
  revisionFieldSchema,
} from "@/server/admin/entries/entry-form-state";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendAudio } from "@/server/admin/send-audio";
import { sendPage } from "@/server/admin/send-page";
import { convertAudio } from "@/server/audio/convert-audio";
import { RECORDING_MEDIA_TYPES } from "@/server/audio/recording";
import { reviewContribution, type ReviewResult } from "@/server/contributions/review-contribution";
import { findPendingRecording, listGroupMembers } from "@/server/contributions/review-queue";
import type { Database } from "@/server/database/database";
import { loadQueue, loadSelection, type Selection } from "./load-review";
import { REVIEW_MESSAGES } from "./review-messages";
import { ReviewPage } from "./review-page";
import { getReviewUrl, type ReviewAction, reviewQuerySchema } from "./review-urls";

const CONTRIBUTION_ROUTE = `${ADMIN_PATHS.review}/:contributionId`;

const parametersSchema = z.object({ contributionId: z.guid().toLowerCase() });
const recordingChoiceSchema = z.object({ omitRecording: z.stringbool().default(false) });

export function registerReviewRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  admin.get(ADMIN_PATHS.review, async (request, reply) => {
    const query = reviewQuerySchema.parse(request.query);
    const queue = await loadQueue(database, query);
    const [firstItem] = queue.items;
    const selection = firstItem === undefined ? null : await loadSelection(database, firstItem.id, query);
    return sendPage(reply, <ReviewPage queue={queue} query={query} selection={selection} />);
  });

  admin.get(CONTRIBUTION_ROUTE, (_request, reply) => sendContributionPage(database, reply));

  admin.get(`${CONTRIBUTION_ROUTE}/recording`, async (request, reply) => {
    const recording = await findPendingRecording(database, getContributionId(request));
    if (recording === null) {
      throw new PageNotFoundError();
    }
    return sendAudio(reply, recording.bytes, RECORDING_MEDIA_TYPES[recording.format]);
  });

  admin.post(`${CONTRIBUTION_ROUTE}/accept`, (request, reply) => acceptContribution(database, request, reply));

  for (const [action, status] of [
    ["reject", "rejected"],
    ["handle", "accepted"],
  ] as const) {
    admin.post(`${CONTRIBUTION_ROUTE}/${action}`, async (request, reply) => {
      const review = { contributionId: getContributionId(request), editorName: request.editorName, status };
      return redirectToNext(database, reply, action, await reviewContribution(database, review));
    });
  }
}

async function acceptContribution(
  database: Database,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const contributionId = getContributionId(request);
  const { entry: entryId } = reviewQuerySchema.parse(request.query);
  const target = entryId === undefined ? null : { id: entryId, ...revisionFieldSchema.parse(request.body) };
  const { omitRecording } = recordingChoiceSchema.parse(request.body);
  const values = entryFormSchema.parse(request.body);
  const { data: fields, error } = entryFieldsSchema.safeParse(values);
  if (error !== undefined) {
    const form = { values, revision: target?.revision, errors: getEntryErrors(error) };
    return sendContributionPage(database, reply.code(400), { form, omitRecording });
  }

  const recording = omitRecording ? null : await findPendingRecording(database, contributionId);
  const clipBytes = recording === null ? null : await convertAudio(recording.bytes);
  const result = await reviewContribution(database, {
    contributionId,
    editorName: request.editorName,
    status: "accepted",
    change: { target, fields, clipBytes },
  });
  if (result === "entry_conflict" && target !== null) {
    const form = await createConflictState(database, target, fields);
    return sendContributionPage(database, reply.code(409), { form, omitRecording });
  }
  return redirectToNext(database, reply, "accept", result);
}

/** `submittedInput` replaces the draft when a form is sent back to the editor. */
async function sendContributionPage(
  database: Database,
  reply: FastifyReply,
  submittedInput?: Pick<Selection, "form" | "omitRecording">,
): Promise<FastifyReply> {
  const { request } = reply;
  const query = reviewQuerySchema.parse(request.query);
  const [queue, selection] = await Promise.all([
    loadQueue(database, query),
    loadSelection(database, getContributionId(request), query),
  ]);
  if (selection === null) {
    const queueUrl = getReviewUrl(undefined, { kind: query.kind, page: query.page });
    return redirectWithNotice(reply, queueUrl, REVIEW_MESSAGES[request.language].notPending, "warning");
  }
  return sendPage(reply, <ReviewPage queue={queue} query={query} selection={{ ...selection, ...submittedInput }} />);
}

async function redirectToNext(
  database: Database,
  reply: FastifyReply,
  action: ReviewAction,
  result: ReviewResult,
): Promise<FastifyReply> {
  const messages = REVIEW_MESSAGES[reply.request.language];
  const { kind, page, next } = reviewQuerySchema.parse(reply.request.query);
  // Another editor may have reviewed the next item in the meantime.
  const [nextItem] = next === undefined ? [] : await listGroupMembers(database, next);
  const nextUrl = getReviewUrl(nextItem?.id, { kind, page });
  return result === "reviewed"
    ? redirectWithNotice(reply, nextUrl, messages.results[action])
    : redirectWithNotice(reply, nextUrl, messages.notPending, "warning");
}

function getContributionId(request: FastifyRequest): string {
  return parametersSchema.parse(request.params).contributionId;
}
