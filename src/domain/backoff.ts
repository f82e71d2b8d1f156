import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

/** A record is marked failed at this many failed attempts. */
export const MAX_ATTEMPT_COUNT = 5;

const INITIAL_DELAYS_MS = [
  30 * millisecondsInSecond,
  2 * millisecondsInMinute,
  10 * millisecondsInMinute,
];
const MAX_DELAY_MS = 30 * millisecondsInMinute;

/** Returns the wait after failure number `failureCount`, counted from 1. */
export function getBackoffDelay(failureCount: number): number {
  return INITIAL_DELAYS_MS[failureCount - 1] ?? MAX_DELAY_MS;
}
