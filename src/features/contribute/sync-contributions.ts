import { logError } from "@/src/lib/log";
import type { Runtime } from "@/src/lib/runtime";
import { getQueueContext } from "./get-queue-context";
import { processQueue } from "./queue/process-queue";

export function syncContributions(runtime: Runtime): Promise<void> {
  return processQueue(getQueueContext(runtime));
}

/** Like `syncContributions`, for a caller that does not wait for the network. */
export function startContributionSync(runtime: Runtime): void {
  syncContributions(runtime).catch(logError);
}
