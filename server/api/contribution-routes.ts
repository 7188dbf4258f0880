import multipart from "@fastify/multipart";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { FastifyInstance } from "fastify";
import {
  CONTRIBUTIONS_PATH,
  contributionSchema,
  DAILY_CONTRIBUTION_LIMIT,
  DELETION_PATH,
  type DeletionReply,
  deletionRequestSchema,
  RECORDING_PART_NAME,
  type StatusReply,
  statusReplySchema,
} from "@/core/api/contribution";
import type { MeasureDuration } from "@/server/audio/recording";
import type { ContributionStore } from "@/server/contributions/contribution-store";
import { ApiError } from "./api-error";
import { checkRecording } from "./check-recording";
import { MAX_JSON_SIZE_BYTES, readSubmissionBody } from "./read-submission-body";

export interface ContributionRouteOptions {
  store: ContributionStore;
  measureDuration: MeasureDuration;
}

const statusParametersSchema = statusReplySchema.pick({ id: true });

export async function registerContributionRoutes(
  server: FastifyInstance,
  { store, measureDuration }: ContributionRouteOptions,
): Promise<void> {
  await server.register(multipart, { throwFileSizeLimit: false });
  server.removeContentTypeParser("text/plain");
  server.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });

  server.post(CONTRIBUTIONS_PATH, { bodyLimit: MAX_JSON_SIZE_BYTES }, async (request, reply): Promise<StatusReply> => {
    const { fields, recordingBytes } = await readSubmissionBody(request);
    const contribution = contributionSchema.parse(fields);
    if (contribution.kind === "pronunciation" && recordingBytes === null) {
      throw new ApiError("recording_required", `A pronunciation needs the "${RECORDING_PART_NAME}" file part`);
    }
    const recording = recordingBytes === null ? null : await checkRecording(recordingBytes, measureDuration);
    const receivedAt = new Date();
    const result = await store.addSubmission({ contribution, recording, receivedAt });
    switch (result.outcome) {
      case "stored":
        return { id: contribution.id, status: result.status };
      case "limit_reached":
        reply.header("retry-after", differenceInSeconds(result.retryAt, receivedAt, { roundingMethod: "ceil" }));
        throw new ApiError("daily_limit_reached", `A device may submit ${DAILY_CONTRIBUTION_LIMIT} times in 24 hours`);
      case "device_deleted":
        throw new ApiError("device_deleted", "The data of this deviceId was deleted; submit with a new deviceId");
    }
  });

  server.get(`${CONTRIBUTIONS_PATH}/:id`, async (request): Promise<StatusReply> => {
    const { id } = statusParametersSchema.parse(request.params);
    const status = await store.findStatus(id);
    if (status === null) {
      throw new ApiError("not_found", `No contribution has id=${id}`);
    }
    return { id, status };
  });

  server.post(DELETION_PATH, { bodyLimit: MAX_JSON_SIZE_BYTES }, async (request): Promise<DeletionReply> => {
    const { deviceId } = deletionRequestSchema.parse(request.body);
    return { deletedCount: await store.deleteDeviceData(deviceId) };
  });
}
