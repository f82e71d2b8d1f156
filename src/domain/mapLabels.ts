import {
  areOverlapping,
  calculateBoundingRectangle,
  createCenteredRectangle,
  expandRectangle,
  isInsideCanvas,
  type Point,
  type Rectangle,
  type Size,
} from "./rectangles";

interface LabelRequest {
  text: string;
  anchor: Point;
}

export interface MapLabel extends LabelRequest {
  box: Rectangle;
  /** True for the first few, most important labels. */
  isLeading: boolean;
}

interface Obstacle {
  box: Rectangle;
  /** Whether a leading label may take its space, if it has no free position. */
  isCoverable: boolean;
}

interface LabelCanvas {
  size: Size;
  fontSize: number;
  obstacles: Obstacle[];
  /** Outlines and tinted cells, of which a label crosses as few as it can. */
  backgrounds: Rectangle[];
}

const MAX_LABEL_COUNT = 10;
/** In a city every cell has a mark, and a map that gave way to all of them would have no names. */
const LEADING_LABEL_COUNT = 5;
const LABEL_SPACING = 7;
const ANCHOR_SIZE = { width: 6, height: 6 };
const ANCHOR_GAP = 4;
const EDGE_MARGIN = 6;
const LINE_HEIGHT_RATIO = 1.1;

/** Upper bounds of the advance widths of Inter SemiBold, in em. SVG text cannot be measured first. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI .,'’‘]/, 0.3],
  [/[frt()/-]/, 0.44],
  [/[mwMWæœÆŒ]/, 0.98],
  [/\p{Lu}/u, 0.76],
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

function estimateTextSize(text: string, fontSize: number): Size {
  const widthInEm = Array.from(text).reduce(
    (sum, character) =>
      sum +
      (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
        DEFAULT_CHARACTER_WIDTH),
    0,
  );
  return { width: widthInEm * fontSize, height: LINE_HEIGHT_RATIO * fontSize };
}

export function createAnchorBox(anchor: Point): Rectangle {
  return createCenteredRectangle(anchor, ANCHOR_SIZE);
}

/** Returns the positions around `anchor`, the most legible first. */
function listCandidateBoxes({ x, y }: Point, size: Size): Rectangle[] {
  const dx = size.width / 2 + ANCHOR_GAP;
  const dy = size.height / 2 + ANCHOR_GAP;
  const cornerDx = size.width / 2 - ANCHOR_GAP;
  const offsets: [number, number][] = [
    [0, -dy],
    [0, dy],
    [dx, 0],
    [-dx, 0],
    [cornerDx, -dy],
    [-cornerDx, -dy],
    [cornerDx, dy],
    [-cornerDx, dy],
    [0, -dy - 2 * ANCHOR_GAP],
    [0, dy + 2 * ANCHOR_GAP],
  ];
  return offsets.map(([offsetX, offsetY]) =>
    createCenteredRectangle({ x: x + offsetX, y: y + offsetY }, size),
  );
}

function positionLabel(
  { text, anchor }: LabelRequest,
  placedLabels: MapLabel[],
  { size, fontSize, obstacles, backgrounds }: LabelCanvas,
): MapLabel | undefined {
  const isLeading = placedLabels.length < LEADING_LABEL_COUNT;
  const reservedBoxes = placedLabels
    .flatMap((label) => [label.box, createAnchorBox(label.anchor)])
    .map((box) => expandRectangle(box, LABEL_SPACING));
  const anchorBox = createAnchorBox(anchor);
  if (!isInsideCanvas(expandRectangle(anchorBox, ANCHOR_GAP), size)) return undefined;
  if (reservedBoxes.some((box) => areOverlapping(box, anchorBox))) return undefined;

  const candidateBoxes = listCandidateBoxes(anchor, estimateTextSize(text, fontSize));
  const candidateBounds = calculateBoundingRectangle(candidateBoxes);
  const nearbyObstacles = obstacles.filter(({ box }) => areOverlapping(box, candidateBounds));
  const [best] = candidateBoxes
    .filter((box) => isInsideCanvas(expandRectangle(box, EDGE_MARGIN), size))
    .filter((box) => !reservedBoxes.some((reservedBox) => areOverlapping(box, reservedBox)))
    .map((box) => ({
      box,
      covered: nearbyObstacles.filter((obstacle) => areOverlapping(box, obstacle.box)),
    }))
    .filter(({ covered }) => covered.every(({ isCoverable }) => isLeading && isCoverable))
    .map(({ box, covered }) => ({
      box,
      coveredCount: covered.length,
      crossingCount: backgrounds.filter((background) => areOverlapping(box, background)).length,
    }))
    .sort(
      (first, second) =>
        first.coveredCount - second.coveredCount || first.crossingCount - second.crossingCount,
    );
  return best && { text, anchor, box: best.box, isLeading };
}

/** Positions `requests` greedily, in their order, and leaves out those that have no room. */
export function positionLabels(requests: LabelRequest[], canvas: LabelCanvas): MapLabel[] {
  const labels: MapLabel[] = [];
  for (const request of requests) {
    const label = positionLabel(request, labels, canvas);
    if (label) labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
