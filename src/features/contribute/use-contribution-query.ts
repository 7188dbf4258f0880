import { keepPreviousData, type QueryClient, useQuery } from "@tanstack/react-query";
import type { UserDatabase } from "@/src/lib/data/user-database";
import { useRuntime } from "@/src/lib/runtime";

const ROOT_KEY = "contributions";

type QueryName = "submissions" | "drafts" | "limitExpiry" | "hasPendingRequests" | "hasPendingDeletion";

/** Returns the result of `read`, or undefined while it runs for the first time. A change to the queue runs it again. */
export function useContributionQuery<Result>(
  name: QueryName,
  read: (database: UserDatabase) => Promise<Result>,
  pageCount?: number,
): Result | undefined {
  const { userDatabase } = useRuntime();
  return useQuery({
    queryKey: [ROOT_KEY, name, pageCount],
    queryFn: () => read(userDatabase),
    placeholderData: keepPreviousData,
  }).data;
}

/** Runs the query with `name` again, or all of them. */
export function invalidateContributionQueries(queryClient: QueryClient, name?: QueryName): void {
  const filters = { queryKey: name === undefined ? [ROOT_KEY] : [ROOT_KEY, name] };
  // Invalidation alone does not restart a query's first read, which may have run before the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}
