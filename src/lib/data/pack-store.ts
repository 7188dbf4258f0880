import { createStore, type StoreApi } from "zustand/vanilla";
import type { PackInfo } from "@/core/pack/pack-info";
import type { SqlDatabase, SqlReader } from "@/core/sql-database";

export interface OpenPack {
  path: string;
  info: PackInfo;
  database: SqlDatabase;
  pendingReads: Set<Promise<unknown>>;
}

/** Holds the pack that reads use; null until the first install. */
export type PackStore = StoreApi<{ activePack: OpenPack | null }>;

export function createPackStore(activePack: OpenPack | null): PackStore {
  return createStore(() => ({ activePack }));
}

/** Runs `read` on the active pack. That pack stays open until `read` settles, even if an update replaces it. */
export async function readPack<Result>(store: PackStore, read: (pack: SqlReader) => Promise<Result>): Promise<Result> {
  const { activePack } = store.getState();
  if (activePack === null) {
    throw new Error("readPack was called while no pack is installed");
  }
  const pendingRead = read(activePack.database);
  activePack.pendingReads.add(pendingRead);
  try {
    return await pendingRead;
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
