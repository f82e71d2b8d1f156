import type { Check } from "./records";
import type { Severity } from "./severity";

export type Trend = "better" | "same" | "worse";

export function calculateTrend(previous: Severity, current: Severity): Trend {
  if (current === previous) return "same";
  return current < previous ? "better" : "worse";
}

type ChartCheck = Pick<Check, "id" | "status" | "checkedAt">;

export interface ChartPoint extends ChartCheck {
  /** From 0 at the left edge of the plot to 1 at the right edge. */
  x: number;
}

/** More marks than this would overlap on a narrow phone. */
const MAX_POINT_COUNT = 12;
const MIN_POINT_GAP = 0.0625;

/**
 * Returns the latest of `checks` (newest first) in chronological order. Gaps grow with the time
 * between checks, and none is below `MIN_POINT_GAP`, so that checks of one day stay apart.
 */
export function calculateChartPoints(checks: readonly ChartCheck[]): ChartPoint[] {
  const plottedChecks = checks.slice(0, MAX_POINT_COUNT).reverse();
  const times = plottedChecks.map(({ checkedAt }) => checkedAt);
  const startTime = Math.min(...times);
  const duration = Math.max(...times) - startTime;
  const gapCount = plottedChecks.length - 1;

  return plottedChecks.map(({ id, status, checkedAt }, index) => {
    const timeFraction = duration === 0 ? 1 : (checkedAt - startTime) / duration;
    const x = index * MIN_POINT_GAP + timeFraction * (1 - gapCount * MIN_POINT_GAP);
    return { id, status, checkedAt, x };
  });
}
