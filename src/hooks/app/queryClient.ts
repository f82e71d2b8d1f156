import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import type { PlatformServices } from "@/services/platform/platformServices";

import { JOURNAL_KEY } from "./journalQueries";
import { showErrorToast } from "../ui/toast";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** What failed, as in "Couldn't save the note." It is shown in a toast, followed by advice. */
      failureMessage: string;
    };
  }
}

/**
 * Reports every failed query and mutation under the first element of its key, which must be a
 * constant. The other elements can hold a geohash or user text.
 */
export function createQueryClient({ reportError, photoFiles }: PlatformServices): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => reportError(`${String(queryKey[0])} query`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { options, meta }) => {
        const [operation = "mutation"] = options.mutationKey ?? [];
        reportError(String(operation), error);
        if (meta === undefined) return;
        const advice = photoFiles.isStorageFull()
          ? "Free up some storage and try again."
          : "Try again.";
        showErrorToast(`${meta.failureMessage} ${advice}`);
      },
    }),
    // With the default networkMode, reads and writes on SQLite would pause while offline.
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  // SQLite changes only through mutations and sync, and both invalidate these queries.
  queryClient.setQueryDefaults([JOURNAL_KEY], { staleTime: Infinity });
  return queryClient;
}
