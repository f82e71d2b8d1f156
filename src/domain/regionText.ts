import type { Area } from "./cells";
import { formatDistanceValue, type DistanceUnit } from "./distance";
import { encodeGeohash, REGION_PRECISION, type Coordinates } from "./geohash";
import type { RegionAlert } from "./regionAlert";
import { MIN_GROUP_SIZE, type RegionPosition, type VisibleGroup } from "./regions";
import { formatSeverityCounts, SEVERITY_LABELS, type Severity } from "./severity";
import { formatCount, preventLineBreaks } from "./text";
import type { Town } from "./towns";

/** What a region's position is described relative to, and in which unit. */
export interface ReferenceFrame {
  area: Area;
  unit: DistanceUnit;
}

export const SIGNALS_EXPLANATION =
  "Signals are gardeners' own ratings, and nobody verifies them. They can't tell you which plants were affected, or why.";

export const SMALL_GROUP_TEXT = `fewer than ${MIN_GROUP_SIZE}`;

export const WITHHELD_GROUP_TEXT = `${MIN_GROUP_SIZE} or more`;

function describeCenter({ source, geohash }: Area): { name: string; phrase: string } {
  if (source === "device") return { name: "Your area", phrase: "your area" };
  if (geohash.length === REGION_PRECISION) {
    return { name: "Chosen area", phrase: "the chosen area" };
  }
  return { name: `Middle of ${geohash}`, phrase: `the middle of ${geohash}` };
}

/** Returns "your area" or "the chosen area", for use inside a sentence. */
export function formatCenterPhrase(area: Area): string {
  return describeCenter(area).phrase;
}

/** Returns "Your area" or "6 km north-east". */
export function formatRegionPosition(
  { direction, distanceKm }: RegionPosition,
  { area, unit }: ReferenceFrame,
): string {
  if (direction === null) return describeCenter(area).name;
  return `${formatDistanceValue(distanceKm, unit)} ${unit} ${direction}`;
}

/** Returns "Bicester" if the town lies in the cell, "Near Bicester" if not, or else the geohash. */
export function formatCellName(geohash: string, town: Town | null): string {
  if (town === null) return geohash;
  return encodeGeohash(town).startsWith(geohash) ? town.name : `Near ${town.name}`;
}

/** Returns "57.649° N, 10.407° E". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const formatAngle = (degrees: number) => `${Number(Math.abs(degrees).toFixed(3))}°`;
  return `${formatAngle(lat)} ${lat < 0 ? "S" : "N"}, ${formatAngle(lon)} ${lon < 0 ? "W" : "E"}`;
}

export function formatGroupTotal(group: VisibleGroup): string {
  switch (group.type) {
    case "counted":
      return formatCount(group.total, "signal");
    case "withheld":
      return WITHHELD_GROUP_TEXT;
    case "small":
      return SMALL_GROUP_TEXT;
    case "empty":
      return "no signals";
  }
}

export function formatTypicalSeverity(severity: Severity): string {
  return `Typically ${SEVERITY_LABELS[severity]}`;
}

/** Returns the total with its counts or its severity, for screen readers. */
export function describeGroup(group: VisibleGroup): string {
  const total = formatGroupTotal(group);
  if (group.type === "counted") return `${total}: ${formatSeverityCounts(group.counts)}`;
  return group.type === "withheld" ? `${total}: ${formatTypicalSeverity(group.severity)}` : total;
}

/** `weekPhrase` is "this week", or names the week of an older response. */
export function describeAlert(
  { position, centerBlock }: RegionAlert,
  frame: ReferenceFrame,
  weekPhrase: string,
): { title: string; message: string } {
  const finding = "were Treat or Critical, in several gardens.";
  const singleMessage = `Half or more of the checks there ${finding}`;
  // The centre cell itself can be healthy inside a block that is an alert.
  const preposition = centerBlock?.ringCount === 0 ? "in" : "around";
  const centerPhrase = `${preposition} ${formatCenterPhrase(frame.area)}`;
  if (position.direction === null) {
    return { title: `Trouble ${weekPhrase} ${centerPhrase}`, message: singleMessage };
  }
  const positionText = preventLineBreaks(formatRegionPosition(position, frame));
  if (centerBlock === null) {
    return { title: `Trouble ${weekPhrase}, ${positionText}`, message: singleMessage };
  }
  return {
    title: `Trouble ${weekPhrase} ${centerPhrase}, and ${positionText}`,
    message: `In each, half or more of the checks ${finding}`,
  };
}
