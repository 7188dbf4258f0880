import { createStore, type StoreApi } from "zustand/vanilla";
import type { PackInfo } from "@/core/pack/pack-info";
import type { SqlDatabase, SqlReader } from "@/core/sql-database";

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite has no property for the result code.
const CORRUPTION_PATTERN = /database disk image is malformed|malformed database schema|file is not a database/;

export interface OpenPack {
  info: PackInfo;
  database: SqlDatabase;
  pendingReads: Set<Promise<unknown>>;
  /** Logs `error` and deletes the closed file. */
  discard: (error: unknown) => Promise<void>;
}

/** Holds the pack that reads use; null until the first install. */
export type PackStore = StoreApi<{ activePack: OpenPack | null }>;

export function createPackStore(activePack: OpenPack | null): PackStore {
  return createStore(() => ({ activePack }));
}

/**
 * Runs `read` on the active pack. That pack stays open until `read` settles, even if an update replaces it.
 * A pack that proves corrupt is uninstalled, which returns the app to the download.
 */
export async function readPack<Result>(store: PackStore, read: (pack: SqlReader) => Promise<Result>): Promise<Result> {
  const { activePack } = store.getState();
  if (activePack === null) {
    throw new Error("readPack was called while no pack is installed");
  }
  const pendingRead = read(activePack.database);
  activePack.pendingReads.add(pendingRead);
  try {
    return await pendingRead;
  } catch (error) {
    if (isCorruptionError(error) && store.getState().activePack === activePack) {
      await replaceActivePack(store, null);
      await activePack.discard(error);
    }
    throw error;
  } finally {
    activePack.pendingReads.delete(pendingRead);
  }
}

/** Directs new reads to `nextPack`, then closes the previous pack after its pending reads. */
export async function replaceActivePack(store: PackStore, nextPack: OpenPack | null): Promise<void> {
  const previousPack = store.getState().activePack;
  store.setState({ activePack: nextPack });
  if (previousPack !== null) {
    await Promise.allSettled([...previousPack.pendingReads]);
    await previousPack.database.closeAsync();
  }
}

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}
