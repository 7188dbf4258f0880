import { router } from "expo-router";
import type { SearchDirection } from "@/core/search/search-types";
import { useSetting } from "@/src/lib/hooks/use-setting";

/** Returns a function that shows the results for `query` on the Search tab. Call it from a tab. */
export function useOpenSearch(): (query: string, direction: SearchDirection) => void {
  const [, setDirection] = useSetting("direction");
  return (query, direction) => {
    setDirection(direction);
    router.navigate({ pathname: "/", params: { query } });
  };
}
