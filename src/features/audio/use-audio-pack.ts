import { useQuery } from "@tanstack/react-query";
import memoize from "lodash/memoize";
import { useStore } from "zustand";
import { createDownloadStore, type Download } from "@/src/features/install/download/download-store";
import { getFileName, getRemoteAudioPack, type RemoteFile } from "@/src/features/install/download/remote-files";
import { STORAGE_QUERY_KEY } from "@/src/features/install/get-storage-bytes";
import { readLastCheck } from "@/src/features/install/latest-manifest";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import type { FileService } from "@/src/lib/services/file-service";
import { getInstalledAudioPack, installAudioPack } from "./audio-pack";

/** `storedBytes` counts the installed zip and a partial download. */
export type AudioPackState = { storedBytes: number } & (
  { status: "unavailable" | "installed" } | { status: "available" | "outdated"; file: RemoteFile; clipCount: number }
);

const getAudioDownloadStore = memoize((runtime: Runtime) =>
  createDownloadStore(runtime, (options) => installAudioPack(runtime, options)),
);

export function useAudioPackDownload(): Download {
  return useStore(getAudioDownloadStore(useRuntime()));
}

/** Compares the installed audio pack with the stored manifest. */
export function useAudioPackState(): AudioPackState {
  const { files } = useRuntime().services;
  const { data } = useQuery({ queryKey: [STORAGE_QUERY_KEY, "audioPack"], queryFn: () => readAudioPackState(files) });
  return data ?? { status: "unavailable", storedBytes: 0 };
}

async function readAudioPackState(files: FileService): Promise<AudioPackState> {
  const manifest = (await readLastCheck(files))?.manifest;
  const file = manifest && getRemoteAudioPack(manifest);
  const installedFile = await getInstalledAudioPack(files);
  const storedBytes = (installedFile?.sizeBytes ?? 0) + (file ? await files.getFileSize(file.path) : 0);

  if (installedFile && (!file || getFileName(file.path) === getFileName(installedFile.path))) {
    return { status: "installed", storedBytes };
  }
  if (!file) {
    return { status: "unavailable", storedBytes };
  }
  return { status: installedFile ? "outdated" : "available", storedBytes, file, clipCount: manifest.audioCount };
}
