import { z } from "zod";
import { CONTRIBUTION_KINDS } from "@/core/api/contribution";
import { cleanText } from "@/core/lexicon/entry-fields";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { pageNumberSchema } from "@/server/admin/components/pagination";

export type ReviewAction = "accept" | "reject" | "handle";

export const reviewQuerySchema = z.object({
  kind: z.enum(CONTRIBUTION_KINDS).optional(),
  page: pageNumberSchema,
  /** The id of the existing entry that the editor chose to add the contribution to. */
  entry: z.string().transform(cleanText).optional(),
  /** The id of the contribution to open after an action. */
  next: z.guid().optional(),
});
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

/** Without a `contributionId`, the page opens the first item of the queue. */
export function getReviewUrl(contributionId: string | undefined, query: Partial<ReviewQuery>): string {
  return buildUrl(contributionId === undefined ? ADMIN_PATHS.review : `${ADMIN_PATHS.review}/${contributionId}`, query);
}

export function getReviewActionUrl(contributionId: string, action: ReviewAction, query: ReviewQuery): string {
  return buildUrl(`${ADMIN_PATHS.review}/${contributionId}/${action}`, query);
}

export function getRecordingUrl(contributionId: string): string {
  return `${ADMIN_PATHS.review}/${contributionId}/recording`;
}
