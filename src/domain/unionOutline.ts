import { calculateDistanceToRectangle, type Point, type Rectangle } from "./rectangles";

type Edge = [start: Point, end: Point];

/** Returns the intervals between the distinct `values`, rounded so that shared borders coincide. */
function listIntervals(values: number[]): [number, number][] {
  const stops = [...new Set(values.map((value) => Math.round(100 * value) / 100))].sort(
    (first, second) => first - second,
  );
  return stops.slice(1).map((end, index) => [stops[index] ?? end, end]);
}

function areEqual(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** Cuts the union into tiles along every border, and keeps the edges that no two tiles share. */
function listBoundaryEdges(boxes: Rectangle[]): Edge[] {
  const columns = listIntervals(boxes.flatMap(({ x, width }) => [x, x + width]));
  const rows = listIntervals(boxes.flatMap(({ y, height }) => [y, y + height]));
  const edges = rows.flatMap(([top, bottom]) =>
    columns.flatMap(([left, right]): Edge[] => {
      const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
      if (boxes.every((box) => calculateDistanceToRectangle(center, box) > 0)) return [];
      const [topLeft, topRight] = [
        { x: left, y: top },
        { x: right, y: top },
      ];
      const [bottomLeft, bottomRight] = [
        { x: left, y: bottom },
        { x: right, y: bottom },
      ];
      return [
        [topLeft, topRight],
        [topRight, bottomRight],
        [bottomRight, bottomLeft],
        [bottomLeft, topLeft],
      ];
    }),
  );
  return edges.filter(
    ([start, end]) => !edges.some((other) => areEqual(other[0], end) && areEqual(other[1], start)),
  );
}

/** Removes the edges of the loop that starts at `edge` from `edges`, and returns its points. */
function extractLoop(edge: Edge, edges: Set<Edge>): Point[] {
  edges.delete(edge);
  const [start, end] = edge;
  const nextEdge = [...edges].find(([nextStart]) => areEqual(nextStart, end));
  return [start, ...(nextEdge ? extractLoop(nextEdge, edges) : [])];
}

function isCorner(_point: Point, index: number, loop: Point[]): boolean {
  const [previous, next] = [loop.at(index - 1), loop.at((index + 1) % loop.length)];
  return previous?.x !== next?.x && previous?.y !== next?.y;
}

/** Returns the clockwise corners of each outline around the union of `boxes`. */
export function listUnionOutlines(boxes: Rectangle[]): Point[][] {
  const edges = new Set(listBoundaryEdges(boxes));
  const outlines: Point[][] = [];
  // A Set's iterator skips the edges that an earlier loop has removed.
  for (const edge of edges) outlines.push(extractLoop(edge, edges).filter(isCorner));
  return outlines;
}
