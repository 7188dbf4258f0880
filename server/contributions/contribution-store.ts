import type { Contribution, ReviewStatus } from "@/core/api/contribution";
import type { Recording } from "@/server/audio/recording";

export interface Submission {
  contribution: Contribution;
  recording: Recording | null;
  receivedAt: Date;
}

export type SubmissionResult =
  | { outcome: "stored"; status: ReviewStatus }
  | { outcome: "limit_reached"; retryAt: Date }
  | { outcome: "device_deleted" };

/** The storage behind the public API. Each method is atomic, also under concurrent calls. */
export interface ContributionStore {
  /** Stores `submission` once: a repeated id resolves to the stored status and uses no quota. */
  addSubmission: (submission: Submission) => Promise<SubmissionResult>;
  findStatus: (contributionId: string) => Promise<ReviewStatus | null>;
  /** Deletes the device's contributions, refuses its later submissions, and resolves to the number deleted. */
  deleteDeviceData: (deviceId: string) => Promise<number>;
  /** Rejects when the storage is unreachable. */
  checkHealth: () => Promise<void>;
}
