import type { Coordinates } from "@/domain/geohash";

/** In the region u4pru. */
export const DEMO_COORDINATES: Coordinates = { lat: 57.64911, lon: 10.40744 };
