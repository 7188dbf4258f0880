import type { Generated } from "kysely";
import type { Contribution, ContributionKind, ReviewStatus } from "@/core/api/contribution";
import type { Recording } from "@/server/audio/recording";

interface ContributionTable {
  id: string;
  deviceId: string;
  kind: ContributionKind;
  entryId: string | null;
  headword: string | null;
  headwordLanguage: Contribution["headwordLanguage"];
  turkish: string | null;
  example: string | null;
  subject: string | null;
  message: string | null;
  /** Pending contributions with the same key are reviewed together. */
  groupKey: string;
  receivedAt: Date;
  status: Generated<ReviewStatus>;
  reviewedAt: Date | null;
  reviewedBy: string | null;
  /** The dictionary clip made from the recording. A deletion request withdraws it. */
  acceptedAudioId: string | null;
}

export interface ContributionTables {
  contribution: ContributionTable;
  /** Holds an upload until its contribution is reviewed. */
  pendingRecording: Recording & { contributionId: string };
  deletedDevice: { deviceIdHash: string };
}
