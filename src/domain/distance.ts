import type { Coordinates } from "./geohash";

export type DistanceUnit = "km" | "mi";

const EARTH_RADIUS_KM = 6371;
const KILOMETERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of one degree of latitude. */
export const KILOMETERS_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Clockwise from north, 45° apart. */
const COMPASS_DIRECTIONS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Returns the position of `target` on the unit sphere, along the local axes of `origin`. */
function getLocalVector(origin: Coordinates, target: Coordinates) {
  const { sin, cos } = Math;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const targetLat = target.lat * RADIANS_PER_DEGREE;
  const lonDelta = (target.lon - origin.lon) * RADIANS_PER_DEGREE;
  return {
    east: cos(targetLat) * sin(lonDelta),
    north: cos(originLat) * sin(targetLat) - sin(originLat) * cos(targetLat) * cos(lonDelta),
    up: sin(originLat) * sin(targetLat) + cos(originLat) * cos(targetLat) * cos(lonDelta),
  };
}

/** Returns the great-circle distance. */
export function calculateDistanceKm(origin: Coordinates, target: Coordinates): number {
  const { east, north, up } = getLocalVector(origin, target);
  return EARTH_RADIUS_KM * Math.atan2(Math.hypot(east, north), up);
}

export function calculateDirection(origin: Coordinates, target: Coordinates): CompassDirection {
  const { east, north } = getLocalVector(origin, target);
  const bearingDegrees = Math.atan2(east, north) / RADIANS_PER_DEGREE;
  return COMPASS_DIRECTIONS.at(Math.round(bearingDegrees / 45)) ?? "north";
}

export function convertToKilometers(distance: number, unit: DistanceUnit): number {
  return distance * KILOMETERS_PER_UNIT[unit];
}

/** Returns a whole number of `unit`, or one significant digit of a value under 1. */
export function formatDistanceValue(distanceKm: number, unit: DistanceUnit): string {
  const value = distanceKm / KILOMETERS_PER_UNIT[unit];
  return (value < 1 ? Number(value.toPrecision(1)) : Math.round(value)).toLocaleString();
}
