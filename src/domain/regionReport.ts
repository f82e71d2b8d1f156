import { getQueryBounds } from "./cells";
import type { MapContent } from "./mapLayout";
import type { Timestamp } from "./records";
import { assessWeek, listBlockCells, listOutlinedBlocks, type WeekAssessment } from "./regionAlert";
import {
  getSnapshotAge,
  hasWeeks,
  isCellCovered,
  type RegionSnapshot,
  type SnapshotAge,
} from "./regionSnapshot";
import { getVisibleNewestWeek, type WeeklyCounts } from "./regionWeeks";
import { listRegions, type RegionCounts } from "./regions";

export type RegionPeriod = "7days" | "30days";

/** All that the Signals screen says about one response. */
export interface RegionReport extends MapContent {
  fetchedAt: Timestamp;
  age: SnapshotAge;
  assessment: WeekAssessment;
  outlinedCells: string[];
  groups: RegionSnapshot["groups"];
  /** Null for a response without weeks, whose regions are those of 30 days in either period. */
  weeklyGroups: WeeklyCounts[] | null;
}

function assessSnapshot(
  { geohashPrefix, groups }: RegionSnapshot,
  centerCell: string,
  age: SnapshotAge,
): WeekAssessment {
  if (!hasWeeks(groups) || age === "outdated") return { type: "inconclusive" };
  const assessment = assessWeek(centerCell, groups);
  // At the edge of a neighbouring area's response, cells that were not queried would count as empty.
  const areNeighborsCovered = listBlockCells({ geohash: centerCell, ringCount: 1 }).every((cell) =>
    isCellCovered(geohashPrefix, cell),
  );
  return assessment.type === "tooFewSignals" && !areNeighborsCovered
    ? { type: "inconclusive" }
    : assessment;
}

export function createRegionReport(
  snapshot: RegionSnapshot,
  centerCell: string,
  period: RegionPeriod,
  todayIndex: number,
): RegionReport {
  const { geohashPrefix, fetchedAt, groups } = snapshot;
  const age = getSnapshotAge(fetchedAt, todayIndex);
  const assessment = assessSnapshot(snapshot, centerCell, age);
  const alert = assessment.type === "alert" ? assessment : null;
  const weeklyGroups = hasWeeks(groups) ? groups : null;
  const regions =
    period === "7days" && weeklyGroups
      ? listRegions(centerCell, weeklyGroups, getVisibleNewestWeek)
      : listRegions<RegionCounts>(centerCell, groups);
  return {
    centerCell,
    queryBounds: getQueryBounds(geohashPrefix),
    regions,
    alert,
    fetchedAt,
    age,
    assessment,
    outlinedCells: alert ? listOutlinedBlocks(alert).flatMap(listBlockCells) : [],
    groups,
    weeklyGroups,
  };
}
