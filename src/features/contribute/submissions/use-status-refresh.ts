import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { getQueueContext } from "@/src/features/contribute/get-queue-context";
import { refreshReviewStatuses } from "@/src/features/contribute/queue/refresh-review-statuses";
import { invalidateContributionQueries } from "@/src/features/contribute/use-contribution-query";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";
import { logError } from "@/src/lib/log";
import { useIsOnline } from "@/src/lib/network";
import { useRuntime } from "@/src/lib/runtime";

/** Refreshes review statuses and the daily limit whenever the screen comes into view. Returns pull-to-refresh props. */
export function useStatusRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshStatuses(): Promise<void> {
    invalidateContributionQueries(runtime.queryClient, "limitExpiry");
    if (isOnline) {
      await refreshReviewStatuses(getQueueContext(runtime)).catch(logError);
    }
  }

  const handleVisible = useEffectEvent(refreshStatuses);
  useEffect(() => {
    if (isFocused) {
      void handleVisible();
    }
  }, [isFocused, isOnline]);

  useAppStateChange((isActive) => {
    if (isActive && isFocused) {
      void refreshStatuses();
    }
  });

  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refreshStatuses().then(() => setIsRefreshing(false));
    },
  };
}
