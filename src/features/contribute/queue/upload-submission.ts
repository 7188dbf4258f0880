import { postContribution } from "./contribution-api";
import type { QueueContext } from "./queue-context";
import { getStateAfterFailure, INITIAL_DELIVERY_STATE } from "./retry-rules";
import type { DeliveryState, Submission } from "./submission";
import { claimDueSubmission, saveDeliveryState } from "./submission-store";

/** Makes one attempt for the oldest due submission. Resolves to false when none is due. */
export async function uploadNextSubmission(context: QueueContext): Promise<boolean> {
  // Read before the claim, so that a submission that a deletion request cancels never gets the new id.
  const deviceId = context.getDeviceId();
  const submission = await claimDueSubmission(context.database, context.getCurrentTime());
  if (submission === null) {
    return false;
  }
  context.notifyChange();

  const state = await attemptUpload(context, submission, deviceId);
  if (state.failureCode === "device_deleted") {
    await context.replaceDeviceId(deviceId);
  }
  await saveDeliveryState(context.database, submission.id, state);
  context.notifyChange();

  const isDelivered = state.status !== "queued" && state.status !== "failed";
  if (isDelivered && submission.recordingPath !== null) {
    await context.files.deleteFile(submission.recordingPath);
  }
  return true;
}

async function attemptUpload(context: QueueContext, submission: Submission, deviceId: string): Promise<DeliveryState> {
  const { id, fields, recordingPath, attemptCount } = submission;
  // On a phone, a missing file would surface as a network error of `fetch`.
  if (recordingPath !== null && (await context.files.getFileSize(recordingPath)) === 0) {
    return { ...INITIAL_DELIVERY_STATE, status: "failed", failureCode: "recording_missing" };
  }
  const recording = recordingPath === null ? null : await context.files.getBlob(recordingPath);
  const result = await postContribution(context, { ...fields, id, deviceId }, recording);
  if (result.type === "success") {
    return { ...INITIAL_DELIVERY_STATE, status: result.reply.status };
  }
  // Losing the connection during an upload uses no attempt.
  if (result.code === "unreachable" && !(await context.checkOnline())) {
    return { ...INITIAL_DELIVERY_STATE, attemptCount };
  }
  context.logEvent(`Upload failed: code=${result.code}, previousAttemptCount=${attemptCount}`);
  return getStateAfterFailure(result, attemptCount, context.getCurrentTime());
}
