import * as Location from "expo-location";

import { areValidCoordinates, type Coordinates } from "@/domain/geohash";

import { raceWithTimeout } from "../timeout";

export type LocationResult =
  | { type: "found"; coordinates: Coordinates; isApproximate: boolean }
  | { type: "servicesDisabled" }
  | { type: "noFix" };

/** Requires the location permission. Resolves within `FIX_TIMEOUT_MS` and never rejects. */
export type FindLocation = () => Promise<LocationResult>;

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 60_000;
const APPROXIMATE_ACCURACY_METERS = 500;
const NO_FIX = { type: "noFix" } as const;

export function areExpoLocationServicesEnabled(): Promise<boolean> {
  return Location.hasServicesEnabledAsync();
}

async function requestFix(): Promise<LocationResult> {
  const requestedAt = Date.now();
  if (!(await areExpoLocationServicesEnabled())) return { type: "servicesDisabled" };

  const { coords, timestamp } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  // Timers stop in the background, so a late fix can arrive before the timeout fires.
  const isLate = Date.now() - requestedAt > FIX_TIMEOUT_MS;
  // iOS may answer from its cache, and marks an invalid fix with a negative accuracy.
  const isStale = requestedAt - timestamp > MAX_FIX_AGE_MS;
  const accuracy = coords.accuracy ?? 0;
  const coordinates = { lat: coords.latitude, lon: coords.longitude };
  if (isLate || isStale || accuracy < 0 || !areValidCoordinates(coordinates)) return NO_FIX;
  return { type: "found", coordinates, isApproximate: accuracy > APPROXIMATE_ACCURACY_METERS };
}

/** expo-location has no timeout option, and rejects when it finds no position. */
export const findExpoLocation: FindLocation = () =>
  raceWithTimeout(requestFix(), FIX_TIMEOUT_MS).catch(() => NO_FIX);
