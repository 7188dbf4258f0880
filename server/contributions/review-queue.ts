import { type SelectQueryBuilder, sql } from "kysely";
import type { Contribution, ContributionKind } from "@/core/api/contribution";
import type { Recording } from "@/server/audio/recording";
import type { Database, Tables } from "@/server/database/database";

/** What an editor sees of a contribution. The device id is not part of it. */
export interface PendingContribution extends Omit<Contribution, "deviceId"> {
  receivedAt: Date;
  /** Null without a recording. */
  durationMs: number | null;
}

/** The oldest contribution of a group. Only reports of the same missing word form groups larger than one. */
export interface QueueItem extends PendingContribution {
  groupSize: number;
}

interface QueueQuery {
  kind: ContributionKind | undefined;
  offset: number;
  limit: number;
}

const PENDING_COLUMNS = [
  "id",
  "kind",
  "entryId",
  "headword",
  "headwordLanguage",
  "turkish",
  "example",
  "subject",
  "message",
  "receivedAt",
  "durationMs",
] as const;

export async function countPendingGroups(database: Database): Promise<Partial<Record<ContributionKind, number>>> {
  const rows = await database
    .selectFrom("contribution")
    .select(["kind", sql<number>`count(DISTINCT group_key)::integer`.as("groupCount")])
    .where("status", "=", "sent")
    .groupBy("kind")
    .execute();
  return Object.fromEntries(rows.map(({ kind, groupCount }) => [kind, groupCount]));
}

/** Lists one item per pending group, newest first. */
export function listQueueItems(database: Database, { kind, offset, limit }: QueueQuery): Promise<QueueItem[]> {
  const pendingRows = database.selectFrom("contribution").where("status", "=", "sent");
  const groups = (kind === undefined ? pendingRows : pendingRows.where("kind", "=", kind))
    .select([
      sql<string>`(array_agg(id ORDER BY received_at, id))[1]`.as("oldestId"),
      sql<number>`count(*)::integer`.as("groupSize"),
      sql<Date>`max(received_at)`.as("lastReceivedAt"),
    ])
    .groupBy("groupKey")
    .orderBy("lastReceivedAt", "desc")
    .orderBy("oldestId")
    .offset(offset)
    .limit(limit);
  return database
    .selectFrom(groups.as("pendingGroup"))
    .innerJoin("contribution", "id", "oldestId")
    .leftJoin("pendingRecording", "contributionId", "id")
    .select([...PENDING_COLUMNS, "groupSize"])
    .orderBy("lastReceivedAt", "desc")
    .orderBy("oldestId")
    .execute();
}

/** Selects the pending contributions in the group of `contributionId`; none once that contribution is reviewed. */
export function selectPendingGroup(
  database: Database,
  contributionId: string,
): SelectQueryBuilder<Tables, "contribution", object> {
  const pendingRows = database.selectFrom("contribution").where("status", "=", "sent");
  return pendingRows.where("groupKey", "=", pendingRows.select("groupKey").where("id", "=", contributionId));
}

/** Lists the group of `contributionId`, oldest first. */
export function listGroupMembers(database: Database, contributionId: string): Promise<PendingContribution[]> {
  return selectPendingGroup(database, contributionId)
    .leftJoin("pendingRecording", "contributionId", "id")
    .select(PENDING_COLUMNS)
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
}

export async function findPendingRecording(database: Database, contributionId: string): Promise<Recording | null> {
  const recording = await database
    .selectFrom("pendingRecording")
    .select(["bytes", "format", "durationMs"])
    .where("contributionId", "=", contributionId)
    .executeTakeFirst();
  return recording ?? null;
}
