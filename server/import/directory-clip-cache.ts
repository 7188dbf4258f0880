import { existsSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { computeAudioId } from "@/server/audio/convert-audio";
import type { ClipReader } from "@/server/release/write-audio-files";
import { writeFileAtomically } from "@/server/release/write-file-atomically";
import type { ClipCache } from "./attach-clips";

interface DirectoryClipCache extends ClipCache {
  /** Reads a clip that this cache has found or saved. */
  readClip: ClipReader;
}

export function createDirectoryClipCache(cacheDirectory: string): DirectoryClipCache {
  const sourceHashesByAudioId = new Map<string, string>();
  const getClipFile = (sourceHash: string): string => path.join(cacheDirectory, `${sourceHash}.mp3`);

  function registerClip(sourceHash: string, mp3Bytes: Buffer): string {
    const audioId = computeAudioId(mp3Bytes);
    sourceHashesByAudioId.set(audioId, sourceHash);
    return audioId;
  }

  return {
    async findAudioId(sourceHash) {
      const clipFile = getClipFile(sourceHash);
      return existsSync(clipFile) ? registerClip(sourceHash, await readFile(clipFile)) : null;
    },
    async saveClip(sourceHash, mp3Bytes) {
      await mkdir(cacheDirectory, { recursive: true });
      await writeFileAtomically(getClipFile(sourceHash), mp3Bytes);
      return registerClip(sourceHash, mp3Bytes);
    },
    async readClip(audioId) {
      const sourceHash = sourceHashesByAudioId.get(audioId);
      return sourceHash === undefined ? null : readFile(getClipFile(sourceHash));
    },
  };
}
