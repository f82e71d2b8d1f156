import { decode, encode } from "ngeohash";

import { REGION_PRECISION, type Coordinates } from "./geohash";
import type { Bounds, Town } from "./towns";

/** The centre of the regional signals: the device's cell, or one that the user chose. */
export interface Area {
  source: "device" | "typed";
  /** 3 to 5 characters. */
  geohash: string;
  /** The town that the user chose, which need not be the one nearest to the cell's centre. */
  town?: Town;
}

/** The finest precision in a region query: a cell of up to 40 by 20 km. */
const QUERY_PRECISION = 4;

export function createTownArea(town: Town): Area {
  return { source: "typed", geohash: encode(town.lat, town.lon, REGION_PRECISION), town };
}

export function getCellCenter(geohash: string): Coordinates {
  const { latitude, longitude } = decode(geohash);
  return { lat: latitude, lon: longitude };
}

/** Returns the precision-5 cell in the middle of `geohash`. */
export function getCenterCell(geohash: string): string {
  const { lat, lon } = getCellCenter(geohash);
  return encode(lat, lon, REGION_PRECISION);
}

export function wrapLongitude(lon: number): number {
  return ((lon + 540) % 360) - 180;
}

function listOffsets(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index - (count - 1) / 2);
}

/**
 * Returns the cells around `geohash`, north to south and west to east. Both counts are odd.
 * Rows beyond a pole are left out, where the neighbours of ngeohash would repeat.
 */
export function getCellGrid(geohash: string, rowCount: number, columnCount: number): string[][] {
  const { latitude, longitude, error } = decode(geohash);
  const rowLatitudes = listOffsets(rowCount)
    .map((offset) => latitude - 2 * error.latitude * offset)
    .filter((lat) => Math.abs(lat) < 90);
  const columnLongitudes = listOffsets(columnCount).map((offset) =>
    wrapLongitude(longitude + 2 * error.longitude * offset),
  );
  return rowLatitudes.map((lat) => columnLongitudes.map((lon) => encode(lat, lon, geohash.length)));
}

/** Areas with the same query prefix have the same response, and share a cache entry. */
export function getQueryPrefix(geohash: string): string {
  return geohash.slice(0, QUERY_PRECISION);
}

/** Returns the prefixes to send for `geohash`. A shorter prefix covers its own surroundings. */
export function getNeighborPrefixes(geohash: string): string[] {
  if (geohash.length < QUERY_PRECISION) return [geohash];
  return getCellGrid(getQueryPrefix(geohash), 3, 3).flat();
}

/**
 * Returns the bounds of `geohash` and of `ringCount` rings of cells around it. They end at a pole,
 * and their longitudes continue past ±180.
 */
export function getCellBounds(geohash: string, ringCount = 0): Bounds {
  const { latitude, longitude, error } = decode(geohash);
  const sideCellCount = 1 + 2 * ringCount;
  return {
    south: Math.max(latitude - sideCellCount * error.latitude, -90),
    west: longitude - sideCellCount * error.longitude,
    north: Math.min(latitude + sideCellCount * error.latitude, 90),
    east: longitude + sideCellCount * error.longitude,
  };
}

/** Returns the bounds of `getNeighborPrefixes(geohashPrefix)`. */
export function getQueryBounds(geohashPrefix: string): Bounds {
  return getCellBounds(geohashPrefix, geohashPrefix.length < QUERY_PRECISION ? 0 : 1);
}
