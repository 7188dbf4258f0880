import { randomUUID } from "expo-crypto";
import memoize from "lodash/memoize";
import { updateSettings } from "@/src/lib/data/settings";
import { logEvent } from "@/src/lib/log";
import { checkOnline } from "@/src/lib/network";
import type { Runtime } from "@/src/lib/runtime";
import { createSerialQueue } from "@/src/lib/serial-queue";
import type { QueueContext } from "./queue/queue-context";
import { invalidateContributionQueries } from "./use-contribution-query";

/** Returns the same context for every call with one runtime. */
export const getQueueContext = memoize(
  ({ services, userDatabase, settingsStore, queryClient }: Runtime): QueueContext => ({
    serverUrl: services.serverUrl,
    fetch: services.fetch,
    files: services.files,
    database: userDatabase,
    runExclusively: createSerialQueue(),
    getCurrentTime: () => new Date(),
    checkOnline,
    getDeviceId: () => settingsStore.getState().deviceId,
    async replaceDeviceId(deletedDeviceId) {
      if (settingsStore.getState().deviceId === deletedDeviceId) {
        await updateSettings(settingsStore, { deviceId: randomUUID() });
      }
    },
    notifyChange: () => invalidateContributionQueries(queryClient),
    logEvent,
  }),
);
