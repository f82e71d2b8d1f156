import { encode } from "ngeohash";

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Precision of the geohash stored with a check: a cell of about 150 m. */
const CHECK_PRECISION = 7;

/** Precision of a region, the finest location in a signal or an export: a cell of about 5 km. */
export const REGION_PRECISION = 5;

export function areValidCoordinates({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns the precision-7 geohash. ngeohash would encode NaN and out-of-range values too. */
export function encodeGeohash(coordinates: Coordinates): string {
  if (!areValidCoordinates(coordinates)) {
    throw new RangeError("lat must be within [-90, 90] and lon within [-180, 180]");
  }
  return encode(coordinates.lat, coordinates.lon, CHECK_PRECISION);
}

export function getRegionGeohash(geohash: string): string {
  return geohash.slice(0, REGION_PRECISION);
}
