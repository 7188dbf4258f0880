import { existsSync, readFileSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { computeAudioId } from "@/server/audio/convert-audio";
import type { ClipReader } from "@/server/release/write-next-release";
import { writeFileAtomically } from "@/server/release/write-file-atomically";
import type { ClipCache } from "./clip-cache";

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
    async findAudioIds(sourceHashes) {
      const cachedHashes = sourceHashes.filter((sourceHash) => existsSync(getClipFile(sourceHash)));
      return new Map(
        cachedHashes.map((sourceHash) => [sourceHash, registerClip(sourceHash, readFileSync(getClipFile(sourceHash)))]),
      );
    },
    async saveClips(clips) {
      await mkdir(cacheDirectory, { recursive: true });
      for (const { sourceHash, bytes } of clips) {
        await writeFileAtomically(getClipFile(sourceHash), bytes);
        registerClip(sourceHash, bytes);
      }
    },
    async readClip(audioId) {
      const sourceHash = sourceHashesByAudioId.get(audioId);
      return sourceHash === undefined ? null : readFile(getClipFile(sourceHash));
    },
  };
}
