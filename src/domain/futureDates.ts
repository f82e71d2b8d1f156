import { millisecondsInMinute } from "date-fns/constants";

import type { Timestamp } from "./records";

export const FUTURE_DATE_LABEL = "Dated in the future";

/** Two phones with correct dates can differ by this much. */
const MAX_CLOCK_SKEW_MS = 10 * millisecondsInMinute;

/** Returns the latest time that a correct clock can have produced by `time`. */
export function getMaxPlausibleTime(time: Timestamp): Timestamp {
  return time + MAX_CLOCK_SKEW_MS;
}

export function isDatedInFuture(recordTime: Timestamp, time: Timestamp): boolean {
  return recordTime > getMaxPlausibleTime(time);
}
