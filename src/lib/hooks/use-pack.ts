import { type QueryKey, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { PackInfo } from "@/core/pack/pack-info";
import type { SqlReader } from "@/core/sql-database";
import { readPack } from "@/src/lib/data/pack-store";
import { useRuntime } from "@/src/lib/runtime";

/** Returns the result of `read`, or undefined while it runs for the first time. A pack update runs it again. */
export function usePackQuery<Result>(
  queryKey: QueryKey,
  read: (pack: SqlReader) => Promise<Result>,
): Result | undefined {
  const { packStore } = useRuntime();
  return useQuery({ queryKey, queryFn: () => readPack(packStore, read) }).data;
}

/** Returns null while no pack is installed. */
export function usePackInfo(): PackInfo | null {
  return useStore(useRuntime().packStore, (state) => state.activePack?.info ?? null);
}
