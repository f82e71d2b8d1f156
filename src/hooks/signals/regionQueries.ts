import { useQuery, type QueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { getCenterCell, getNeighborPrefixes } from "@/domain/cells";
import type { RegionSnapshot } from "@/domain/regionSnapshot";

interface FetchedSnapshot extends RegionSnapshot {
  /** False if the cache could not be written, as on a full disk. */
  isCached: boolean;
}

function getSnapshotKey(geohashPrefix: string): string[] {
  return ["signals", "regions", geohashPrefix];
}

export function useCachedSnapshot(geohashPrefix: string): UseQueryResult<RegionSnapshot | null> {
  const { regionCache } = useServices();
  return useQuery({
    queryKey: ["signals", "cache", geohashPrefix],
    queryFn: () => regionCache.findSnapshot(getCenterCell(geohashPrefix)),
  });
}

export function useFetchedSnapshot(
  geohashPrefix: string,
  isEnabled: boolean,
): UseQueryResult<FetchedSnapshot> {
  const { api, clock, regionCache, reportError } = useServices();
  return useQuery({
    queryKey: getSnapshotKey(geohashPrefix),
    queryFn: async ({ signal }) => {
      const generation = regionCache.getGeneration();
      const groups = await api.getRegions(getNeighborPrefixes(geohashPrefix), signal);
      const snapshot = { geohashPrefix, fetchedAt: clock.getTime(), groups };
      const isCached = await regionCache.saveSnapshot(snapshot, generation).then(
        () => true,
        (error: unknown) => {
          reportError("saveSnapshot", error);
          return false;
        },
      );
      return { ...snapshot, isCached };
    },
    enabled: isEnabled,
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
