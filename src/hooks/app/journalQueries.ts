import {
  QueryClient,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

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

export function invalidateJournal(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [JOURNAL_KEY] });
}

/**
 * Runs a write on SQLite, refreshes the journal queries and requests a sync.
 * A failed write shows `errorMessage` in a toast.
 */
export function useJournalMutation<Variables = void, Result = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  errorMessage: string,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { sync } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      await invalidateJournal(queryClient);
      sync.requestSync();
    },
    onError: () => showErrorToast(errorMessage),
  });
}
