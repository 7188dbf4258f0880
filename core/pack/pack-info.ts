import type { LocalDate } from "@/core/dates/local-date";
import type { SqlReader } from "@/core/sql-database";

/** Stored in `PRAGMA user_version` and in the manifest. Increment it when a released app could not read a new pack. */
export const PACK_SCHEMA_VERSION = 1;

export const PACK_INFO_SCHEMA = `
  CREATE TABLE pack_info (
    version INTEGER NOT NULL,
    published_at TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    audio_count INTEGER NOT NULL
  );
  PRAGMA user_version = ${PACK_SCHEMA_VERSION};
`;

export interface PackInfo {
  version: number;
  schemaVersion: number;
  publishedAt: LocalDate;
  entryCount: number;
  audioCount: number;
}

/** Rejects when `pack` is not a content pack. */
export async function getPackInfo(pack: SqlReader): Promise<PackInfo> {
  const info = await pack.getFirstAsync<PackInfo>(
    `SELECT version, user_version AS schemaVersion, published_at AS publishedAt,
            entry_count AS entryCount, audio_count AS audioCount
     FROM pack_info, pragma_user_version`,
    [],
  );
  if (info === null) {
    throw new Error("Table pack_info has no row");
  }
  return info;
}
