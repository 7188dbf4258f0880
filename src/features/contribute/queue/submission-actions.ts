import type { QueueContext } from "./queue-context";
import { INITIAL_DELIVERY_STATE } from "./retry-rules";
import type { Submission } from "./submission";
import { insertSubmission } from "./submission-store";

type SubmissionContent = Pick<Submission, "id" | "fields" | "recordingPath">;

export function createSubmission(content: SubmissionContent, now: Date): Submission {
  return { ...content, ...INITIAL_DELIVERY_STATE, createdAt: now.toISOString() };
}

/** Makes a failed or waiting submission due, with all of its attempts. */
export async function retrySubmission(context: QueueContext, id: string): Promise<void> {
  await context.database.runAsync(
    `UPDATE submission SET status = 'queued', attemptCount = 0, nextAttemptAt = NULL, failureCode = NULL
     WHERE id = ? AND status IN ('queued', 'failed')`,
    [id],
  );
  context.notifyChange();
}

/** Resolves to false when the upload has already started. The recording stays, for `restoreSubmission`. */
export async function removeUnsentSubmission(context: QueueContext, id: string): Promise<boolean> {
  const { changes } = await context.database.runAsync(
    "DELETE FROM submission WHERE id = ? AND status IN ('queued', 'failed')",
    [id],
  );
  context.notifyChange();
  return changes > 0;
}

export async function restoreSubmission(context: QueueContext, submission: Submission): Promise<void> {
  await insertSubmission(context.database, submission);
  context.notifyChange();
}
