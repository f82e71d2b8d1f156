import type { Coordinates } from "./geohash";

export type LinkFault = "unknownProvider" | "linkWithoutCoordinates";

const LINK_PATTERN = /\bgeo:|https?:\/\/|[a-z]\.[a-z]{2,}\//i;

/** These put the latitude first. Others, such as Yandex, use the same names in reverse order. */
const PROVIDER_PATTERN = /\bgeo:|\b(?:google|goo|apple|openstreetmap|osm|bing|waze)[./]/i;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}[,~][+ ]*${DEGREES}(?=$|[,;&#/?()]| ?\(|\s)`;

/** A marked place comes before the centre of the view. */
const COORDINATE_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center|cp)=${PAIR}`,
  `@${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
  // "geo:0,0?q=..." is a search, in which 0,0 is a placeholder.
  String.raw`geo:(?![0.]+,[0.]+\?q=)${PAIR}`,
].map((source) => new RegExp(source, "i"));

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/** Reads the link's own text. A short link is not resolved, since that would contact its host. */
export function parseMapLink(text: string): Coordinates | LinkFault {
  if (!PROVIDER_PATTERN.test(text)) return "unknownProvider";
  // Only ASCII escapes are decoded, because decodeURIComponent throws on malformed UTF-8.
  const link = text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  const match = COORDINATE_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : "linkWithoutCoordinates";
}
