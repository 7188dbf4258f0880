import { type InfiniteData, type QueryKey, useInfiniteQuery } from "@tanstack/react-query";
import type { Page } from "@/src/lib/data/page";

const PAGE_SIZE = 100;

interface PagedQuery<Item> {
  /** The items of the loaded pages, or undefined until the first page has loaded. */
  items: Item[] | undefined;
  /** Pass it to a list's `onEndReached`. */
  loadNextPage: () => void;
}

export function usePagedQuery<Item>(queryKey: QueryKey, readPage: (page: Page) => Promise<Item[]>): PagedQuery<Item> {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: flattenPages<Item>,
  });

  function loadNextPage(): void {
    if (hasNextPage) {
      // Cancelling the refetch that follows a write would leave the loaded pages stale.
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return { items: data, loadNextPage };
}

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}
