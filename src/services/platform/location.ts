import {
  isRecentFix,
  isValidFix,
  PRECISE_ACCURACY_METERS,
  type LocationFix,
} from "@/domain/locationFix";
import type { Timestamp } from "@/domain/records";

import type { ReportError } from "./errorLog";
import type { Clock } from "../clock";

export type LocationResult =
  ({ type: "found" } & LocationFix) | { type: "servicesDisabled" } | { type: "noFix" };

interface FindLocationOptions {
  /** The search ends at the first fix with this accuracy. By default, at the first precise one. */
  sufficientAccuracyMeters?: number;
  /** Receives each fix that is at least as accurate as those before it. */
  onFix?: (fix: LocationFix) => void;
}

/**
 * Watches the position for at most `FIX_TIMEOUT_MS`, and resolves to the most accurate fix.
 * Requires the location permission. Never rejects.
 */
export type FindLocation = (options?: FindLocationOptions) => Promise<LocationResult>;

export interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: Timestamp;
}

export interface PositionSource {
  areServicesEnabled: () => Promise<boolean>;
  getLastKnownPosition: () => Promise<Position | null>;
  watchPosition: (onPosition: (position: Position) => void) => Promise<{ remove: () => void }>;
}

export const FIX_TIMEOUT_MS = 10_000;

function toFix({ coords }: Position): LocationFix {
  // Android reports an unknown accuracy as 0.
  const accuracyMeters = coords.accuracy === 0 ? null : coords.accuracy;
  return { coordinates: { lat: coords.latitude, lon: coords.longitude }, accuracyMeters };
}

function getRadius(fix: LocationFix | null): number {
  return fix?.accuracyMeters ?? Infinity;
}

export function createLocationFinder(
  source: PositionSource,
  clock: Clock,
  reportError: ReportError,
): FindLocation {
  const reportFailure = (error: unknown): void => reportError("findLocation", error);

  return ({ sufficientAccuracyMeters = PRECISE_ACCURACY_METERS, onFix } = {}) =>
    new Promise((resolve) => {
      const requestedAt = clock.getTime();
      const cancelTimeout = clock.startTimer(() => endSearch(), FIX_TIMEOUT_MS);
      let bestFix: LocationFix | null = null;
      let hasEnded = false;
      let watch: ReturnType<PositionSource["watchPosition"]> | undefined;

      function endSearch(failure: "noFix" | "servicesDisabled" = "noFix"): void {
        if (hasEnded) return;
        hasEnded = true;
        cancelTimeout();
        // `startSearch` reports a rejected `watch`.
        void Promise.allSettled([watch?.then((subscription) => subscription.remove())]);
        resolve(bestFix === null ? { type: failure } : { type: "found", ...bestFix });
      }

      function handlePosition(position: Position | null): void {
        // Timers stop in the background, so a late position can arrive before the timeout fires.
        if (clock.getTime() - requestedAt > FIX_TIMEOUT_MS) endSearch();
        if (hasEnded || position === null) return;
        const fix = toFix(position);
        if (!isValidFix(fix) || !isRecentFix(fix, position.timestamp, requestedAt)) return;
        if (getRadius(fix) > getRadius(bestFix)) return;
        bestFix = fix;
        onFix?.(fix);
        if (getRadius(fix) <= sufficientAccuracyMeters) endSearch();
      }

      async function startSearch(): Promise<void> {
        if (!(await source.areServicesEnabled())) return endSearch("servicesDisabled");
        if (hasEnded) return;
        watch = source.watchPosition(handlePosition);
        // A phone that may give only its approximate position can stay silent for the whole watch.
        await Promise.all([
          source.getLastKnownPosition().then(handlePosition, reportFailure),
          watch,
        ]);
      }

      startSearch().catch((error: unknown) => {
        reportFailure(error);
        endSearch();
      });
    });
}
