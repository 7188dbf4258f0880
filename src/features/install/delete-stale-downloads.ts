import { deleteFiles } from "@/src/lib/data/delete-files";
import type { FileService } from "@/src/lib/services/file-service";
import {
  AUDIO_DOWNLOAD_DIRECTORY,
  getRemoteAudioPack,
  getRemotePack,
  PACK_DOWNLOAD_DIRECTORY,
} from "./download/remote-files";
import { readLastCheck } from "./latest-manifest";

/** Deletes partial downloads that the stored manifest no longer lists. No download may be in progress. */
export async function deleteStaleDownloads(files: FileService): Promise<void> {
  const manifest = (await readLastCheck(files))?.manifest;
  if (manifest !== undefined) {
    await deleteFiles(files, PACK_DOWNLOAD_DIRECTORY, getRemotePack(manifest).path);
    await deleteFiles(files, AUDIO_DOWNLOAD_DIRECTORY, getRemoteAudioPack(manifest)?.path);
  }
}
