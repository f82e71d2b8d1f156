import { decode, encode } from "ngeohash";

import { calculateDistanceKm } from "./distance";
import { REGION_PRECISION, type Coordinates } from "./geohash";

/** The centre of the regional signals: the device's cell, or a prefix that the user typed. */
export interface Area {
  source: "device" | "typed";
  /** 3 to 5 characters. */
  geohash: string;
}

/** The finest precision in a region query: a cell of up to 40 by 20 km. */
const QUERY_PRECISION = 4;

export function getCellCenter(geohash: string): Coordinates {
  const { latitude, longitude } = decode(geohash);
  return { lat: latitude, lon: longitude };
}

/** Returns the precision-5 cell in the middle of `geohash`. */
export function getCenterCell(geohash: string): string {
  const { lat, lon } = getCellCenter(geohash);
  return encode(lat, lon, REGION_PRECISION);
}

function wrapLongitude(lon: number): number {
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

/** A cell's height is the same everywhere, and its width shrinks towards the poles. */
export function calculateCellSize(geohash: string): { widthKm: number; heightKm: number } {
  const { latitude: lat, error } = decode(geohash);
  return {
    widthKm: calculateDistanceKm({ lat, lon: 0 }, { lat, lon: 2 * error.longitude }),
    heightKm: calculateDistanceKm({ lat: 0, lon: 0 }, { lat: 2 * error.latitude, lon: 0 }),
  };
}
