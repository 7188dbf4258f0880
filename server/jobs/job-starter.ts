import type { FastifyInstance } from "fastify";
import type { Database } from "@/server/database/database";
import type { JobRequest } from "./job-messages";
import type { JobState } from "./job-state";
import { claimJob, saveJobState } from "./job-store";
import { JobError, runJobProcess } from "./run-job-process";

const HEARTBEAT_INTERVAL_MS = 250;

/** Starts a job in the background. Resolves to false when a job with the same `key` is running on any server. */
type JobStarter = (key: string, request: JobRequest) => Promise<boolean>;

/** The jobs record their state in PostgreSQL, and are interrupted when `server` closes. */
export function createJobStarter(
  server: FastifyInstance,
  { database, databaseUrl }: { database: Database; databaseUrl: string },
): JobStarter {
  const activeRuns = new Map<AbortController, Promise<void>>();

  async function recordState(runId: string, state: JobState, controller: AbortController): Promise<void> {
    try {
      if (!(await saveJobState(database, runId, state))) {
        controller.abort();
      }
    } catch (error) {
      server.log.error({ err: error, runId }, "Saving the job state failed");
    }
  }

  async function runJob(runId: string, request: JobRequest, controller: AbortController): Promise<void> {
    let state: JobState = { status: "running", progress: null };
    const heartbeat = setInterval(() => void recordState(runId, state, controller), HEARTBEAT_INTERVAL_MS);
    try {
      await runJobProcess({ databaseUrl, request }, controller.signal, (progress) => {
        state = { status: "running", progress };
      });
      state = { status: "succeeded" };
    } catch (error) {
      const failure = error instanceof JobError ? error.failure : { code: "unexpected" };
      if (failure.code === "unexpected" || (failure.code === "interrupted" && !controller.signal.aborted)) {
        server.log.error({ err: error, type: request.type }, "Job failed");
      } else {
        server.log.warn({ code: failure.code, type: request.type }, "Job did not complete");
      }
      state = { status: "failed", failure };
    }
    clearInterval(heartbeat);
    await recordState(runId, state, controller);
    activeRuns.delete(controller);
  }

  server.addHook("onClose", async () => {
    for (const controller of activeRuns.keys()) {
      controller.abort();
    }
    await Promise.all(activeRuns.values());
  });

  return async (key, request) => {
    const runId = await claimJob(database, key);
    if (runId !== null) {
      const controller = new AbortController();
      activeRuns.set(controller, runJob(runId, request, controller));
    }
    return runId !== null;
  };
}
