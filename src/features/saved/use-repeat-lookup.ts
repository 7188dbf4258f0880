import { openEntry } from "@/src/features/entry/open-entry";
import { useOpenSearch } from "@/src/features/search/use-open-search";
import type { Lookup } from "./history-queries";

/** Returns a function that opens the entry of a lookup, or runs its query again. */
export function useRepeatLookup(): (lookup: Lookup) => void {
  const openSearch = useOpenSearch();
  return ({ query, direction, entryId }) => (entryId === null ? openSearch(query, direction) : openEntry(entryId));
}
