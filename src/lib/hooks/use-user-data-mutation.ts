import { type QueryKey, useMutation } from "@tanstack/react-query";
import type { UserDatabase } from "@/src/lib/data/user-database";
import { useRuntime } from "@/src/lib/runtime";

/** Returns a function that runs `write` and then reloads the queries whose key starts with `queryKey`. */
export function useUserDataMutation<Input = void>(
  queryKey: QueryKey,
  write: (database: UserDatabase, input: Input) => Promise<unknown>,
): (input: Input) => void {
  const { userDatabase, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => write(userDatabase, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
