import { neighbor } from "ngeohash";

import type { WeeklyCounts } from "@/domain/regionWeeks";
import { sumCounts, type StatusCounts } from "@/domain/regions";

/** The cell of the fake platform's fix. It is 2.6 km wide and 4.9 km high. */
export const CENTER_CELL = "u4pru";

/** Returns the cell at an offset, in cells, from `CENTER_CELL`. */
export function getOffsetCell({ north = 0, east = 0 }): string {
  return neighbor(CENTER_CELL, [north, east]);
}

/** `weeks` is newest first. Omitted weeks and statuses are 0, and the totals are their sums. */
export function createGroup(
  geohash5: string,
  weeks: Partial<StatusCounts>[],
  affectedGardenCount = 0,
): WeeklyCounts {
  const allWeeks = [0, 1, 2, 3].map((index) => ({ ...sumCounts([]), ...weeks[index] }));
  return { geohash5, ...sumCounts(allWeeks), weeks: allWeeks, affectedGardenCount };
}
