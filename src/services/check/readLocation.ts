import type { DraftLocation } from "@/domain/checkDraft";

import type { AppServices } from "../appServices";
import { FIX_TIMEOUT_MS } from "../platform/location";
import { raceWithTimeout } from "../timeout";

/** The best that a phone's receiver reports. A better fix cannot be expected. */
const SUFFICIENT_ACCURACY_METERS = 5;

/** Returns null if the app may read the position. */
async function getAccessFailure(services: AppServices): Promise<DraftLocation | null> {
  const status = await services.locationPermission.getStatus();
  if (status === "granted") return null;
  // iOS reports the permission as denied while location services are off.
  const areServicesOff = status === "blocked" && !(await services.areLocationServicesEnabled());
  return { type: areServicesOff ? "servicesDisabled" : "noPermission" };
}

/** Passes each better fix to `onLocation`, then the final result. Never prompts or rejects. */
export async function readLocation(
  services: AppServices,
  onLocation: (location: DraftLocation) => void,
): Promise<void> {
  try {
    const failure = await raceWithTimeout(
      getAccessFailure(services),
      FIX_TIMEOUT_MS,
      services.clock,
    );
    if (failure !== null) return onLocation(failure);
    const result = await services.findLocation({
      sufficientAccuracyMeters: SUFFICIENT_ACCURACY_METERS,
      onFix: (fix) => onLocation({ type: "found", ...fix }),
    });
    onLocation(result);
  } catch (error) {
    services.reportError("readLocation", error);
    onLocation({ type: "noFix" });
  }
}
