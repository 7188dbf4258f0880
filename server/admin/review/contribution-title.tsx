import type { ReactNode } from "react";
import { useMessages } from "@/server/admin/localization";
import type { PendingContribution } from "@/server/contributions/review-queue";
import { REVIEW_MESSAGES } from "./review-messages";

export function ContributionTitle({ contribution }: { contribution: PendingContribution }): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  const { kind, subject, headword, headwordLanguage } = contribution;
  if (kind === "contact") {
    return subject ?? messages.noSubject;
  }
  return headword === null ? messages.noHeadword : <span lang={headwordLanguage}>{headword}</span>;
}
