import type { Check, GardenPlant } from "./records";
import { Severity, type SeverityCounts } from "./severity";
import { calculateTrend, type Trend } from "./trend";

type Rating = Pick<Check, "status" | "leaf1" | "leaf2" | "leaf3">;

/** A check that a round saved. */
export interface RoundCheck extends Pick<Check, "plantId" | "geohash"> {
  checkId: string;
  rating: Rating;
  /** That of the plant's check before it, or null if it is the first. */
  previousRating: Rating | null;
}

export interface RoundChange {
  plant: GardenPlant;
  status: Severity;
  /** Null for a first check. */
  trend: Trend | null;
}

export interface RoundResult {
  statusCounts: SeverityCounts;
  /** Worse trends, then first checks that are not Healthy, then better trends. */
  changes: RoundChange[];
  hasComparison: boolean;
}

function isNotable({ status, trend }: RoundChange): boolean {
  return trend === null ? status !== Severity.Healthy : trend.direction !== "same";
}

function getRank({ trend }: RoundChange): number {
  if (trend === null) return 1;
  return trend.direction === "worse" ? 0 : 2;
}

export function summarizeRound(
  checks: readonly RoundCheck[],
  plants: readonly GardenPlant[],
): RoundResult {
  const plantsById = new Map(plants.map((plant) => [plant.id, plant]));
  const entries = checks.flatMap(({ plantId, rating, previousRating }): RoundChange[] => {
    const plant = plantsById.get(plantId);
    const trend = previousRating && calculateTrend(previousRating, rating);
    return plant ? [{ plant, status: rating.status, trend }] : [];
  });

  const statusCounts: SeverityCounts = { 0: 0, 1: 0, 2: 0, 3: 0 };
  for (const { status } of entries) statusCounts[status] += 1;
  return {
    statusCounts,
    changes: entries
      .filter(isNotable)
      .sort((first, second) => getRank(first) - getRank(second) || second.status - first.status),
    hasComparison: entries.some(({ trend }) => trend !== null),
  };
}
