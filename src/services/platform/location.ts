import * as Location from "expo-location";

import { areValidCoordinates, type Coordinates } from "@/domain/geohash";

export type LocationResult =
  | { type: "found"; coordinates: Coordinates; isApproximate: boolean }
  | { type: "servicesDisabled" }
  | { type: "noFix" };

/** Requires the location permission. Resolves within `FIX_TIMEOUT_MS` and never rejects. */
export type FindLocation = () => Promise<LocationResult>;

const FIX_TIMEOUT_MS = 10_000;
const APPROXIMATE_ACCURACY_METERS = 500;

async function requestFix(): Promise<LocationResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { type: "servicesDisabled" };

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  const coordinates = { lat: coords.latitude, lon: coords.longitude };
  if (!areValidCoordinates(coordinates)) return { type: "noFix" };
  const isApproximate = (coords.accuracy ?? 0) > APPROXIMATE_ACCURACY_METERS;
  return { type: "found", coordinates, isApproximate };
}

/** expo-location has no timeout option, so a fix that arrives late is ignored here. */
export const findExpoLocation: FindLocation = () =>
  new Promise((resolve) => {
    const resolveWithoutFix = (): void => resolve({ type: "noFix" });
    const timeoutId = setTimeout(resolveWithoutFix, FIX_TIMEOUT_MS);
    requestFix()
      .then(resolve, resolveWithoutFix)
      .finally(() => clearTimeout(timeoutId));
  });
