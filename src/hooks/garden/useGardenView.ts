import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { shallow } from "zustand/shallow";

import { listFilters, type GardenFilter } from "@/domain/garden";
import type { GardenItem } from "@/domain/gardenSections";
import type { NoteIndex } from "@/domain/plantSearch";
import type { GardenPlant } from "@/domain/records";

import { useNoteIndex } from "./plantQueries";
import { useGardenItems } from "./useGardenItems";
import { useBackButton } from "../device/useBackButton";

const ALL_PLANTS: GardenFilter = { type: "all" };

/** What another screen asks the garden to show: a chip's list from its top, or one plant. */
export interface GardenRequest {
  filter?: GardenFilter;
  plantId?: string;
}

export interface GardenView {
  items: GardenItem[];
  /** One for each chip. */
  filters: GardenFilter[];
  filter: GardenFilter;
  setFilter: (filter: GardenFilter) => void;
  /** The location label that filters the list, if any. A search ignores it. */
  selectedLocationLabel: string | null;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  notesQuery: UseQueryResult<NoteIndex>;
  showAllPlants: () => void;
  /** The request that the list has yet to scroll to. */
  scrollTarget: GardenRequest | null;
  clearScrollTarget: () => void;
}

/** Applies the sort order, and the selected chip or the search query, to `plants`. */
export function useGardenView(
  plants: readonly GardenPlant[],
  request: GardenRequest | undefined,
): GardenView {
  const [filter, setFilter] = useState<GardenFilter>(ALL_PLANTS);
  const [query, setQuery] = useState<string | null>(null);
  const [adoptedRequest, setAdoptedRequest] = useState<GardenRequest>();
  const [scrollTarget, setScrollTarget] = useState<GardenRequest | null>(null);

  const filters = useMemo(() => listFilters(plants), [plants]);
  const activeFilter = query === null ? filter : ALL_PLANTS;
  const notesQuery = useNoteIndex(query !== null);
  const items = useGardenItems(plants, {
    filter: activeFilter,
    query: query ?? "",
    noteIndex: notesQuery.data,
  });
  useBackButton(query !== null, () => setQuery(null));

  if (request !== undefined && request !== adoptedRequest) {
    setAdoptedRequest(request);
    setScrollTarget(request);
    setFilter(request.filter ?? filter);
    setQuery(null);
  }

  // A chip disappears with its last plant.
  const hasChip = filters.some((candidate) => shallow(candidate, filter));
  const targetId = scrollTarget?.plantId;
  const hidesTarget =
    plants.some(({ id }) => id === targetId) && !items.some(({ key }) => key === targetId);
  if (filter !== ALL_PLANTS && (!hasChip || hidesTarget)) setFilter(ALL_PLANTS);

  return {
    items,
    filters,
    filter,
    setFilter,
    selectedLocationLabel: activeFilter.type === "location" ? activeFilter.label : null,
    query,
    setQuery,
    notesQuery,
    showAllPlants: () => {
      setFilter(ALL_PLANTS);
      setQuery(null);
    },
    scrollTarget,
    clearScrollTarget: () => setScrollTarget(null),
  };
}
