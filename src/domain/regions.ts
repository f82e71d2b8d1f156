import { getCellCenter } from "./cells";
import { calculateDirection, calculateDistanceKm, type CompassDirection } from "./distance";
import type { Timestamp } from "./records";
import { SEVERITIES, Severity, type SeverityCounts } from "./severity";

export interface RegionCounts {
  geohash5: string;
  healthy: number;
  watch: number;
  treat: number;
  critical: number;
}

/** The response for `geohashPrefix` and its neighbours, as the cache stores it. */
export interface RegionSnapshot {
  geohashPrefix: string;
  fetchedAt: Timestamp;
  groups: RegionCounts[];
}

interface RegionPosition {
  geohash: string;
  distanceKm: number;
  /** Null for the centre cell. */
  direction: CompassDirection | null;
}

export interface CountedRegion extends RegionPosition {
  type: "counted";
  counts: SeverityCounts;
  total: number;
}

/** A "small" region has no counts, so nothing that is derived from it can reveal them. */
export type Region = CountedRegion | (RegionPosition & { type: "small" | "empty" });

export const MIN_GROUP_SIZE = 3;

const NO_COUNTS = { healthy: 0, watch: 0, treat: 0, critical: 0 };

function createRegion(centerCell: string, group: RegionCounts): Region {
  const { geohash5: geohash, healthy, watch, treat, critical } = group;
  const origin = getCellCenter(centerCell);
  const target = getCellCenter(geohash);
  const position = {
    geohash,
    distanceKm: calculateDistanceKm(origin, target),
    direction: geohash === centerCell ? null : calculateDirection(origin, target),
  };
  const total = healthy + watch + treat + critical;
  if (total < MIN_GROUP_SIZE) return { ...position, type: total === 0 ? "empty" : "small" };
  const counts = {
    [Severity.Healthy]: healthy,
    [Severity.Watch]: watch,
    [Severity.Treat]: treat,
    [Severity.Critical]: critical,
  };
  return { ...position, type: "counted", counts, total };
}

/** Returns the centre cell, even without signals, and then the other groups by distance. */
export function listRegions(centerCell: string, groups: RegionCounts[]): Region[] {
  const hasCenterGroup = groups.some(({ geohash5 }) => geohash5 === centerCell);
  return (hasCenterGroup ? groups : [{ geohash5: centerCell, ...NO_COUNTS }, ...groups])
    .map((group) => createRegion(centerCell, group))
    .sort((a, b) => a.distanceKm - b.distanceKm || (a.geohash < b.geohash ? -1 : 1));
}

export function countAtOrAbove({ counts }: CountedRegion, minSeverity: Severity): number {
  return SEVERITIES.filter((severity) => severity >= minSeverity).reduce<number>(
    (sum, severity) => sum + counts[severity],
    0,
  );
}

/** Returns the highest severity that at least half of the region's checks reach. */
export function calculateMedianSeverity(region: CountedRegion): Severity {
  const reachedSeverities = SEVERITIES.filter(
    (severity) => 2 * countAtOrAbove(region, severity) >= region.total,
  );
  return reachedSeverities.at(-1) ?? Severity.Healthy;
}

export type RegionSummary =
  | { type: "highSeverity"; region: CountedRegion }
  | { type: "lowSeverity" }
  | { type: "smallGroupsOnly" };

/** `regions` is sorted by distance, so the first high-severity region is the nearest. */
export function summarizeRegions(regions: Region[]): RegionSummary {
  const countedRegions = regions.filter((region) => region.type === "counted");
  const region = countedRegions.find(
    (candidate) => calculateMedianSeverity(candidate) >= Severity.Treat,
  );
  if (region) return { type: "highSeverity", region };
  return { type: countedRegions.length > 0 ? "lowSeverity" : "smallGroupsOnly" };
}
