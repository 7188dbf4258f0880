import type { Manifest } from "@/core/api/manifest";

export const PACK_DOWNLOAD_DIRECTORY = "pack-download";
export const AUDIO_DOWNLOAD_DIRECTORY = "audio-download";

export interface RemoteFile {
  url: string;
  sizeBytes: number;
  /** Holds this download only. */
  directory: string;
  /** The file in `directory`. Its name must identify the content, so that a resume never joins two different files. */
  path: string;
}

export function getRemotePack({ url, sizeBytes, sha256 }: Manifest): RemoteFile {
  return { url, sizeBytes, directory: PACK_DOWNLOAD_DIRECTORY, path: `${PACK_DOWNLOAD_DIRECTORY}/${sha256}.db` };
}

/** Returns null for a release without recordings. */
export function getRemoteAudioPack({ audioPack }: Manifest): RemoteFile | null {
  if (audioPack === null) {
    return null;
  }
  const path = `${AUDIO_DOWNLOAD_DIRECTORY}/${getFileName(audioPack.url)}`;
  return { ...audioPack, directory: AUDIO_DOWNLOAD_DIRECTORY, path };
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
