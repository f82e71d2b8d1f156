import type { DistanceUnit } from "./distance";
import { getRegionGeohash } from "./geohash";
import {
  formatAccuracy,
  formatFixCoordinates,
  isApproximateFix,
  type LocationFix,
} from "./locationFix";
import type { Check } from "./records";

export interface CheckLocation extends LocationFix {
  geohash: string;
}

export function getCheckLocation(check: Check): CheckLocation | null {
  const { lat, lon, geohash, accuracyMeters } = check;
  if (lat === null || lon === null || geohash === null) return null;
  return { coordinates: { lat, lon }, geohash, accuracyMeters };
}

/** Returns "gcpnf" or "gcpnf (approximate)", or null if `check` has no location. */
export function formatCheckArea({ geohash, accuracyMeters }: Check): string | null {
  if (geohash === null) return null;
  const area = getRegionGeohash(geohash);
  return isApproximateFix(accuracyMeters) ? `${area} (approximate)` : area;
}

/** Without `townName`, the geohash is the title. */
export function describeCheckLocation(
  location: CheckLocation,
  townName: string | undefined,
  unit: DistanceUnit,
): { title: string; subtitle: string } {
  const { geohash, accuracyMeters } = location;
  // A precision-7 cell is 150 m wide, which an approximate fix does not resolve.
  const geohashText = `Geohash ${isApproximateFix(accuracyMeters) ? getRegionGeohash(geohash) : geohash}`;
  const accuracyText = formatAccuracy(accuracyMeters, unit) ?? "accuracy unknown";
  const positionText = `${formatFixCoordinates(location)} · ${accuracyText}`;
  return townName === undefined
    ? { title: geohashText, subtitle: positionText }
    : { title: `Near ${townName}`, subtitle: `${geohashText}\n${positionText}` };
}
