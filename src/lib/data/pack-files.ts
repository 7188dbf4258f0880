import { getPackInfo, PACK_SCHEMA_VERSION } from "@/core/pack/pack-info";
import { logError } from "@/src/lib/log";
import type { Services } from "@/src/lib/services/services";
import { deleteFiles } from "./delete-files";
import { isCorruptionError, type OpenPack } from "./pack-store";

/** Holds verified packs only. The highest version is the active one, so moving a file here installs it in one write. */
export const PACK_DIRECTORY = "packs";

export function getPackPath(version: number): string {
  return `${PACK_DIRECTORY}/${version}.db`;
}

/** Rejects when the file at `path` is not a pack that this app can read. */
export async function openPackFile(services: Services, path: string): Promise<OpenPack> {
  const database = await services.databases.openPack(path);
  try {
    const info = await getPackInfo(database);
    if (info.schemaVersion !== PACK_SCHEMA_VERSION) {
      throw new Error(`Unsupported pack schema: expected=${PACK_SCHEMA_VERSION}, actual=${info.schemaVersion}`);
    }
    return { info, database, pendingReads: new Set(), discard: (error) => handlePackError(services, path, error) };
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** Opens the newest readable pack and deletes the others. Returns null when there is none. */
export async function openInstalledPack(services: Services): Promise<OpenPack | null> {
  const paths = (await services.files.listFiles(PACK_DIRECTORY)).map((file) => file.path);
  for (const path of paths.sort((left, right) => parsePackVersion(right) - parsePackVersion(left))) {
    try {
      const pack = await openPackFile(services, path);
      await deleteFiles(services.files, PACK_DIRECTORY, path).catch(logError);
      return pack;
    } catch (error) {
      await handlePackError(services, path, error);
    }
  }
  return null;
}

/** Deletes only a corrupt file: after a temporary error, such as one of I/O, the next launch can open the pack. */
async function handlePackError({ files }: Services, path: string, error: unknown): Promise<void> {
  logError(error);
  if (isCorruptionError(error)) {
    await files.deleteFile(path).catch(logError);
  }
}

function parsePackVersion(path: string): number {
  return Number.parseInt(path.slice(PACK_DIRECTORY.length + 1), 10);
}
