import type { SqlExecutor } from "@/src/lib/data/user-database";
import { hasPendingDeletion, sendDueDeletionRequests } from "./deletion-requests";
import type { QueueContext } from "./queue-context";
import { uploadNextSubmission } from "./upload-submission";

/** Sends the deletion requests and submissions that are due. Concurrent calls run one after another. */
export function processQueue(context: QueueContext): Promise<void> {
  return context.runExclusively(async () => {
    await requeueInterruptedUploads(context);
    while (await context.checkOnline()) {
      await sendDueDeletionRequests(context);
      if (!(await uploadNextSubmission(context))) {
        return;
      }
    }
  });
}

export async function hasPendingRequests(database: SqlExecutor): Promise<boolean> {
  const row = await database.getFirstAsync("SELECT 1 FROM submission WHERE status IN ('queued', 'uploading')", []);
  return row !== null || hasPendingDeletion(database);
}

/** No upload runs when this is called, so a row that is marked as uploading was left by a terminated process. */
async function requeueInterruptedUploads(context: QueueContext): Promise<void> {
  const sql = "UPDATE submission SET status = 'queued' WHERE status = 'uploading'";
  const { changes } = await context.database.runAsync(sql, []);
  if (changes > 0) {
    context.notifyChange();
  }
}
