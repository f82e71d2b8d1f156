import { useMemo, useState } from "react";

import { useToday } from "@/contexts/TodayContext";
import {
  createPlantSearch,
  filterPlants,
  listLocationLabels,
  sortPlants,
  summarizeGarden,
  type GardenFilter,
  type GardenSummary,
} from "@/domain/garden";
import type { GardenPlant } from "@/domain/records";

import { useSetting } from "../app/useSettings";
import { useBackButton } from "../device/useBackButton";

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
  const [filter, setFilter] = useState<GardenFilter>(ALL_PLANTS);
  const [query, setQuery] = useState<string | null>(null);

  const summary = useMemo(() => summarizeGarden(plants, today), [plants, today]);
  const locationLabels = useMemo(() => listLocationLabels(plants), [plants]);
  const sortedPlants = useMemo(
    () => sortPlants(plants, sortOrder, today),
    [plants, sortOrder, today],
  );

  // A chip disappears with the last plant that has its label.
  if (filter.type === "location" && !locationLabels.includes(filter.label)) setFilter(ALL_PLANTS);

  const searchPlants = useMemo(
    () => createPlantSearch(filterPlants(sortedPlants, filter, today)),
    [sortedPlants, filter, today],
  );
  const visiblePlants = useMemo(() => searchPlants(query ?? ""), [searchPlants, query]);
  useBackButton(query !== null, () => setQuery(null));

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
