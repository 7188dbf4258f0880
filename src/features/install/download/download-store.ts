import { createStore, type StoreApi } from "zustand/vanilla";
import { logError } from "@/src/lib/log";
import type { Runtime } from "@/src/lib/runtime";
import { invalidateStorageQueries } from "@/src/features/install/get-storage-bytes";
import { type FailureCause, getFailureCause } from "./failure-cause";

export type DownloadProgress =
  | { status: "connecting" }
  | { status: "downloading"; receivedBytes: number; totalBytes: number }
  | { status: "installing" };

export type DownloadState = { status: "idle" } | DownloadProgress | { status: "failed"; cause: FailureCause };

export interface InstallOptions {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export interface Download {
  state: DownloadState;
  /** Starts, resumes or retries. It does nothing while the download is in progress. */
  start: () => void;
  /** Keeps the received bytes for the next start. */
  cancel: () => void;
}

export function isInProgress(state: DownloadState): state is DownloadProgress {
  return state.status !== "idle" && state.status !== "failed";
}

/** Returns the state machine of `install`, which keeps running when the user leaves the screen that started it. */
export function createDownloadStore(
  runtime: Runtime,
  install: (options: InstallOptions) => Promise<void>,
): StoreApi<Download> {
  let controller = new AbortController();
  const store = createStore<Download>((_set, get) => ({
    state: { status: "idle" },
    start() {
      if (!isInProgress(get().state)) {
        controller = new AbortController();
        runInstall(controller.signal).catch(logError);
      }
    },
    cancel: () => controller.abort(),
  }));

  async function runInstall(signal: AbortSignal): Promise<void> {
    let finalState: DownloadState = { status: "idle" };
    store.setState({ state: { status: "connecting" } });
    try {
      await install({ signal, onProgress: (state) => store.setState({ state }) });
    } catch (error) {
      if (!signal.aborted) {
        logError(error);
        finalState = { status: "failed", cause: await getFailureCause(runtime.services.files, error) };
      }
    } finally {
      await invalidateStorageQueries(runtime);
      store.setState({ state: finalState });
    }
  }

  return store;
}
