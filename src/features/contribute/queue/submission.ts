import type { ContributionFields, ReviewStatus } from "@/core/api/contribution";
import type { ApiErrorCode } from "@/core/api/error-reply";

export type SubmissionStatus = "queued" | "uploading" | "failed" | ReviewStatus;

/** `unexpected_reply` is a success status without the API's body, such as a Wi-Fi login page. */
export type FailureCode = ApiErrorCode | "unreachable" | "unexpected_reply" | "recording_missing";

export interface DeliveryState {
  status: SubmissionStatus;
  /** The number of failed attempts since the submission was queued or retried by the user. */
  attemptCount: number;
  /** A queued submission waits until this time. Null means that it is due. */
  nextAttemptAt: string | null;
  /** The cause of the latest failed attempt. */
  failureCode: FailureCode | null;
}

/** A contribution that the user has submitted on this device. */
export interface Submission extends DeliveryState {
  /** The server stores an id once, so repeating an upload is safe. */
  id: string;
  fields: ContributionFields;
  recordingPath: string | null;
  createdAt: string;
}

export type RequestFailure =
  | { type: "transient"; code: FailureCode }
  | { type: "permanent"; code: FailureCode }
  | { type: "throttled"; code: FailureCode; retryAfterHeader: string | null };
