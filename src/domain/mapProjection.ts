import { getCellBounds, wrapLongitude } from "./cells";
import { convertToKilometers, KILOMETERS_PER_DEGREE, type DistanceUnit } from "./distance";
import type { Coordinates } from "./geohash";
import { createCenteredRectangle, type Point, type Rectangle, type Size } from "./rectangles";
import type { Bounds } from "./towns";

/** An equirectangular projection, north up, whose shapes are true at `center`. */
export interface MapProjection {
  size: Size;
  center: Coordinates;
  pointsPerDegree: Coordinates;
  /** True near a pole, where cells are drawn wider than they are. Heights stay to scale. */
  isStretched: boolean;
}

export interface MapScale {
  /** In the unit that it was calculated for. */
  distance: number;
  length: number;
}

/** A cell's width over its height at 78.5° of latitude. At a pole, cells have no width to tap. */
const MIN_CELL_ASPECT_RATIO = 0.2;
/** The near view shows this many rows above and below the centre cell. */
const NEAR_RING_COUNT = 2;
/** Keeps the outline of an alert at the edge of the view visible. */
const PADDING = 5;
const SCALE_DISTANCES = [1, 2, 3, 5, 10, 20, 30, 50, 100];
const MAX_SCALE_LENGTH = 76;

function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the projection that shows the whole of `bounds` as large as `size` allows. */
export function fitProjection(bounds: Bounds, size: Size): MapProjection {
  const center = getBoundsCenter(bounds);
  const trueAspectRatio = Math.cos((center.lat * Math.PI) / 180);
  const aspectRatio = Math.max(trueAspectRatio, MIN_CELL_ASPECT_RATIO);
  const latScale = Math.min(
    (size.height - 2 * PADDING) / (bounds.north - bounds.south),
    (size.width - 2 * PADDING) / ((bounds.east - bounds.west) * aspectRatio),
  );
  return {
    size,
    center,
    pointsPerDegree: { lat: latScale, lon: latScale * aspectRatio },
    isStretched: aspectRatio > trueAspectRatio,
  };
}

export function createNearProjection(centerCell: string, size: Size): MapProjection {
  const bounds = getCellBounds(centerCell);
  const margin = NEAR_RING_COUNT * (bounds.north - bounds.south);
  return fitProjection(
    { ...bounds, south: bounds.south - margin, north: bounds.north + margin },
    size,
  );
}

export function projectPoint(
  { size, center, pointsPerDegree }: MapProjection,
  { lat, lon }: Coordinates,
): Point {
  return {
    x: size.width / 2 + wrapLongitude(lon - center.lon) * pointsPerDegree.lon,
    y: size.height / 2 - (lat - center.lat) * pointsPerDegree.lat,
  };
}

export function projectBounds(projection: MapProjection, bounds: Bounds): Rectangle {
  return createCenteredRectangle(projectPoint(projection, getBoundsCenter(bounds)), {
    width: (bounds.east - bounds.west) * projection.pointsPerDegree.lon,
    height: (bounds.north - bounds.south) * projection.pointsPerDegree.lat,
  });
}

export function getVisibleBounds({ size, center, pointsPerDegree }: MapProjection): Bounds {
  const latMargin = size.height / 2 / pointsPerDegree.lat;
  const lonMargin = size.width / 2 / pointsPerDegree.lon;
  return {
    south: center.lat - latMargin,
    west: center.lon - lonMargin,
    north: center.lat + latMargin,
    east: center.lon + lonMargin,
  };
}

/** Returns the longest round distance that fits a scale bar. */
export function calculateMapScale(projection: MapProjection, unit: DistanceUnit): MapScale {
  const pointsPerUnit =
    (projection.pointsPerDegree.lat * convertToKilometers(1, unit)) / KILOMETERS_PER_DEGREE;
  const distance =
    SCALE_DISTANCES.filter((value) => value * pointsPerUnit <= MAX_SCALE_LENGTH).at(-1) ?? 1;
  return { distance, length: distance * pointsPerUnit };
}
