import memoize from "lodash/memoize";
import { useStore } from "zustand";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { createDownloadStore, type Download } from "./download/download-store";
import { installPack } from "./install-pack";

const getPackDownloadStore = memoize((runtime: Runtime) => createDownloadStore(runtime, installPack));

export function usePackDownload(): Download {
  return useStore(getPackDownloadStore(useRuntime()));
}
