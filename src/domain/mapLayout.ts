import { getCellBounds, getCenterCell, getQueryBounds, getQueryPrefix } from "./cells";
import { createAnchorBox, positionLabels, type MapLabel } from "./mapLabels";
import { projectBounds, projectPoint, type MapProjection } from "./mapProjection";
import {
  areOverlapping,
  calculateDistanceToRectangle,
  containsRectangle,
  createCenteredRectangle,
  expandRectangle,
  getRectangleCenter,
  type Point,
  type Rectangle,
} from "./rectangles";
import { listOutlinedBlocks, type RegionAlert } from "./regionAlert";
import { getGroupSeverity, MIN_GROUP_SIZE, type Region } from "./regions";
import { Severity } from "./severity";
import type { Bounds, Town } from "./towns";

export interface MapContent {
  centerCell: string;
  /** What the response covers. Nothing is known outside it. */
  queryBounds: Bounds;
  regions: Region[];
  alert: RegionAlert | null;
}

export interface MapCell {
  region: Region;
  box: Rectangle;
}

interface MapMark {
  severity: Severity;
  box: Rectangle;
}

export interface MapLayout {
  queryBox: Rectangle;
  /** Whether more than a thin margin of the map lies outside `queryBox`. */
  hasOutside: boolean;
  centerBox: Rectangle;
  alertBoxes: Rectangle[];
  cells: MapCell[];
  marks: MapMark[];
  labels: MapLabel[];
  townDots: Point[];
}

export const MAX_MARK_SIZE = 21;
/** A smaller shape cannot be told from the others. Only a narrower cell makes it so. */
const MIN_MARK_SIZE = 10;
/** A mark grows with the logarithm of its total, up to this one. */
const FULL_SIZE_TOTAL = 30;
/** With fewer marks in view, names find room between them. */
const DENSE_MARK_COUNT = 60;
/** A cell that reaches less far into the view is left out, since it would look like a fault. */
const MIN_VISIBLE_CELL_SIZE = 6;
/** Half of the smallest target size, since a cell can be narrower than a finger. */
const MAX_TAP_DISTANCE = 22;

export function createBlankMapContent(geohash: string): MapContent {
  const queryBounds = getQueryBounds(getQueryPrefix(geohash));
  return { centerCell: getCenterCell(geohash), queryBounds, regions: [], alert: null };
}

function listMarks(cells: MapCell[]): MapMark[] {
  return cells.flatMap(({ region, box }) => {
    const severity = getGroupSeverity(region);
    if (severity === null) return [];
    const total = region.type === "counted" ? region.total : MIN_GROUP_SIZE;
    const growth = Math.min(Math.log(total) / Math.log(FULL_SIZE_TOTAL), 1);
    const maxSize = Math.min(0.75 * box.width, MAX_MARK_SIZE);
    const minSize = Math.min(maxSize, MIN_MARK_SIZE);
    const size = minSize + (maxSize - minSize) * growth;
    return {
      severity,
      box: createCenteredRectangle(getRectangleCenter(box), { width: size, height: size }),
    };
  });
}

function listEdges(box: Rectangle): Rectangle[] {
  return [
    { ...box, width: 0 },
    { ...box, height: 0 },
    { ...box, x: box.x + box.width, width: 0 },
    { ...box, y: box.y + box.height, height: 0 },
  ];
}

/** `towns` is in the order of importance. A name covers only a mild mark of a dense map. */
export function calculateMapLayout(
  { centerCell, queryBounds, regions, alert }: MapContent,
  projection: MapProjection,
  towns: Town[],
  fontSize: number,
): MapLayout {
  const { size } = projection;
  const canvas = { x: 0, y: 0, ...size };
  const centerBox = projectBounds(projection, getCellBounds(centerCell));
  const alertBoxes = (alert ? listOutlinedBlocks(alert) : []).map(({ geohash, ringCount }) =>
    projectBounds(projection, getCellBounds(geohash, ringCount)),
  );
  const cells = regions
    .map((region) => ({ region, box: projectBounds(projection, getCellBounds(region.geohash)) }))
    .filter(({ box }) => areOverlapping(box, expandRectangle(canvas, -MIN_VISIBLE_CELL_SIZE)));
  const allMarks = listMarks(cells);
  const isDense = allMarks.length >= DENSE_MARK_COUNT;

  const labels = positionLabels(
    towns.map((town) => ({ text: town.name, anchor: projectPoint(projection, town) })),
    {
      size,
      fontSize,
      obstacles: allMarks.map(({ box, severity }) => ({
        box,
        isCoverable: isDense && severity < Severity.Treat,
      })),
      backgrounds: [
        ...[centerBox, ...alertBoxes].flatMap(listEdges),
        ...cells.map(({ box }) => box),
      ],
    },
  );
  const marks = allMarks.filter((mark) => !labels.some(({ box }) => areOverlapping(box, mark.box)));
  // A dot would distort the shape of a mark, which then stands for the town's position.
  const townDots = labels
    .map(({ anchor }) => anchor)
    .filter((anchor) => !marks.some(({ box }) => areOverlapping(box, createAnchorBox(anchor))));

  const queryBox = projectBounds(projection, queryBounds);
  const hasOutside = !containsRectangle(expandRectangle(queryBox, MAX_MARK_SIZE), canvas);
  return { queryBox, hasOutside, centerBox, alertBoxes, cells, marks, labels, townDots };
}

/** Returns the cell under `point`, or else the nearest one within a finger's radius. */
export function findTappedCell(cells: MapCell[], point: Point): MapCell | null {
  const [nearest] = cells
    .map((cell) => ({ cell, distance: calculateDistanceToRectangle(point, cell.box) }))
    .filter(({ distance }) => distance <= MAX_TAP_DISTANCE)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.cell ?? null;
}
