import { useMemo, useState } from "react";

import { useToday } from "@/contexts/TodayContext";
import {
  filterPlants,
  listLocationLabels,
  searchPlants,
  sortPlants,
  summarizeGarden,
  type GardenFilter,
  type GardenSummary,
} from "@/domain/garden";
import type { GardenPlant } from "@/domain/records";

import { useSetting } from "../app/useSettings";

const ALL_PLANTS: GardenFilter = { type: "all" };

export interface GardenView {
  summary: GardenSummary | null;
  locationLabels: string[];
  visiblePlants: readonly GardenPlant[];
  filter: GardenFilter;
  setFilter: (filter: GardenFilter) => void;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  showAllPlants: () => void;
}

/** Applies the sort order, the selected chip and the search query to `plants`. */
export function useGardenView(plants: readonly GardenPlant[]): GardenView {
  const today = useToday();
  const sortOrder = useSetting("gardenSortOrder");
  const [selectedFilter, setFilter] = useState<GardenFilter>(ALL_PLANTS);
  const [query, setQuery] = useState<string | null>(null);

  const summary = useMemo(() => summarizeGarden(plants, today), [plants, today]);
  const locationLabels = useMemo(() => listLocationLabels(plants), [plants]);
  const sortedPlants = useMemo(
    () => sortPlants(plants, sortOrder, today),
    [plants, sortOrder, today],
  );

  // A chip disappears with the last plant that has its label.
  const isFilterStale =
    selectedFilter.type === "location" && !locationLabels.includes(selectedFilter.label);
  const filter = isFilterStale ? ALL_PLANTS : selectedFilter;
  const visiblePlants = useMemo(
    () => searchPlants(filterPlants(sortedPlants, filter, today), query ?? ""),
    [sortedPlants, filter, today, query],
  );

  function showAllPlants(): void {
    setFilter(ALL_PLANTS);
    setQuery(null);
  }

  return {
    summary,
    locationLabels,
    visiblePlants,
    filter,
    setFilter,
    query,
    setQuery,
    showAllPlants,
  };
}
