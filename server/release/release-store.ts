import type { Manifest } from "@/core/api/manifest";
import type { ScheduleDay } from "@/core/schedule/schedule-day";
import type { Database } from "@/server/database/database";
import type { ChangeCounts } from "@/server/dictionary/dictionary-types";

export interface Release {
  manifest: Manifest;
  changeCounts: ChangeCounts;
  publishedBy: string;
  publishedAt: Date;
}

/** What the next release continues from. */
export interface ReleaseBase {
  version: number;
  schedule: ScheduleDay[];
}

/** Returns the latest release first. */
export function listReleases(database: Database): Promise<Release[]> {
  return database
    .selectFrom("release")
    .select(["manifest", "changeCounts", "publishedBy", "publishedAt"])
    .orderBy("version", "desc")
    .execute();
}

export async function findReleaseBase(database: Database): Promise<ReleaseBase> {
  const row = await database
    .selectFrom("release")
    .select(["version", "schedule"])
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();
  return row ?? { version: 0, schedule: [] };
}

export async function insertRelease(
  database: Database,
  { manifest, changeCounts, publishedBy }: Omit<Release, "publishedAt">,
  schedule: ScheduleDay[],
): Promise<void> {
  await database
    .insertInto("release")
    .values({
      version: manifest.version,
      manifest: JSON.stringify(manifest),
      changeCounts: JSON.stringify(changeCounts),
      schedule: JSON.stringify(schedule),
      publishedBy,
    })
    .execute();
}
