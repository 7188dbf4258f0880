import memoize from "lodash/memoize";
import { useEffect } from "react";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";
import { logError } from "@/src/lib/log";
import { useIsOnline } from "@/src/lib/network";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { checkForUpdateIfDue } from "./check-for-update";
import { deleteStaleDownloads } from "./delete-stale-downloads";

// Android mounts the screens again when it recreates the activity, possibly while a download is in progress.
const deleteStaleDownloadsOnce = memoize((runtime: Runtime) => deleteStaleDownloads(runtime.services.files));

/** Runs a due update check at launch, on a return to the foreground and when the device goes online. */
export function useUpdateCheck(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();

  useEffect(() => {
    deleteStaleDownloadsOnce(runtime).catch(logError);
  }, [runtime]);

  useEffect(() => {
    checkForUpdateIfDue(runtime).catch(logError);
  }, [runtime, isOnline]);

  useAppStateChange((isActive) => {
    if (isActive) {
      checkForUpdateIfDue(runtime).catch(logError);
    }
  });
}
