import { getCellCenter } from "./cells";
import { parseCoordinateText, type CoordinateFault } from "./coordinateText";
import { encodeGeohash, getRegionGeohash, type Coordinates } from "./geohash";
import { cleanSingleLineText } from "./text";
import { normalizeTownText } from "./townSearch";

/** One way to read a text as a position. */
export interface TypedPosition {
  type: "coordinates" | "geohash";
  coordinates: Coordinates;
  /** 3 to 5 characters. */
  geohash: string;
}

/** Every reading of a text. "Bern" is a town and a geohash, so the user chooses. */
export interface AreaInput {
  /** Empty if the text cannot name a town. */
  townQuery: string;
  positions: TypedPosition[];
  /** Why the text cannot be used as what it seems to be. */
  message: string | null;
}

const MAX_INPUT_LENGTH = 200;
const EXAMPLE = "57.649, 10.407";
const GEOHASH_PATTERN = /^[0-9b-hjkmnp-z]{3,12}$/;
const LINK_PATTERN = /\bgeo:|:\/\/|\bwww\.|[a-z]\.[a-z]{2,}\//i;

/** British, Canadian, Dutch and numeric postcodes, and the first half of a British one. */
const POSTCODE_PATTERN = new RegExp(
  String.raw`\b(?:${[
    String.raw`[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}`,
    String.raw`[a-z]\d[a-z] ?\d[a-z]\d`,
    String.raw`\d{4} ?[a-z]{2}$`,
    String.raw`(?:[a-z]{1,2}-)?\d{2,5}[ -]?\d{2,4}`,
    String.raw`[a-z]{2}\d[\da]?|[a-z]\d[\da]`,
  ].join("|")})\b`,
  "i",
);

const FAULT_MESSAGES: Record<CoordinateFault, string> = {
  unreadable: `Couldn't read these coordinates. Enter the latitude and then the longitude, like ${EXAMPLE}.`,
  singleNumber: `This reads as one number. Coordinates need two, like ${EXAMPLE}.`,
  ambiguousCommas: `It's unclear which comma separates the two numbers. Use decimal points, like ${EXAMPLE}.`,
  signWithHemisphere: "Use either a minus sign or N, S, E and W, not both.",
  repeatedAxis: "One number needs N or S, and the other E or W.",
  subdivisionOutOfRange: "Minutes and seconds must be under 60.",
};

function createRefusal(message: string): AreaInput {
  return { townQuery: "", positions: [], message };
}

/** Replaces typographic and full-width characters with ASCII, and removes invisible ones. */
function normalizeText(text: string): string {
  const asciiText = text
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\p{Cf}/gu, "")
    .normalize("NFKC");
  return cleanSingleLineText(asciiText);
}

/** Returns the position, or the message that names the fault. */
function parseCoordinates(text: string): TypedPosition | string {
  const coordinates = parseCoordinateText(text);
  if (typeof coordinates === "string") return FAULT_MESSAGES[coordinates];
  if (Math.abs(coordinates.lat) > 90) {
    return "The latitude must be between −90 and 90. It usually comes first.";
  }
  if (Math.abs(coordinates.lon) > 180) return "The longitude must be between −180 and 180.";
  const geohash = getRegionGeohash(encodeGeohash(coordinates));
  return { type: "coordinates", coordinates, geohash };
}

export function createGeohashPosition(geohash: string): TypedPosition {
  return { type: "geohash", coordinates: getCellCenter(geohash), geohash };
}

function listGeohashPositions(text: string): TypedPosition[] {
  const compactText = text.toLowerCase().replace(/ /g, "");
  return GEOHASH_PATTERN.test(compactText)
    ? [createGeohashPosition(getRegionGeohash(compactText))]
    : [];
}

/** Digits and the letters N, S, E and W also occur in geohashes and postcodes, but these do not. */
function hasCoordinatePunctuation(text: string): boolean {
  return /\d ?[,;/°] ?[+-]?\d|\d\.\d|°|^lat(?:itude)?\b.*\d/i.test(text);
}

export function parseAreaInput(input: string): AreaInput {
  const text = normalizeText(input.slice(0, MAX_INPUT_LENGTH));
  if (LINK_PATTERN.test(text)) {
    return createRefusal("Trefoil can't read links. Type the name of the town instead.");
  }
  if (input.trim().length > MAX_INPUT_LENGTH) {
    return createRefusal("This is too long. Type only a town, coordinates or a geohash.");
  }

  if (/\p{L}/u.test(text) && normalizeTownText(text).length === 0) {
    return createRefusal("Towns can be searched in Latin letters only, like Kyiv or Tokyo.");
  }

  const position = parseCoordinates(text);
  if (typeof position === "string" && hasCoordinatePunctuation(text)) {
    return createRefusal(position);
  }
  const geohashPositions = listGeohashPositions(text);
  if (typeof position !== "string") {
    return { townQuery: "", positions: [position, ...geohashPositions], message: null };
  }
  return {
    // An address such as "3011 Bern" still finds its town.
    townQuery: text.replace(POSTCODE_PATTERN, "").replace(/^[ ,]+|[ ,]+$/g, ""),
    positions: geohashPositions,
    message: POSTCODE_PATTERN.test(text)
      ? "Postcodes can't be looked up. Search by the name of the town."
      : null,
  };
}
