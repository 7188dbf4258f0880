import { randomUUID } from "node:crypto";
import noop from "lodash/noop";
import { type ContributionFields, contributionFieldsSchema } from "@/core/api/contribution";
import type { QueueContext } from "@/src/features/contribute/queue/queue-context";
import { RECORDING_DIRECTORY } from "@/src/features/contribute/queue/recording-files";
import type { Submission } from "@/src/features/contribute/queue/submission";
import { createSubmission } from "@/src/features/contribute/queue/submission-actions";
import { insertSubmission } from "@/src/features/contribute/queue/submission-store";
import { prepareUserDatabase } from "@/src/lib/data/user-database";
import { USER_MIGRATIONS } from "@/src/lib/data/user-migrations";
import { createSerialQueue } from "@/src/lib/serial-queue";
import type { Services } from "@/src/lib/services/services";

/** Opens the contribution queue of an online `device` without the app around it. */
export async function openTestQueue(device: Services): Promise<QueueContext> {
  let deviceId = randomUUID();
  return {
    ...device,
    database: await prepareUserDatabase(await device.databases.openUserDatabase(), USER_MIGRATIONS),
    runExclusively: createSerialQueue(),
    getCurrentTime: () => new Date(),
    checkOnline: async () => true,
    getDeviceId: () => deviceId,
    async replaceDeviceId(deletedDeviceId) {
      deviceId = deviceId === deletedDeviceId ? randomUUID() : deviceId;
    },
    notifyChange: noop,
    logEvent: noop,
  };
}

/** Queues the new word "dewe", unless `overrides` replaces its fields. */
export async function enqueueSubmission(
  queue: QueueContext,
  overrides: Partial<ContributionFields> = {},
  recordingBytes?: Uint8Array<ArrayBuffer>,
): Promise<Submission> {
  const id = randomUUID();
  const fields = contributionFieldsSchema.parse({ kind: "new_word", headword: "dewe", ...overrides });
  let recordingPath = null;
  if (recordingBytes !== undefined) {
    recordingPath = `${RECORDING_DIRECTORY}/${id}.m4a`;
    await queue.files.writeBytes(recordingPath, recordingBytes);
  }
  const submission = createSubmission({ id, fields, recordingPath }, queue.getCurrentTime());
  await insertSubmission(queue.database, submission);
  return submission;
}
