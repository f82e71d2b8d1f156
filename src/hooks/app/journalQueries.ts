import { useQueryClient, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

/** The first element of the key of every query on SQLite. */
export const JOURNAL_KEY = "journal";

export const GARDEN_KEY = [JOURNAL_KEY, "garden"];
export const CHECKS_KEY = [JOURNAL_KEY, "checks"];
export const CARE_NOTES_KEY = [JOURNAL_KEY, "careNotes"];
export const JOURNAL_PAGES_KEY = [JOURNAL_KEY, "pages"];
export const DRAFTS_KEY = [JOURNAL_KEY, "drafts"];
export const ROUND_KEY = [JOURNAL_KEY, "round"];
export const SYNC_SUMMARY_KEY = [JOURNAL_KEY, "syncSummary"];

/** The key prefixes of the queries that read each resource. */
const QUERY_KEYS_BY_RESOURCE = {
  plants: [GARDEN_KEY, SYNC_SUMMARY_KEY],
  checks: [JOURNAL_PAGES_KEY, CHECKS_KEY, GARDEN_KEY, ROUND_KEY, SYNC_SUMMARY_KEY],
  careNotes: [JOURNAL_PAGES_KEY, CARE_NOTES_KEY, GARDEN_KEY, SYNC_SUMMARY_KEY],
  drafts: [DRAFTS_KEY],
  round: [ROUND_KEY],
  privacy: [SYNC_SUMMARY_KEY],
};

type Resource = keyof typeof QUERY_KEYS_BY_RESOURCE;

async function invalidateQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation does not restart a query's first read, which may predate the change. Wait for it.
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: "fetching", predicate: ({ state }) => state.data === undefined },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ queryKey });
}

/** For a change of unknown extent, such as one by sync. */
export function invalidateJournal(queryClient: QueryClient): Promise<void> {
  return invalidateQueries(queryClient, [JOURNAL_KEY]);
}

function hasEmptyList({ state }: Query): boolean {
  return Array.isArray(state.data) && state.data.length === 0;
}

/**
 * Refetches the mounted queries under `queryKey`. The others lose their data, so that a screen which
 * opens next does not show the state from before the write. So does an empty list, whose screen
 * would say that the record which was just saved does not exist.
 */
function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({ queryKey, predicate: hasEmptyList });
  return invalidateQueries(queryClient, queryKey);
}

function listQueryKeys(resources: Resource[]): QueryKey[] {
  return [...new Set(resources.flatMap((resource) => QUERY_KEYS_BY_RESOURCE[resource]))];
}

/** Refreshes the queries on `resources` in the background. */
export function invalidateResources(queryClient: QueryClient, ...resources: Resource[]): void {
  for (const queryKey of listQueryKeys(resources)) void refreshQueries(queryClient, queryKey);
}

/** Returns the function to call after a write to synced `resources` has committed. */
export function usePublishChange(): (...resources: Resource[]) => void {
  const queryClient = useQueryClient();
  const { sync } = useServices();
  return (...resources) => {
    invalidateResources(queryClient, ...resources);
    sync.requestSync();
  };
}

/**
 * Like `usePublishChange`, for a write whose screen closes onto the queries of `revealedKeys`. They
 * are read first, in order, and the function resolves once they hold the change.
 */
export function usePublishBeforeClosing(
  ...revealedKeys: QueryKey[]
): (...resources: Resource[]) => Promise<void> {
  const queryClient = useQueryClient();
  const { sync } = useServices();
  return async (...resources) => {
    for (const queryKey of revealedKeys) await refreshQueries(queryClient, queryKey);
    const otherKeys = listQueryKeys(resources).filter((key) => !revealedKeys.includes(key));
    for (const queryKey of otherKeys) void refreshQueries(queryClient, queryKey);
    sync.requestSync();
  };
}
