import { millisecondsInDay } from "date-fns/constants";

import { getNeighborPrefixes } from "./cells";
import type { Timestamp } from "./records";
import { WEEK_DAY_COUNT, type WeeklyCounts } from "./regionWeeks";
import type { RegionCounts } from "./regions";

/** The response for `geohashPrefix` and its neighbours, as the cache stores it. */
export interface RegionSnapshot {
  geohashPrefix: string;
  fetchedAt: Timestamp;
  /** A response that release 1.0.0 cached has no weeks. */
  groups: WeeklyCounts[] | RegionCounts[];
}

/**
 * How a response's newest week relates to this week: "current" if they are the same days,
 * "overlapping" if they share some, and "outdated" if they share none.
 */
export type SnapshotAge = "current" | "overlapping" | "outdated";

export function hasWeeks(groups: RegionCounts[]): groups is WeeklyCounts[] {
  return groups.every((group) => "weeks" in group);
}

export function isCellCovered(geohashPrefix: string, cell: string): boolean {
  return getNeighborPrefixes(geohashPrefix).some((prefix) => cell.startsWith(prefix));
}

/** The server counts in UTC days, so its periods move at each UTC midnight. */
export function getUtcDayIndex(time: Timestamp): number {
  return Math.floor(time / millisecondsInDay);
}

export function calculateDelayUntilUtcMidnight(time: Timestamp): number {
  return millisecondsInDay - (time % millisecondsInDay);
}

/** A `fetchedAt` after today was set by a wrong clock, so the age of its response is unknown. */
export function getSnapshotAge(fetchedAt: Timestamp, todayIndex: number): SnapshotAge {
  const ageInDays = todayIndex - getUtcDayIndex(fetchedAt);
  if (ageInDays === 0) return "current";
  return ageInDays > 0 && ageInDays < WEEK_DAY_COUNT ? "overlapping" : "outdated";
}
