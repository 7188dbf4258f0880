import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { SearchDirection } from "@/core/search/search-types";
import { readPack } from "@/src/lib/data/pack-store";
import { useDebouncedQuery } from "@/src/lib/hooks/use-debounced-query";
import { useRuntime } from "@/src/lib/runtime";
import { runSearch, type SearchOutcome } from "./run-search";

/** Returns the outcome for the debounced `text`, the previous outcome until that is known, or null without a query. */
export function useSearch(text: string, direction: SearchDirection): SearchOutcome | null {
  const { packStore } = useRuntime();
  const query = useDebouncedQuery(text);
  const { data } = useQuery({
    queryKey: ["search", direction, query],
    queryFn: () => (query === "" ? null : readPack(packStore, (pack) => runSearch(pack, query, direction))),
    placeholderData: keepPreviousData,
  });
  return data ?? null;
}
