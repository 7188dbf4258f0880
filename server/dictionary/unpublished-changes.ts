import { sql } from "kysely";
import sum from "lodash/sum";
import type { Database } from "@/server/database/database";
import type { ChangeCounts, ChangeType, DocumentKind } from "./dictionary-types";

export const CHANGES_PER_PAGE = 15;

export interface UnpublishedChange {
  kind: "entry" | DocumentKind;
  id: string;
  type: ChangeType;
  /** The headword, section title or name of the special day. */
  title: string | null;
  firstSense: string | null;
  updatedBy: string | null;
  updatedAt: Date;
}

const CHANGE_TYPE = sql`
  CASE WHEN published_hash IS NULL THEN 'added' WHEN content_hash IS NULL THEN 'deleted' ELSE 'changed' END`;

const CHANGES = sql`(
  SELECT 'entry' AS kind, id, ${CHANGE_TYPE} AS type, fields AS content, sort_key, updated_by, updated_at
  FROM entry WHERE content_hash IS DISTINCT FROM published_hash
  UNION ALL
  SELECT kind, id, ${CHANGE_TYPE}, content, id, updated_by, updated_at
  FROM document WHERE content_hash IS DISTINCT FROM published_hash
) AS change`;

/** Counts what differs from the latest release. An edit that was reverted is no change. */
export async function countChangesByType(database: Database): Promise<ChangeCounts> {
  const { rows } = await sql<{ type: ChangeType; count: number }>`
    SELECT type, count(*)::integer FROM ${CHANGES} GROUP BY type
  `.execute(database);
  return { added: 0, changed: 0, deleted: 0, ...Object.fromEntries(rows.map(({ type, count }) => [type, count])) };
}

export async function countUnpublishedChanges(database: Database): Promise<number> {
  return sumChanges(await countChangesByType(database));
}

export function sumChanges(counts: ChangeCounts): number {
  return sum(Object.values(counts));
}

/** Returns one page of the changes of `type`, or of all types, the latest first. */
export async function listUnpublishedChanges(
  database: Database,
  type: ChangeType | undefined,
  pageNumber: number,
): Promise<UnpublishedChange[]> {
  const { rows } = await sql<UnpublishedChange>`
    SELECT kind, id, type, updated_by, updated_at, content -> 'senses' ->> 0 AS first_sense,
      coalesce(content ->> 'headword', content ->> 'title', content ->> 'zazakiName', content ->> 'turkishName') AS title
    FROM ${CHANGES}
    WHERE type = coalesce(${type ?? null}, type)
    ORDER BY updated_at DESC, sort_key, id
    LIMIT ${CHANGES_PER_PAGE} OFFSET ${(pageNumber - 1) * CHANGES_PER_PAGE}
  `.execute(database);
  return rows;
}
