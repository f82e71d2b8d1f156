import { getCellCenter } from "./cells";
import { calculateDirection, calculateDistanceKm, type CompassDirection } from "./distance";
import { SEVERITIES, Severity, type SeverityCounts } from "./severity";

export interface StatusCounts {
  healthy: number;
  watch: number;
  treat: number;
  critical: number;
}

/** One cell's counts of 30 days, as the API returns them. */
export interface RegionCounts extends StatusCounts {
  geohash5: string;
}

export interface RegionPosition {
  geohash: string;
  distanceKm: number;
  /** Null for the centre cell. */
  direction: CompassDirection | null;
}

interface CountedGroup {
  type: "counted";
  counts: SeverityCounts;
  total: number;
}

/** It has `MIN_GROUP_SIZE` checks or more, but its counts would reveal a small group. */
interface WithheldGroup {
  type: "withheld";
  severity: Severity;
}

/** Only a "counted" group has counts, so nothing that is derived from another can reveal them. */
export type VisibleGroup = CountedGroup | WithheldGroup | { type: "small" | "empty" };

export type Region = RegionPosition & VisibleGroup;

export const MIN_GROUP_SIZE = 3;

export const NO_COUNTS: StatusCounts = { healthy: 0, watch: 0, treat: 0, critical: 0 };

export function countChecks({ healthy, watch, treat, critical }: StatusCounts): number {
  return healthy + watch + treat + critical;
}

/** A check is affected if its status is Treat or Critical. */
export function countAffectedChecks({ treat, critical }: StatusCounts): number {
  return treat + critical;
}

export function sumCounts(countsList: StatusCounts[]): StatusCounts {
  return countsList.reduce(
    (sum, counts) => ({
      healthy: sum.healthy + counts.healthy,
      watch: sum.watch + counts.watch,
      treat: sum.treat + counts.treat,
      critical: sum.critical + counts.critical,
    }),
    NO_COUNTS,
  );
}

export function createVisibleGroup(statusCounts: StatusCounts): VisibleGroup {
  const total = countChecks(statusCounts);
  if (total < MIN_GROUP_SIZE) return { type: total === 0 ? "empty" : "small" };
  const counts = {
    [Severity.Healthy]: statusCounts.healthy,
    [Severity.Watch]: statusCounts.watch,
    [Severity.Treat]: statusCounts.treat,
    [Severity.Critical]: statusCounts.critical,
  };
  return { type: "counted", counts, total };
}

export function getRegionPosition(centerCell: string, geohash: string): RegionPosition {
  const origin = getCellCenter(centerCell);
  const target = getCellCenter(geohash);
  return {
    geohash,
    distanceKm: calculateDistanceKm(origin, target),
    direction: geohash === centerCell ? null : calculateDirection(origin, target),
  };
}

/** Orders by distance, and equal distances by geohash. */
export function comparePositions(first: RegionPosition, second: RegionPosition): number {
  return first.distanceKm - second.distanceKm || (first.geohash < second.geohash ? -1 : 1);
}

/** Returns the centre cell, even without signals, and then the cells with signals by distance. */
export function listRegions<Group extends RegionCounts>(
  centerCell: string,
  groups: Group[],
  getVisibleGroup: (group: Group) => VisibleGroup = createVisibleGroup,
): Region[] {
  const visibleGroups = new Map<string, VisibleGroup>([
    [centerCell, { type: "empty" }],
    ...groups.map((group) => [group.geohash5, getVisibleGroup(group)] as const),
  ]);
  return [...visibleGroups]
    .filter(([cell, group]) => cell === centerCell || group.type !== "empty")
    .map(([cell, group]) => ({ ...getRegionPosition(centerCell, cell), ...group }))
    .sort(comparePositions);
}

function countAtOrAbove({ counts }: CountedGroup, minSeverity: Severity): number {
  return SEVERITIES.filter((severity) => severity >= minSeverity).reduce<number>(
    (sum, severity) => sum + counts[severity],
    0,
  );
}

/** Returns the highest severity that at least half of the group's checks reach. */
export function calculateMedianSeverity(group: CountedGroup): Severity {
  const reachedSeverities = SEVERITIES.filter(
    (severity) => 2 * countAtOrAbove(group, severity) >= group.total,
  );
  return reachedSeverities.at(-1) ?? Severity.Healthy;
}

/** Returns the severity of the group's mark, or null if it has none. */
export function getGroupSeverity(group: VisibleGroup): Severity | null {
  if (group.type === "counted") return calculateMedianSeverity(group);
  return group.type === "withheld" ? group.severity : null;
}
