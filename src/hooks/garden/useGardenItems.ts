import { useMemo } from "react";

import { useToday } from "@/contexts/TodayContext";
import { filterPlants, type GardenFilter } from "@/domain/garden";
import {
  flattenSections,
  listCurrentSections,
  listMatchSections,
  listPastSections,
  type GardenItem,
} from "@/domain/gardenSections";
import { searchPlants, type NoteIndex } from "@/domain/plantSearch";
import type { GardenPlant } from "@/domain/records";

import { useSetting } from "../app/useSettings";

interface GardenSelection {
  filter: GardenFilter;
  /** Unless it is blank, it replaces `filter` and the sort order. */
  query: string;
  noteIndex: NoteIndex | undefined;
}

export function useGardenItems(
  plants: readonly GardenPlant[],
  { filter, query, noteIndex }: GardenSelection,
): GardenItem[] {
  const today = useToday();
  const sortOrder = useSetting("gardenSortOrder");
  return useMemo(() => {
    if (query.trim() !== "") {
      return flattenSections(
        listMatchSections(searchPlants(plants, noteIndex ?? new Map(), query)),
      );
    }
    const listSections = filter.type === "past" ? listPastSections : listCurrentSections;
    return flattenSections(listSections(filterPlants(plants, filter, today), sortOrder, today));
  }, [plants, filter, query, noteIndex, sortOrder, today]);
}
