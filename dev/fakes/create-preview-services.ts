import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { Services } from "@/src/lib/services/services";
import { createPreviewFileService } from "./preview-file-service";
import { createPreviewReminderServices } from "./preview-reminder-services";
import { previewSharingService } from "./preview-sharing-service";

export function createPreviewServices(): Services {
  const files = createPreviewFileService(process.env.EXPO_PUBLIC_RELEASE_KEY ?? "default");
  return {
    // End-to-end tests share one bundle and give each test its own server through local storage.
    serverUrl: localStorage.getItem("preview.serverUrl") ?? process.env.EXPO_PUBLIC_API_URL ?? location.origin,
    fetch: (url, init) => fetch(url, init),
    files,
    databases: {
      openUserDatabase: () => openDatabaseAsync("user.db"),
      openPack: async (path) => deserializeDatabaseAsync(await files.readBytes(path), { useNewConnection: true }),
    },
    sharing: previewSharingService,
    backgroundTask: {
      // Run it from the browser console: `await runBackgroundTask()`.
      async registerTask(task) {
        Object.assign(window, { runBackgroundTask: task });
      },
    },
    // A browser has no native pickers or dialogs to theme.
    setColorScheme: () => undefined,
    ...createPreviewReminderServices(),
  };
}
