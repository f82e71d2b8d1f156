import { millisecondsInMinute } from "date-fns/constants";

import type { Check, Timestamp } from "./records";

/** Two phones with correct dates can differ by this much. */
const MAX_CLOCK_SKEW_MS = 10 * millisecondsInMinute;

/** Returns the latest `checkedAt` that a correct clock can have produced by `time`. */
export function getMaxPlausibleTime(time: Timestamp): Timestamp {
  return time + MAX_CLOCK_SKEW_MS;
}

export function isDatedInFuture({ checkedAt }: Pick<Check, "checkedAt">, time: Timestamp): boolean {
  return checkedAt > getMaxPlausibleTime(time);
}
