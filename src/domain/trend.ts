import { getLeafSeverities, LEAF_INDEXES } from "./checkResult";
import type { Check } from "./records";
import { Severity, SEVERITY_LABELS } from "./severity";

export type Ratings = Pick<Check, "status" | "leaf1" | "leaf2" | "leaf3">;

export type TrendDirection = "better" | "same" | "worse";

export interface Trend {
  direction: TrendDirection;
  previousStatus: Severity;
  status: Severity;
  /** Each leaf is compared with the earlier one from the same height. */
  betterLeafCount: number;
  worseLeafCount: number;
}

function getDirection(severityChange: number): TrendDirection {
  if (severityChange === 0) return "same";
  return severityChange < 0 ? "better" : "worse";
}

/** The status sets the direction. If it is unchanged, the sum of the leaves' changes does. */
export function calculateTrend(previous: Ratings, current: Ratings): Trend {
  const leafChanges = LEAF_INDEXES.map(
    (leafIndex) => current[`leaf${leafIndex}`] - previous[`leaf${leafIndex}`],
  );
  const totalLeafChange = leafChanges.reduce((sum, change) => sum + change);
  return {
    direction: getDirection(current.status - previous.status || totalLeafChange),
    previousStatus: previous.status,
    status: current.status,
    betterLeafCount: leafChanges.filter((change) => change < 0).length,
    worseLeafCount: leafChanges.filter((change) => change > 0).length,
  };
}

function getLeafNoun(count: number): string {
  return count === 1 ? "leaf" : "leaves";
}

/** Returns "2 leaves better" or "1 leaf better, 1 worse", or null if no leaf changed. */
function formatLeafChanges({ betterLeafCount, worseLeafCount }: Trend): string | null {
  const betterText = `${betterLeafCount} ${getLeafNoun(betterLeafCount)} better`;
  if (worseLeafCount === 0) return betterLeafCount === 0 ? null : betterText;
  if (betterLeafCount === 0) return `${worseLeafCount} ${getLeafNoun(worseLeafCount)} worse`;
  return `${betterText}, ${worseLeafCount} worse`;
}

/** Returns "Still Treat, 2 leaves better" or "Now Watch, was Treat". */
export function formatTrend(trend: Trend): string {
  const statusLabel = SEVERITY_LABELS[trend.status];
  if (trend.status !== trend.previousStatus) {
    return `Now ${statusLabel}, was ${SEVERITY_LABELS[trend.previousStatus]}`;
  }
  if (trend.status === Severity.Healthy) return `Still ${statusLabel}`;
  return `Still ${statusLabel}, ${formatLeafChanges(trend) ?? "no change"}`;
}

/** Returns "2 leaves better" or "Was Treat", for use beside the current status. */
export function formatTrendChange(trend: Trend): string {
  if (trend.status !== trend.previousStatus) return `Was ${SEVERITY_LABELS[trend.previousStatus]}`;
  return formatLeafChanges(trend) ?? "No change";
}

function countAffectedLeaves(ratings: Ratings): number {
  return getLeafSeverities(ratings).filter((severity) => severity !== Severity.Healthy).length;
}

/**
 * Returns "3 affected leaves, now 1". The counts alone can mislead, as from three Watch leaves to
 * one Critical, so a change of severity that they hide follows in parentheses.
 */
export function formatAffectedLeaves(previous: Ratings, current: Ratings): string {
  const previousCount = countAffectedLeaves(previous);
  const count = countAffectedLeaves(current);
  const previousText = `${previousCount || "No"} affected ${getLeafNoun(previousCount)}`;
  const countText = `${previousText}, ${count === previousCount ? "still" : "now"} ${count || "none"}`;
  const trend = calculateTrend(previous, current);
  if (trend.direction === getDirection(count - previousCount)) return countText;

  const severityText =
    previous.status === current.status
      ? formatLeafChanges(trend)
      : `${SEVERITY_LABELS[previous.status]} to ${SEVERITY_LABELS[current.status]}`;
  return `${countText} (${severityText})`;
}
