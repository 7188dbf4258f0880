import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type GuideSearchResult, searchGuide } from "@/core/guide/search-guide";
import { readPack } from "@/src/lib/data/pack-store";
import { useDebouncedQuery } from "@/src/lib/hooks/use-debounced-query";
import { useRuntime } from "@/src/lib/runtime";

export interface GuideSearchOutcome {
  query: string;
  results: GuideSearchResult[];
}

/** Returns null for a blank `text`. The previous outcome stays until the next search finishes. */
export function useGuideSearch(text: string): GuideSearchOutcome | null {
  const { packStore } = useRuntime();
  const query = useDebouncedQuery(text);
  const { data } = useQuery({
    queryKey: ["guideSearch", query],
    queryFn: async () =>
      query === "" ? null : { query, results: await readPack(packStore, (pack) => searchGuide(pack, query)) },
    placeholderData: keepPreviousData,
  });
  return data ?? null;
}
