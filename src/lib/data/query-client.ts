import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showFailure } from "@/src/lib/snackbar-store";

/** Queries read local storage: they run offline, stay fresh until invalidated, and fail into the error boundary. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({ onError: (error) => showFailure(error) }),
  });
}
