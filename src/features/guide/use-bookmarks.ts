import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "@/src/lib/runtime";
import { type Bookmark, listBookmarks } from "./bookmark-queries";

export const BOOKMARKS_QUERY_KEY = ["bookmarks"];

/** Returns undefined while the bookmarks load. */
export function useBookmarks(): Bookmark[] | undefined {
  const { userDatabase } = useRuntime();
  return useQuery({ queryKey: BOOKMARKS_QUERY_KEY, queryFn: () => listBookmarks(userDatabase) }).data;
}
