import type { TFunction } from "i18next";
import compact from "lodash/compact";
import truncate from "lodash/truncate";
import { type ContributionFields, DAILY_CONTRIBUTION_LIMIT, MAX_FIELD_LENGTHS } from "@/core/api/contribution";
import { toLocalDate } from "@/core/dates/local-date";
import { TEXT_FIELD_NAMES, type TextFieldName } from "@/src/features/contribute/form/form-values";
import { formatUpcomingTime } from "@/src/features/contribute/format-upcoming-time";
import type { FailureCode, Submission, SubmissionStatus } from "@/src/features/contribute/queue/submission";
import type { IconName } from "@/src/lib/components/icon";
import { formatRelativeDate } from "@/src/lib/i18n/format";
import type { Tone } from "@/src/lib/theme/theme";
import type { TextVariant } from "@/src/lib/theme/typography";

type DisplayStatus = SubmissionStatus | "read";
type TitleFields = Pick<ContributionFields, TextFieldName | "headwordLanguage">;

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

const STATUS_APPEARANCES: Record<DisplayStatus, StatusAppearance> = {
  queued: { icon: "clock-outline", tone: "warning" },
  uploading: { icon: "cloud-upload-outline", tone: "warning" },
  sent: { icon: "send-outline", tone: "accent" },
  failed: { icon: "alert-circle-outline", tone: "error" },
  accepted: { icon: "check", tone: "success" },
  rejected: { icon: "close", tone: "neutral" },
  read: { icon: "check-all", tone: "success" },
};

const FAILURE_TEXT_KEYS = {
  unreachable: "unreachable",
  unexpected_reply: "unexpectedReply",
  server_error: "serverError",
  rate_limited: "busy",
  daily_limit_reached: "dailyLimit",
  invalid_fields: "invalidText",
  body_too_large: "invalidText",
  malformed_request: "refused",
  unsupported_media_type: "refused",
  invalid_path: "refused",
  not_found: "refused",
  recording_missing: "recordingUnreadable",
  recording_required: "recordingUnreadable",
  recording_not_audio: "recordingUnreadable",
  recording_too_short: "recordingTooShort",
  recording_too_long: "recordingTooLong",
  recording_too_large: "recordingTooLong",
  device_deleted: "deviceDeleted",
} as const satisfies Record<FailureCode, string>;

/** Returns the first filled-in text of a submission or draft, and its text variant. */
export function describeTitle(fields: TitleFields, t: TFunction): { title: string; titleVariant: TextVariant } {
  const texts = TEXT_FIELD_NAMES.map((name) => fields[name]);
  const text = texts.find((value) => value?.trim()) ?? t("contribute.draft.recordingOnly");
  return {
    title: truncate(text.trim().replace(/\s+/g, " "), { length: MAX_FIELD_LENGTHS.headword, omission: "…" }),
    titleVariant: text === fields.headword && fields.headwordLanguage === "zza" ? "listHeadword" : "bodyStrong",
  };
}

export function describeKindAndDate({ fields, createdAt }: Submission, t: TFunction): string {
  const date = formatRelativeDate(toLocalDate(new Date(createdAt)), toLocalDate(new Date()));
  return `${t(`contribute.kind.${fields.kind}`)} · ${date}`;
}

export function describeStatus(submission: Submission, t: TFunction): StatusAppearance & { label: string } {
  const status = getDisplayStatus(submission);
  return { ...STATUS_APPEARANCES[status], label: t(`submissions.status.${status}`) };
}

/** Returns the cause of the latest failure, if any, and what happens next. */
export function explainStatus(submission: Submission, t: TFunction): string {
  const { failureCode, nextAttemptAt } = submission;
  return compact([
    failureCode !== null &&
      t(`submissions.failure.${FAILURE_TEXT_KEYS[failureCode]}`, { limit: DAILY_CONTRIBUTION_LIMIT }),
    nextAttemptAt === null
      ? t(`submissions.explanation.${getDisplayStatus(submission)}`)
      : t("submissions.nextAttempt", { time: formatUpcomingTime(nextAttemptAt) }),
  ]).join(" ");
}

/** The server reports a contact message that an editor has handled as accepted. */
function getDisplayStatus({ fields, status }: Submission): DisplayStatus {
  return fields.kind === "contact" && status === "accepted" ? "read" : status;
}
