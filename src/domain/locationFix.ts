import type { DistanceUnit } from "./distance";
import { areValidCoordinates, type Coordinates } from "./geohash";
import type { Timestamp } from "./records";

export interface LocationFix {
  coordinates: Coordinates;
  /** The radius of uncertainty, or null if the phone reported none. */
  accuracyMeters: number | null;
}

/** A fix with a larger radius is approximate. */
export const PRECISE_ACCURACY_METERS = 500;
/** A position with a larger radius is no fix. */
export const MAX_ACCURACY_METERS = 10_000;

const MAX_PRECISE_AGE_MS = 60_000;
// With Precise Location off, iOS renews its position only a few times per hour.
const MAX_APPROXIMATE_AGE_MS = 30 * 60_000;

const METERS_PER_DEGREE = 111_320;
const MAX_DECIMAL_COUNT = 5;
const LENGTH_UNITS = {
  km: { large: { symbol: "km", meters: 1000 }, small: { symbol: "m", meters: 1 } },
  mi: { large: { symbol: "mi", meters: 1609.344 }, small: { symbol: "ft", meters: 0.3048 } },
} satisfies Record<DistanceUnit, unknown>;

export function isApproximateFix(accuracyMeters: number | null): boolean {
  return accuracyMeters !== null && accuracyMeters > PRECISE_ACCURACY_METERS;
}

/** Receivers without a position report (0, 0), and iOS gives an invalid one a negative accuracy. */
export function isValidFix({ coordinates, accuracyMeters }: LocationFix): boolean {
  const isOrigin = coordinates.lat === 0 && coordinates.lon === 0;
  const radius = accuracyMeters ?? 0;
  return (
    areValidCoordinates(coordinates) && !isOrigin && radius >= 0 && radius <= MAX_ACCURACY_METERS
  );
}

export function isRecentFix(fix: LocationFix, measuredAt: Timestamp, time: Timestamp): boolean {
  const isApproximate = isApproximateFix(fix.accuracyMeters);
  return time - measuredAt <= (isApproximate ? MAX_APPROXIMATE_AGE_MS : MAX_PRECISE_AGE_MS);
}

/** Returns "within 12 m" or "approximate, within 3 km", or null for an unknown accuracy. */
export function formatAccuracy(accuracyMeters: number | null, unit: DistanceUnit): string | null {
  if (accuracyMeters === null) return null;
  const isApproximate = isApproximateFix(accuracyMeters);
  const { symbol, meters } = LENGTH_UNITS[unit][isApproximate ? "large" : "small"];
  const length = accuracyMeters / meters;
  const roundedLength = isApproximate ? Number(length.toPrecision(2)) : Math.ceil(length);
  const text = `within ${roundedLength.toLocaleString()}\u00A0${symbol}`;
  return isApproximate ? `approximate, ${text}` : text;
}

/** Returns "40.71280, -74.00600", or "40.71, -74.01" if `accuracyMeters` supports no more digits. */
export function formatFixCoordinates({ coordinates, accuracyMeters }: LocationFix): string {
  const supportedCount = Math.ceil(Math.log10(METERS_PER_DEGREE / (accuracyMeters ?? 1)));
  const decimalCount = Math.min(supportedCount, MAX_DECIMAL_COUNT);
  return `${coordinates.lat.toFixed(decimalCount)}, ${coordinates.lon.toFixed(decimalCount)}`;
}
