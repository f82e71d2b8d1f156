import type { Coordinates } from "@/domain/geohash";
import type { TownQuery } from "@/domain/townSearch";
import { MAX_TOWN_DISTANCE_KM, type Bounds, type Town } from "@/domain/towns";
import type { SqlConnection, SqlValue } from "@/services/platform/sqlite";

/** The database stores coordinates as integers, which are half the size of reals. */
export const UNITS_PER_DEGREE = 100_000;

const FULL_TURN = 360 * UNITS_PER_DEGREE;
const MIN_KILOMETERS_PER_DEGREE_OF_LATITUDE = 110;
export const MAX_RESULT_COUNT = 20;

/** The distance eastwards from the longitude in the parameter, which may be up to 720° off. */
const EASTWARD_OFFSET = `(lon - ? + ${3 * FULL_TURN}) % ${FULL_TURN}`;

export interface RankedTown {
  town: Town;
  rank: number;
}

export interface Selection {
  /** An SQL expression. The lowest rank comes first, and within a rank the largest town. */
  rank: string;
  condition: string;
  /** Those of `rank`, then those of `condition`. */
  parameters: SqlValue[];
  limit: number;
}

export async function selectTowns(
  connection: SqlConnection,
  { rank, condition, parameters, limit }: Selection,
): Promise<RankedTown[]> {
  const rows = await connection.executeStatement(
    `SELECT rank, town.id, town.name, divisions.name, country, population, lat, lon
     FROM (
       SELECT *, ${rank} AS rank FROM towns WHERE ${condition} ORDER BY rank, population DESC LIMIT ?
     ) AS town
     JOIN divisions ON divisions.id = division_id
     ORDER BY rank, population DESC`,
    [...parameters, limit],
  );
  return rows.map(([rank, id, name, division, country, population, lat, lon]) => ({
    rank: Number(rank),
    town: {
      id: Number(id),
      name: String(name),
      division: division === null ? null : String(division),
      country: String(country),
      population: Number(population),
      lat: Number(lat) / UNITS_PER_DEGREE,
      lon: Number(lon) / UNITS_PER_DEGREE,
    },
  }));
}

function convertToUnits(...degrees: number[]): number[] {
  return degrees.map((value) => Math.round(value * UNITS_PER_DEGREE));
}

/** Ranks by squared distance on a plane, which is accurate enough over 25 km. */
export function createNearestSelection({ lat, lon }: Coordinates): Selection {
  const latMargin = MAX_TOWN_DISTANCE_KM / MIN_KILOMETERS_PER_DEGREE_OF_LATITUDE;
  const lonDelta = `(${EASTWARD_OFFSET} - ${FULL_TURN / 2})`;
  const oppositeLon = lon + 180;
  return {
    rank: `? * ${lonDelta} * ${lonDelta} + (lat - ?) * (lat - ?)`,
    condition: "lat BETWEEN ? AND ?",
    parameters: [
      Math.cos((lat * Math.PI) / 180) ** 2,
      ...convertToUnits(oppositeLon, oppositeLon, lat, lat, lat - latMargin, lat + latMargin),
    ],
    limit: 1,
  };
}

export function createBoundsSelection(
  { south, west, north, east }: Bounds,
  limit: number,
): Selection {
  const width = east < west ? east - west + 360 : east - west;
  return {
    rank: "0",
    condition: `lat BETWEEN ? AND ? AND ${EASTWARD_OFFSET} <= ?`,
    parameters: convertToUnits(south, north, west, width),
    limit,
  };
}

export const WHOLE_WORDS_RANK = 0;

/** Search columns have a space before and after each word. A query has no wildcard characters. */
export function createNameSelection({ name, qualifiers }: TownQuery): Selection {
  // "La Fayette" finds Lafayette, and the reverse. LIKE spares most rows the slower replace().
  const isSameWithoutSpaces = "(search_name LIKE ? AND replace(search_name, ' ', '') = ?)";
  const spacelessParameters = [` ${name.charAt(0)}%`, name.replaceAll(" ", "")];
  const qualifierConditions = qualifiers.map(
    () => " AND division_id IN (SELECT id FROM divisions WHERE instr(search_text, ?))",
  );
  return {
    rank: `iif(instr(search_name, ?) OR ${isSameWithoutSpaces}, ${WHOLE_WORDS_RANK}, 1)`,
    condition: `(instr(search_name, ?) OR ${isSameWithoutSpaces})${qualifierConditions.join("")}`,
    parameters: [
      ` ${name} `,
      ...spacelessParameters,
      ` ${name}`,
      ...spacelessParameters,
      ...qualifiers.map((qualifier) => ` ${qualifier}`),
    ],
    limit: MAX_RESULT_COUNT,
  };
}
