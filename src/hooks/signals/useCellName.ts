import { getCellCenter, getCenterCell, type Area } from "@/domain/cells";
import { formatCellName } from "@/domain/regionText";
import type { Town } from "@/domain/towns";

import { useNearestTown } from "../towns/townQueries";

/** Returns undefined during the lookup, and null without a town or after a failure. */
export function useCellTown(geohash: string, area: Area): Town | null | undefined {
  const chosenTown = geohash === getCenterCell(area.geohash) ? area.town : undefined;
  const { data = null, isPending } = useNearestTown(chosenTown ? null : getCellCenter(geohash));
  return chosenTown ?? (isPending ? undefined : data);
}

/** Returns undefined during the lookup, so that the geohash does not flash before the name. */
export function useCellName(geohash: string, area: Area): string | undefined {
  const town = useCellTown(geohash, area);
  return town === undefined ? undefined : formatCellName(geohash, town);
}
