import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Coordinates } from "@/domain/geohash";
import type { Bounds, Town } from "@/domain/towns";

const TOWNS_KEY = "towns";

/**
 * `data` is null if `coordinates` is null or has no town nearby. It keeps the previous town during
 * a lookup, since a watched position changes every second.
 */
export function useNearestTown(coordinates: Coordinates | null): UseQueryResult<Town | null> {
  const { towns } = useServices();
  return useQuery({
    queryKey: [TOWNS_KEY, "nearest", coordinates?.lat, coordinates?.lon],
    queryFn: () => coordinates && towns.findNearest(coordinates),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useTownsInBounds(bounds: Bounds, limit: number): UseQueryResult<Town[]> {
  const { towns } = useServices();
  return useQuery({
    queryKey: [TOWNS_KEY, "bounds", bounds, limit],
    queryFn: () => towns.listInBounds(bounds, limit),
    staleTime: Infinity,
  });
}

/** Keeps the results of the previous `text` until the new ones arrive. */
export function useTownSearch(text: string): UseQueryResult<Town[]> {
  const { towns } = useServices();
  return useQuery({
    queryKey: [TOWNS_KEY, "search", text],
    queryFn: () => towns.search(text),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
