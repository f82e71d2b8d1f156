import type { Coordinates } from "./geohash";

export interface Town extends Coordinates {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** The state, province or region. */
  division: string | null;
  country: string;
  population: number;
}

/** In degrees. Across the date line, `west` exceeds `east`, or one of them lies beyond ±180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A position with no town within this distance has no name. */
export const MAX_TOWN_DISTANCE_KM = 25;

/** Returns "Texas, United States". Omits a division that has the name of its country. */
export function formatTownDivision({ division, country }: Town): string {
  return division === null || division === country ? country : `${division}, ${country}`;
}
