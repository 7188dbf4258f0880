import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { Database } from "@/server/database/database";
import type { JobState } from "./job-state";

/** A running job is updated several times a second, so an older heartbeat means that its server has ended. */
const IS_STALE = sql<boolean>`job.heartbeat_at < now() - interval '20 seconds'`;

/** Marks the job `key` as running and returns the run's id, or null while another run is active. */
export async function claimJob(database: Database, key: string): Promise<string | null> {
  const state: JobState = { status: "running", progress: null };
  const run = { runId: randomUUID(), state: JSON.stringify(state), heartbeatAt: sql<Date>`now()` };
  const row = await database
    .insertInto("job")
    .values({ key, ...run })
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet(run)
        .where(sql<boolean>`job.state ->> 'status' <> 'running' OR ${IS_STALE}`),
    )
    .returning("runId")
    .executeTakeFirst();
  return row?.runId ?? null;
}

/** Returns false when the run was cancelled or replaced. */
export async function saveJobState(database: Database, runId: string, state: JobState): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("job")
    .set({ state: JSON.stringify(state), heartbeatAt: sql`now()` })
    .where("runId", "=", runId)
    .where(sql`state ->> 'status'`, "=", "running")
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function findJobState(database: Database, key: string): Promise<JobState | null> {
  const row = await database
    .selectFrom("job")
    .select(["state", IS_STALE.as("isStale")])
    .where("key", "=", key)
    .executeTakeFirst();
  if (row?.state.status === "running" && row.isStale) {
    return { status: "failed", failure: { code: "interrupted" } };
  }
  return row?.state ?? null;
}

/** The server process that runs the job stops it at its next heartbeat. */
export async function cancelJob(database: Database, key: string): Promise<void> {
  await database.deleteFrom("job").where("key", "=", key).execute();
}
