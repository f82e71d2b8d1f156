import { parseCoordinateText, type CoordinateFault } from "./coordinateText";
import { encodeGeohash, getRegionGeohash, type Coordinates } from "./geohash";
import { containsLink, parseMapLink, type LinkFault } from "./mapLinks";
import { cleanSingleLineText } from "./text";

export type AreaInput = { type: "valid"; geohash: string } | { type: "invalid"; message: string };

const MIN_PREFIX_LENGTH = 3;
const MAX_INPUT_LENGTH = 2000;
const EXAMPLE = "57.649, 10.407";

const FAULT_MESSAGES: Record<CoordinateFault | LinkFault, string> = {
  unreadable: `Couldn't read these coordinates. Enter the latitude and then the longitude, like ${EXAMPLE}.`,
  singleNumber: `This reads as one number. Coordinates need two, like ${EXAMPLE}.`,
  ambiguousCommas: `It's unclear which comma separates the two numbers. Use decimal points, like ${EXAMPLE}.`,
  signWithHemisphere: "Use either a minus sign or N, S, E and W, not both.",
  repeatedAxis: "One number needs N or S, and the other E or W.",
  subdivisionOutOfRange: "Minutes and seconds must be under 60.",
  unknownProvider: "Trefoil can't read links from this site. Paste the coordinates instead.",
  linkWithoutCoordinates:
    "This link has no coordinates in it. In your maps app, press and hold the spot and copy its numbers.",
};

function createInvalidInput(message: string): AreaInput {
  return { type: "invalid", message };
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

function reduceCoordinates(result: Coordinates | CoordinateFault | LinkFault): AreaInput {
  if (typeof result === "string") return createInvalidInput(FAULT_MESSAGES[result]);
  if (Math.abs(result.lat) > 90) {
    return createInvalidInput("The latitude must be between −90 and 90. It usually comes first.");
  }
  if (Math.abs(result.lon) > 180) {
    return createInvalidInput("The longitude must be between −180 and 180.");
  }
  return { type: "valid", geohash: getRegionGeohash(encodeGeohash(result)) };
}

function parseGeohash(text: string): AreaInput {
  const geohash = text.toLowerCase().replace(/ /g, "");
  const invalidCharacter = /[^0-9b-hjkmnp-z]/u.exec(geohash)?.[0];
  if (invalidCharacter !== undefined) {
    return createInvalidInput(
      `Area codes never contain “${invalidCharacter}”. They use digits and letters other than a, i, l and o.`,
    );
  }
  if (geohash.length < MIN_PREFIX_LENGTH) {
    return createInvalidInput(
      `Too short. An area code has at least ${MIN_PREFIX_LENGTH} characters.`,
    );
  }
  return { type: "valid", geohash: getRegionGeohash(geohash) };
}

/** Digits and the letters N, S, E and W also occur in geohashes, which lack punctuation. */
function isCoordinateText(text: string): boolean {
  if (/\d ?[,;/°] ?[+-]?\d|\d\.\d|°|^lat.*\d/i.test(text)) return true;
  return /[^a-z\d]/i.test(text) && typeof parseCoordinateText(text) !== "string";
}

/** Reduces a geohash, coordinates or a maps link to a geohash of 3 to 5 characters. */
export function parseAreaInput(input: string): AreaInput {
  if (input.length > MAX_INPUT_LENGTH) {
    return createInvalidInput("This is too long. Paste only the area code, coordinates or link.");
  }
  const text = normalizeText(input);
  if (text === "") return createInvalidInput("Enter an area code or coordinates first.");
  if (containsLink(text)) return reduceCoordinates(parseMapLink(text));
  if (/^\d{1,2} \d{1,3}$/.test(text)) {
    return createInvalidInput(
      "This could be an area code or coordinates. Remove the space for a code, or add a comma for coordinates.",
    );
  }
  return isCoordinateText(text) ? reduceCoordinates(parseCoordinateText(text)) : parseGeohash(text);
}
