import type { ReportError } from "./errorLog";
import {
  createLocationFinder,
  type FindLocation,
  type Position,
  type PositionSource,
} from "./location";
import type { Clock } from "../clock";

export interface LocationServices {
  findLocation: FindLocation;
  /**
   * Keeps the receiver on until the returned function is called, so that `findLocation` has a fix
   * at once. Requires the location permission.
   */
  watchLocation: () => () => void;
}

export function createLocationServices(
  source: PositionSource,
  clock: Clock,
  reportError: ReportError,
): LocationServices {
  // `findLocation` checks its age, so a watch that has lost its signal yields no stale fix.
  let watchedPosition: Position | null = null;

  async function getLastKnownPosition(): Promise<Position | null> {
    return watchedPosition ?? source.getLastKnownPosition();
  }

  function watchLocation(): () => void {
    let isWatching = true;
    const subscription = source
      .watchPosition((position) => {
        if (isWatching) watchedPosition = position;
      })
      .catch((error: unknown) => reportError("watchLocation", error));
    return () => {
      isWatching = false;
      watchedPosition = null;
      void subscription.then((watch) => watch?.remove());
    };
  }

  return {
    findLocation: createLocationFinder({ ...source, getLastKnownPosition }, clock, reportError),
    watchLocation,
  };
}
