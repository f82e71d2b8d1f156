import { millisecondsInDay } from "date-fns/constants";

import { getRegionGeohash } from "./geohash";
import type { Timestamp } from "./records";
import type { Severity } from "./severity";

/** Everything that sharing sends about one check. */
export interface Signal {
  id: string;
  geohash5: string;
  status: Severity;
  /** The UTC date of the check, as YYYY-MM-DD. */
  day: string;
}

const WINDOW_DAY_COUNT = 30;

export function formatUtcDay(time: Timestamp): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** Returns the oldest `day` that regional counts include at `time`. */
export function getWindowStartDay(time: Timestamp): string {
  return formatUtcDay(time - (WINDOW_DAY_COUNT - 1) * millisecondsInDay);
}

export function createSignal(
  id: string,
  geohash: string,
  status: Severity,
  checkedAt: Timestamp,
): Signal {
  return { id, geohash5: getRegionGeohash(geohash), status, day: formatUtcDay(checkedAt) };
}
