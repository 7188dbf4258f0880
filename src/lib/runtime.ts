import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { openInstalledPack } from "./data/pack-files";
import { createPackStore, type PackStore } from "./data/pack-store";
import { createQueryClient } from "./data/query-client";
import { loadSettings, type SettingsStore } from "./data/settings";
import { prepareUserDatabase, type UserDatabase } from "./data/user-database";
import { USER_MIGRATIONS } from "./data/user-migrations";
import { applyLanguageSetting } from "./i18n/i18n";
import type { Services } from "./services/services";

/** The open storage of a running app. Logic outside React takes it as a parameter. */
export interface Runtime {
  services: Services;
  userDatabase: UserDatabase;
  settingsStore: SettingsStore;
  packStore: PackStore;
  queryClient: QueryClient;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) {
    throw new Error("useRuntime was called outside RuntimeContext");
  }
  return runtime;
}

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/** Returns the runtime that the screens and the background task share. After a failure, the next call retries. */
export function getRuntime(services: Services): Promise<Runtime> {
  let runtime = runtimes.get(services);
  if (runtime === undefined) {
    runtime = createRuntime(services);
    runtimes.set(services, runtime);
    runtime.catch(() => runtimes.delete(services));
  }
  return runtime;
}

async function createRuntime(services: Services): Promise<Runtime> {
  const settingsStore = await loadSettings();
  applyLanguageSetting(settingsStore.getState().language);
  settingsStore.subscribe((settings) => applyLanguageSetting(settings.language));

  const userDatabase = await prepareUserDatabase(await services.databases.openUserDatabase(), USER_MIGRATIONS);
  const packStore = createPackStore(await openInstalledPack(services));
  const queryClient = createQueryClient();
  packStore.subscribe(({ activePack }) => {
    if (activePack !== null) {
      void queryClient.invalidateQueries();
    }
  });
  return { services, userDatabase, settingsStore, packStore, queryClient };
}
