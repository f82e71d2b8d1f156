import { calculateCellSize, type Area } from "./cells";
import { formatDistanceValue, type DistanceUnit } from "./distance";
import { REGION_PRECISION } from "./geohash";
import {
  countAtOrAbove,
  MIN_GROUP_SIZE,
  type CountedRegion,
  type Region,
  type RegionSummary,
} from "./regions";
import { formatSeverityCounts, Severity } from "./severity";
import { formatCount } from "./text";

/** What a region's position is described relative to, and in which unit. */
export interface ReferenceFrame {
  area: Area;
  unit: DistanceUnit;
}

export const SIGNALS_EXPLANATION =
  "Signals are gardeners' own ratings, and nobody verifies them. They can't tell you which plants were affected or why, or how many people checked.";

function describeCenter({ source, geohash }: Area): { name: string; phrase: string } {
  if (source === "device") return { name: "Your area", phrase: "in your area" };
  if (geohash.length === REGION_PRECISION) {
    return { name: "Chosen area", phrase: "in the chosen area" };
  }
  return { name: `Middle of ${geohash}`, phrase: `in the middle of ${geohash}` };
}

export function formatCenterName(area: Area): string {
  return describeCenter(area).name;
}

/** Returns "Your area" or "6 km north-east". */
export function formatRegionName(region: Region, { area, unit }: ReferenceFrame): string {
  if (region.direction === null) return formatCenterName(area);
  return `${formatDistanceValue(region.distanceKm, unit)} ${unit} ${region.direction}`;
}

export function formatRegionTotal(region: Region): string {
  if (region.type === "counted") return formatCount(region.total, "signal");
  return region.type === "small" ? `fewer than ${MIN_GROUP_SIZE}` : "no signals";
}

/** Abbreviates thousands, so that any total fits in a map cell. */
export function formatCompactTotal(total: number): string {
  return total < 1000 ? String(total) : `${Math.floor(total / 1000)}k`;
}

/** Returns the accessibility label of a region. */
export function describeRegion(region: Region, frame: ReferenceFrame): string {
  const text = `${formatRegionName(region, frame)}, ${region.geohash}, ${formatRegionTotal(region)}`;
  return region.type === "counted" ? `${text}: ${formatSeverityCounts(region.counts)}` : text;
}

export function formatHighSeverityShare(region: CountedRegion): string {
  const count = countAtOrAbove(region, Severity.Treat);
  const verb = count === 1 ? "was" : "were";
  return `${count.toLocaleString()} of ${formatCount(region.total, "check")} there ${verb} Treat or Critical.`;
}

export function describeSummary(
  summary: RegionSummary,
  frame: ReferenceFrame,
): { title: string; message: string } {
  switch (summary.type) {
    case "highSeverity": {
      const { region } = summary;
      const position =
        region.direction === null
          ? describeCenter(frame.area).phrase
          : formatRegionName(region, frame);
      return { title: `More trouble ${position}.`, message: formatHighSeverityShare(region) };
    }
    case "lowSeverity":
      return {
        title: "No trouble spots nearby.",
        message: `In every area with ${MIN_GROUP_SIZE} or more checks, most were Healthy or Watch.`,
      };
    case "smallGroupsOnly":
      return {
        title: "Too few signals to tell.",
        message: `Every area nearby has fewer than ${MIN_GROUP_SIZE} checks.`,
      };
  }
}

/** Returns "5 km" near the equator and "3 × 5 km" (width by height) where cells are narrower. */
export function formatCellSize(geohash: string, unit: DistanceUnit): string {
  const { widthKm, heightKm } = calculateCellSize(geohash);
  const width = formatDistanceValue(widthKm, unit);
  const height = formatDistanceValue(heightKm, unit);
  return width === height ? `${height} ${unit}` : `${width} × ${height} ${unit}`;
}
