import { downloadAndVerify } from "@/src/features/install/download/download-and-verify";
import { DownloadError } from "@/src/features/install/download/download-error";
import type { InstallOptions } from "@/src/features/install/download/download-store";
import {
  AUDIO_DOWNLOAD_DIRECTORY,
  getFileName,
  getRemoteAudioPack,
} from "@/src/features/install/download/remote-files";
import { invalidateStorageQueries } from "@/src/features/install/get-storage-bytes";
import { refreshManifest } from "@/src/features/install/latest-manifest";
import { deleteFiles } from "@/src/lib/data/delete-files";
import { logEvent } from "@/src/lib/log";
import type { Runtime } from "@/src/lib/runtime";
import type { FileService, StoredFile } from "@/src/lib/services/file-service";
import { openAudioZip } from "./audio-zip";

/** Holds at most one verified zip, under its name on the server. The zip is never extracted. */
const AUDIO_PACK_DIRECTORY = "audio-pack";

export async function getInstalledAudioPack(files: FileService): Promise<StoredFile | null> {
  return (await files.listFiles(AUDIO_PACK_DIRECTORY))[0] ?? null;
}

/** Installs the server's audio pack. An earlier one keeps working during the download. */
export async function installAudioPack(runtime: Runtime, options: InstallOptions): Promise<void> {
  const { files } = runtime.services;
  // The server deletes superseded zips, so the address in the stored manifest may be gone.
  const manifest = await refreshManifest(runtime, options.signal);
  const file = getRemoteAudioPack(manifest);
  if (file === null) {
    throw new DownloadError("server_error", `The release has no audio pack: version=${manifest.version}`);
  }
  await downloadAndVerify(runtime.services, file, options, () => openAudioZip(files, file));
  await deleteFiles(files, AUDIO_PACK_DIRECTORY);
  await files.moveFile(file.path, `${AUDIO_PACK_DIRECTORY}/${getFileName(file.path)}`);
  logEvent(`Audio pack installed: url=${file.url}`);
}

/** Also deletes a partial download. */
export async function removeAudioPack(runtime: Runtime): Promise<void> {
  await deleteFiles(runtime.services.files, AUDIO_PACK_DIRECTORY);
  await deleteFiles(runtime.services.files, AUDIO_DOWNLOAD_DIRECTORY);
  await invalidateStorageQueries(runtime);
}
