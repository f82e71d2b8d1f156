import type { Coordinates } from "./geohash";

export type CoordinateFault =
  | "unreadable"
  | "singleNumber"
  | "ambiguousCommas"
  | "signWithHemisphere"
  | "repeatedAxis"
  | "subdivisionOutOfRange";

interface Angle {
  degrees: number;
  /** Null without a hemisphere letter. */
  axis: keyof Coordinates | null;
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, degrees and minutes, or all three. Only the last part may have a fraction. */
const MAGNITUDE = [
  `${NUMBER} ?°?`,
  String.raw`\d+[°: ]+${NUMBER} ?'?`,
  String.raw`\d+[°: ]+\d+[': ]+${NUMBER} ?"?`,
].join("|");
const ANGLE_PATTERN = new RegExp(`^([NSEW]?) ?([+-]?) ?(${MAGNITUDE}) ?([NSEW]?)$`);

/** The ways to split a text into its two angles, the most explicit first. */
const PAIR_PATTERNS = [
  /^LAT(?:ITUDE)?[:= ]*(.+?)[,; ]+(?:LONGITUDE|LONG?|LNG)[:= ]*(.+)$/,
  /^([^,;/]+)[,;/]([^,;/]+)$/,
  /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
  /^([^°]+°[^°]*) ([+-]?[\d.]+ ?°[^°]*)$/,
  /^([+-]?[\d.]+) ([+-]?[\d.]+)$/,
];

function parseAngle(text: string): Angle | CoordinateFault {
  const [, prefix = "", sign, magnitude, suffix = ""] = ANGLE_PATTERN.exec(text.trim()) ?? [];
  const hemisphere = prefix + suffix;
  if (magnitude === undefined || hemisphere.length > 1) return "unreadable";
  if (sign === "-" && hemisphere !== "") return "signWithHemisphere";

  const [degrees = 0, minutes = 0, seconds = 0] = magnitude.split(/[^\d.]+/).map(Number);
  // Maps apps round 59.96 seconds up to 60.0.
  if (minutes >= 60 || seconds > 60) return "subdivisionOutOfRange";

  const isNegative = sign === "-" || /[SW]/.test(hemisphere);
  const axis = /[NS]/.test(hemisphere) ? "lat" : "lon";
  return {
    degrees: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    axis: hemisphere === "" ? null : axis,
  };
}

/** The latitude comes first, unless a hemisphere letter says otherwise. */
function combineAngles(first: Angle, second: Angle): Coordinates | CoordinateFault {
  if (first.axis !== null && first.axis === second.axis) return "repeatedAxis";
  return first.axis === "lon" || second.axis === "lat"
    ? { lat: second.degrees, lon: first.degrees }
    : { lat: first.degrees, lon: second.degrees };
}

/** Parses two angles with ASCII punctuation. It does not check their range. */
export function parseCoordinateText(input: string): Coordinates | CoordinateFault {
  const bareText = input
    .toUpperCase()
    .replace(/^[( ]+|[).,; ]+$/g, "")
    .replace(/NORTH|SOUTH|EAST|WEST/g, (hemisphere) => hemisphere.charAt(0))
    .replace(/ ?DEG(?:REES)?/g, "°");
  if (/^[+-]?\d+,\d+,\d+$/.test(bareText)) return "ambiguousCommas";
  // In a text without a decimal point, a comma between two digits is a decimal comma.
  const text = bareText.includes(".") ? bareText : bareText.replace(/(\d+),(\d+)/g, "$1.$2");

  const pair = PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find((match) => match !== null);
  if (!pair) return ANGLE_PATTERN.test(text) ? "singleNumber" : "unreadable";

  const [, firstText = "", secondText = ""] = pair;
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  if (typeof first === "string") return first;
  if (typeof second === "string") return second;
  return combineAngles(first, second);
}
