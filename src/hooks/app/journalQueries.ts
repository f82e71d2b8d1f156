import { QueryClient, useMutation, useQueryClient } from "@tanstack/react-query";
import { useId } from "react";

import { useServices } from "@/contexts/ServicesContext";

import { showErrorToast } from "../ui/toast";

/** The first element of the key of every query on SQLite. */
export const JOURNAL_KEY = "journal";

export function createQueryClient(): QueryClient {
  // With the default networkMode, reads and writes on SQLite would pause while offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  // SQLite changes only through mutations and sync, and both invalidate these queries.
  queryClient.setQueryDefaults([JOURNAL_KEY], { staleTime: Infinity });
  return queryClient;
}

export async function invalidateJournal(queryClient: QueryClient): Promise<void> {
  // Invalidation does not restart a query's first read, which may predate the change. Wait for it.
  await queryClient.refetchQueries(
    {
      queryKey: [JOURNAL_KEY],
      fetchStatus: "fetching",
      predicate: ({ state }) => state.data === undefined,
    },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ queryKey: [JOURNAL_KEY] });
}

export interface JournalMutation<Variables, Result = void> {
  /** Ignores a call while the previous one is in flight, so a double tap writes once. */
  mutate: (variables: Variables, onSuccess?: (result: Result) => void) => void;
  isPending: boolean;
}

/**
 * Runs a write on SQLite, refreshes the journal queries and requests a sync.
 * A failed write shows `errorMessage` in a toast.
 */
export function useJournalMutation<Variables = void, Result = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  errorMessage: string,
): JournalMutation<Variables, Result> {
  const queryClient = useQueryClient();
  const { sync } = useServices();
  const mutationKey = [useId()];
  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn,
    onSuccess: async () => {
      await invalidateJournal(queryClient);
      sync.requestSync();
    },
    onError: () => showErrorToast(errorMessage),
  });
  return {
    isPending,
    mutate: (variables, onSuccess) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(variables, { onSuccess });
    },
  };
}
