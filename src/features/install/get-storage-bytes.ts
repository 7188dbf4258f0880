import type { Runtime } from "@/src/lib/runtime";

/** The first element of the key of every query whose result depends on the stored files. */
export const STORAGE_QUERY_KEY = "storageBytes";

/** Returns the size of the packs, partial downloads, cached clips, recordings and the user database. */
export function getStorageBytes({ services }: Runtime): Promise<number> {
  return services.files.getUsedBytes();
}

export function invalidateStorageQueries({ queryClient }: Runtime): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_KEY] });
}
