import { keepPreviousData, useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";
import type { LocalDate } from "@/core/dates/local-date";
import type { SqlExecutor } from "@/src/lib/data/user-database";
import { useToday } from "@/src/lib/hooks/use-today";
import { useRuntime } from "@/src/lib/runtime";

const QUERY_KEY_PREFIX = "games";

/** Returns the result of `read`, which runs again after each `useGameMutation` and when the date changes. */
export function useGameQuery<Result>(
  name: string,
  read: (database: SqlExecutor, today: LocalDate) => Promise<Result>,
): Result | undefined {
  const { userDatabase } = useRuntime();
  const today = useToday();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, name, today],
    queryFn: () => read(userDatabase, today),
    placeholderData: keepPreviousData,
  }).data;
}

export function useGameMutation<Value>(
  write: (database: SqlExecutor, value: Value) => Promise<unknown>,
): UseMutationResult<unknown, Error, Value> {
  const { userDatabase, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (value: Value) => write(userDatabase, value),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] }),
  });
}
