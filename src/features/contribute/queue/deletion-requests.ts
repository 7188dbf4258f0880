import type { SqlExecutor } from "@/src/lib/data/user-database";
import { postDeletion } from "./contribution-api";
import type { QueueContext } from "./queue-context";
import { deleteUnusedRecordings } from "./recording-files";
import { getNextAttemptTime } from "./retry-rules";

interface DeletionRequest {
  deviceId: string;
  attemptCount: number;
}

/** Deletes the submissions and drafts on this device, queues the request to the server and replaces the device id. */
export async function requestDeletion(context: QueueContext): Promise<void> {
  const deviceId = context.getDeviceId();
  await context.database.runTransaction(async (transaction) => {
    await transaction.runAsync("INSERT OR IGNORE INTO deletionRequest (deviceId) VALUES (?)", [deviceId]);
    await transaction.runAsync("DELETE FROM submission", []);
    await transaction.runAsync("DELETE FROM contributionDraft", []);
  });
  context.notifyChange();
  await context.replaceDeviceId(deviceId);
  await deleteUnusedRecordings(context);
}

export async function hasPendingDeletion(database: SqlExecutor): Promise<boolean> {
  return (await database.getFirstAsync("SELECT 1 FROM deletionRequest", [])) !== null;
}

/** A request has no attempt limit: it is repeated until the server confirms it. */
export async function sendDueDeletionRequests(context: QueueContext): Promise<void> {
  const requests = await context.database.getAllAsync<DeletionRequest>(
    "SELECT deviceId, attemptCount FROM deletionRequest WHERE nextAttemptAt IS NULL OR nextAttemptAt <= ?",
    [context.getCurrentTime().toISOString()],
  );
  for (const request of requests) {
    await sendDeletionRequest(context, request);
    context.notifyChange();
  }
}

async function sendDeletionRequest(context: QueueContext, { deviceId, attemptCount }: DeletionRequest): Promise<void> {
  // The id is stored outside the database, so termination of the app can leave the deleted one in place.
  await context.replaceDeviceId(deviceId);
  const result = await postDeletion(context, deviceId);
  if (result.type === "success") {
    await context.database.runAsync("DELETE FROM deletionRequest WHERE deviceId = ?", [deviceId]);
    return;
  }
  await context.database.runAsync("UPDATE deletionRequest SET attemptCount = ?, nextAttemptAt = ? WHERE deviceId = ?", [
    attemptCount + 1,
    getNextAttemptTime(result, attemptCount + 1, context.getCurrentTime()).toISOString(),
    deviceId,
  ]);
}
