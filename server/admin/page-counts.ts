import sum from "lodash/sum";
import { countPendingGroups } from "@/server/contributions/review-queue";
import type { Database } from "@/server/database/database";
import type { PageCounts } from "./page-context";

export async function loadPageCounts(database: Database): Promise<PageCounts> {
  return { pendingCount: sum(Object.values(await countPendingGroups(database))), unpublishedCount: 0 };
}
