import { getClipPath } from "@/core/api/manifest";
import { downloadServerFile } from "@/src/features/install/download/download-server-file";
import { logError } from "@/src/lib/log";
import type { FileService } from "@/src/lib/services/file-service";
import type { Services } from "@/src/lib/services/services";
import { getInstalledAudioPack } from "./audio-pack";
import { openAudioZip, readZipClip } from "./audio-zip";

const CACHE_DIRECTORY = "audio-cache";
const MAX_CLIP_COUNT = 200;

/** Returns the path of a verified copy of the clip, taken from the cache, the audio pack or the server. */
export async function cacheClip(services: Services, audioId: string, signal: AbortSignal): Promise<string> {
  const { files } = services;
  const path = `${CACHE_DIRECTORY}/${audioId}.mp3`;
  if (await containsClip(files, path, audioId)) {
    return path;
  }
  await copyFromAudioPack(files, audioId, path).catch(logError);
  if (await containsClip(files, path, audioId)) {
    return path;
  }
  await downloadServerFile(services, getClipPath(audioId), path, { signal });
  if (await containsClip(files, path, audioId)) {
    return path;
  }
  await files.deleteFile(path);
  throw new Error(`Clip checksum mismatch: audioId=${audioId}`);
}

/** Deletes the oldest clips above the limit. */
export async function trimClipCache(files: FileService): Promise<void> {
  for (const { path } of (await files.listFiles(CACHE_DIRECTORY)).slice(0, -MAX_CLIP_COUNT)) {
    await files.deleteFile(path);
  }
}

/** An `audioId` is a prefix of the SHA-256 of its clip. */
async function containsClip(files: FileService, path: string, audioId: string): Promise<boolean> {
  return (await files.getFileSize(path)) > 0 && (await files.computeSha256(path)).startsWith(audioId);
}

async function copyFromAudioPack(files: FileService, audioId: string, path: string): Promise<void> {
  const audioPack = await getInstalledAudioPack(files);
  const bytes = audioPack === null ? null : await readZipClip(await openAudioZip(files, audioPack), audioId);
  if (bytes !== null) {
    await files.writeBytes(path, bytes);
  }
}
