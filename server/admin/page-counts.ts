import sum from "lodash/sum";
import { countPendingGroups } from "@/server/contributions/review-queue";
import type { Database } from "@/server/database/database";
import { countUnpublishedChanges } from "@/server/dictionary/unpublished-changes";
import type { PageCounts } from "./page-context";

export async function loadPageCounts(database: Database): Promise<PageCounts> {
  const [groupCounts, unpublishedCount] = await Promise.all([
    countPendingGroups(database),
    countUnpublishedChanges(database),
  ]);
  return { pendingCount: sum(Object.values(groupCounts)), unpublishedCount };
}
