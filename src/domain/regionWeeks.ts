import { millisecondsInDay } from "date-fns/constants";

import type { Timestamp } from "./records";
import {
  calculateMedianSeverity,
  countAffectedChecks,
  countChecks,
  createVisibleGroup,
  MIN_GROUP_SIZE,
  NO_COUNTS,
  sumCounts,
  type RegionCounts,
  type StatusCounts,
  type VisibleGroup,
} from "./regions";

export interface WeeklyCounts extends RegionCounts {
  /** Four weeks of UTC days, newest first. The newest ends on the day of the response. */
  weeks: StatusCounts[];
  /** A lower bound, capped at 3, of the devices that sent Treat or Critical in the newest week. */
  affectedGardenCount: number;
}

export interface Week {
  /** A time in the week's first day. */
  startTime: Timestamp;
  group: VisibleGroup;
}

export type WeekTrend = "better" | "same" | "worse";

export const WEEK_DAY_COUNT = 7;

/** The smallest change in the affected share of checks that counts as better or worse. */
const MIN_TREND_PERCENTAGE_POINTS = 20;

export function getNewestWeek({ geohash5, weeks: [week = NO_COUNTS] }: WeeklyCounts): RegionCounts {
  return { geohash5, ...week };
}

/**
 * Returns the weeks as they may be shown, newest first. If the 30-day counts minus the counted weeks
 * would leave a small group, the counts of the oldest counted week are withheld.
 */
function listVisibleWeeks(weeklyCounts: WeeklyCounts): VisibleGroup[] {
  const weeks = weeklyCounts.weeks.map(createVisibleGroup);
  const countedWeeks = weeks.filter((week) => week.type === "counted");
  const remainderCount =
    countChecks(weeklyCounts) - countedWeeks.reduce((sum, { total }) => sum + total, 0);
  if (remainderCount === 0 || remainderCount >= MIN_GROUP_SIZE) return weeks;

  const oldestWeek = countedWeeks.at(-1);
  return weeks.map((week) =>
    week === oldestWeek
      ? { type: "withheld", severity: calculateMedianSeverity(oldestWeek) }
      : week,
  );
}

export function getVisibleNewestWeek(weeklyCounts: WeeklyCounts): VisibleGroup {
  return listVisibleWeeks(weeklyCounts)[0] ?? { type: "empty" };
}

/** Returns the weeks of a response of `fetchedAt`, oldest first. */
export function listWeeks(weeklyCounts: WeeklyCounts, fetchedAt: Timestamp): Week[] {
  return listVisibleWeeks(weeklyCounts)
    .map((group, index) => ({
      startTime: fetchedAt - ((index + 1) * WEEK_DAY_COUNT - 1) * millisecondsInDay,
      group,
    }))
    .reverse();
}

function calculateAffectedPercentage(counts: StatusCounts): number {
  return (100 * countAffectedChecks(counts)) / countChecks(counts);
}

/** Compares the newest week with the sum of the others. Null if either is a small group. */
export function calculateWeekTrend(group: WeeklyCounts): WeekTrend | null {
  const newestCounts = getNewestWeek(group);
  const earlierCounts = sumCounts(group.weeks.slice(1));
  if (Math.min(countChecks(newestCounts), countChecks(earlierCounts)) < MIN_GROUP_SIZE) return null;

  const change =
    calculateAffectedPercentage(newestCounts) - calculateAffectedPercentage(earlierCounts);
  if (Math.round(Math.abs(change)) < MIN_TREND_PERCENTAGE_POINTS) return "same";
  return change > 0 ? "worse" : "better";
}
