import memoize from "lodash/memoize";
import { useStore } from "zustand";
import { i18n } from "@/src/lib/i18n/i18n";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { createDownloadStore, type Download } from "./download/download-store";
import { installPack } from "./install-pack";

const getPackDownloadStore = memoize((runtime: Runtime) =>
  createDownloadStore(runtime, async (options) => {
    const previousPack = runtime.packStore.getState().activePack;
    await installPack(runtime, options);
    if (previousPack !== null && previousPack !== runtime.packStore.getState().activePack) {
      showSnackbar({ message: i18n.t("update.installed") });
    }
  }),
);

/** Returns the one download that the first run, the update banner and Settings share. */
export function usePackDownload(): Download {
  return useStore(getPackDownloadStore(useRuntime()));
}
