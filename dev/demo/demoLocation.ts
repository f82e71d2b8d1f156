import type { Coordinates } from "@/domain/geohash";

/** Kidlington, near Oxford, in the region gcpnf. */
export const DEMO_COORDINATES: Coordinates = { lat: 51.8217, lon: -1.2886 };
