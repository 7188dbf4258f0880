import { useEffect } from "react";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";
import { logError } from "@/src/lib/log";
import { useIsOnline } from "@/src/lib/network";
import { useRuntime } from "@/src/lib/runtime";
import { getQueueContext } from "./get-queue-context";
import { hasPendingRequests } from "./queue/process-queue";
import { deleteUnusedRecordings } from "./queue/recording-files";
import { startContributionSync } from "./sync-contributions";
import { useContributionQuery } from "./use-contribution-query";

// The background task runs at most every 15 minutes, so the earlier retries need a timer.
const POLL_INTERVAL_MS = 5000;

/** Runs the queue while the app is open. */
export function useContributionSync(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isPending = useContributionQuery("hasPendingRequests", hasPendingRequests);
  const shouldSync = isOnline && isPending === true;

  useEffect(() => {
    deleteUnusedRecordings(getQueueContext(runtime)).catch(logError);
  }, [runtime]);

  // It also runs offline, where it requeues an upload that was interrupted.
  useEffect(() => startContributionSync(runtime), [runtime, shouldSync]);

  useEffect(() => {
    const timer = shouldSync ? setInterval(() => startContributionSync(runtime), POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [runtime, shouldSync]);

  useAppStateChange((isActive) => {
    if (isActive) {
      startContributionSync(runtime);
    }
  });
}
