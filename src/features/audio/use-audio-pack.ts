import { useQuery } from "@tanstack/react-query";
import memoize from "lodash/memoize";
import { useStore } from "zustand";
import { createDownloadStore, type Download } from "@/src/features/install/download/download-store";
import { getFileName, getRemoteAudioPack, type RemoteFile } from "@/src/features/install/download/remote-files";
import { STORAGE_QUERY_KEY } from "@/src/features/install/get-storage-bytes";
import { readLastCheck } from "@/src/features/install/latest-manifest";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import type { FileService, StoredFile } from "@/src/lib/services/file-service";
import { getInstalledAudioPack, installAudioPack } from "./audio-pack";

type AudioPackStatus = { status: "unavailable" | "installed" } | { status: "available" | "outdated"; file: RemoteFile };

export type AudioPackState = AudioPackStatus & {
  /** The size of the installed zip and of a partial download. */
  storedBytes: number;
  /** The number of recordings in the latest release. */
  clipCount: number;
};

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
  return data ?? { status: "unavailable", storedBytes: 0, clipCount: 0 };
}

async function readAudioPackState(files: FileService): Promise<AudioPackState> {
  const lastCheck = await readLastCheck(files);
  const remoteFile = lastCheck === null ? null : getRemoteAudioPack(lastCheck.manifest);
  const installedFile = await getInstalledAudioPack(files);
  const partialBytes = remoteFile === null ? 0 : await files.getFileSize(remoteFile.path);
  return {
    ...getAudioPackStatus(installedFile, remoteFile),
    storedBytes: (installedFile?.sizeBytes ?? 0) + partialBytes,
    clipCount: lastCheck?.manifest.audioCount ?? 0,
  };
}

function getAudioPackStatus(installedFile: StoredFile | null, remoteFile: RemoteFile | null): AudioPackStatus {
  if (installedFile === null) {
    return remoteFile === null ? { status: "unavailable" } : { status: "available", file: remoteFile };
  }
  const isOutdated = remoteFile !== null && getFileName(remoteFile.path) !== getFileName(installedFile.path);
  return isOutdated ? { status: "outdated", file: remoteFile } : { status: "installed" };
}
