import {
  useQuery,
  type QueryClient,
  type QueryState,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { getNeighborPrefixes } from "@/domain/cells";
import { calculateDelayUntilUtcMidnight, type RegionSnapshot } from "@/domain/regionSnapshot";
import { ApiError } from "@/services/api/apiError";

interface FetchedSnapshot extends RegionSnapshot {
  /** False if the cache could not be written, as on a full disk. */
  isCached: boolean;
  /** The query's `errorUpdateCount` at this response. react-query never resets it. */
  earlierErrorCount: number;
}

type SnapshotState = Pick<QueryState<FetchedSnapshot>, "data" | "error" | "errorUpdateCount">;

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function getSnapshotKey(geohashPrefix: string): string[] {
  return ["signals", "regions", geohashPrefix];
}

/** Unlike the query's status, this stays set while the next attempt runs. */
export function countFailuresSinceSuccess({
  data,
  errorUpdateCount,
}: {
  data: FetchedSnapshot | undefined;
  errorUpdateCount: number;
}): number {
  return errorUpdateCount - (data?.earlierErrorCount ?? 0);
}

/** After a failure this backs off. After a response, it waits for the server's periods to move. */
export function calculateRefetchDelay(state: SnapshotState): number | false {
  const failureCount = countFailuresSinceSuccess(state);
  if (failureCount === 0) {
    return state.data ? calculateDelayUntilUtcMidnight(state.data.fetchedAt) : false;
  }
  const requestedDelayMs = state.error instanceof ApiError ? state.error.retryAfterMs : null;
  return (
    requestedDelayMs ??
    Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
  );
}

export function useCachedSnapshot(cell: string): UseQueryResult<RegionSnapshot | null> {
  const { regionCache } = useServices();
  return useQuery({
    queryKey: ["signals", "cache", cell],
    queryFn: () => regionCache.findSnapshot(cell),
    // Responses for other areas may cover `cell` by the next visit.
    gcTime: 0,
  });
}

export function useFetchedSnapshot(
  geohashPrefix: string,
  isEnabled: boolean,
): UseQueryResult<FetchedSnapshot> {
  const { api, clock, regionCache, reportError } = useServices();
  return useQuery({
    queryKey: getSnapshotKey(geohashPrefix),
    queryFn: async ({ client, queryKey, signal }) => {
      const generation = regionCache.getGeneration();
      // Read before the request, so that a response which crosses midnight is not taken as newer.
      const fetchedAt = clock.getTime();
      const groups = await api.getRegions(getNeighborPrefixes(geohashPrefix), signal);
      const snapshot = { geohashPrefix, fetchedAt, groups };
      const isCached = await regionCache.saveSnapshot(snapshot, generation).then(
        () => true,
        (error: unknown) => {
          reportError("saveSnapshot", error);
          return false;
        },
      );
      const earlierErrorCount = client.getQueryState(queryKey)?.errorUpdateCount ?? 0;
      return { ...snapshot, isCached, earlierErrorCount };
    },
    enabled: isEnabled,
    // With the `retry` option, a failure would stay hidden and Retry could not skip the wait.
    refetchInterval: ({ state }) => calculateRefetchDelay(state),
  });
}

/**
 * A request in flight may predate the change, so another one follows it. Cancelling it instead
 * would starve a slow connection while changes keep arriving.
 */
export async function refetchSnapshot(
  queryClient: QueryClient,
  geohashPrefix: string,
): Promise<void> {
  const filters = { queryKey: getSnapshotKey(geohashPrefix) };
  const options = { cancelRefetch: false };
  if (queryClient.isFetching(filters) > 0) await queryClient.refetchQueries(filters, options);
  await queryClient.refetchQueries(filters, options);
}
