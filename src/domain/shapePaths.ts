import { expandRectangle, getRectangleCenter, type Point, type Rectangle } from "./rectangles";
import { Severity } from "./severity";

// SVG path data. Joined paths are drawn as one element, and so as one native view.

export function createRoundedRectanglePath(box: Rectangle, maxRadius: number): string {
  const radius = Math.min(maxRadius, box.width / 2, box.height / 2);
  const [width, height] = [box.width - 2 * radius, box.height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${box.x + radius} ${box.y}`,
    `h${width}${arc} ${radius} ${radius}`,
    `v${height}${arc} ${-radius} ${radius}`,
    `h${-width}${arc} ${-radius} ${-radius}`,
    `v${-height}${arc} ${radius} ${-radius}Z`,
  ].join("");
}

export function createCirclePath(box: Rectangle): string {
  return createRoundedRectanglePath(box, Infinity);
}

/** Returns the point `distance` from `start` towards `end`, at most halfway. */
function formatPointTowards(start: Point, end: Point, distance: number): string {
  const share = Math.min(distance / Math.hypot(end.x - start.x, end.y - start.y), 0.5);
  return `${start.x + share * (end.x - start.x)} ${start.y + share * (end.y - start.y)}`;
}

export function createRoundedPolygonPath(corners: Point[], radius: number): string {
  const curves = corners.map((corner, index) => {
    const start = formatPointTowards(corner, corners.at(index - 1) ?? corner, radius);
    const end = formatPointTowards(
      corner,
      corners.at((index + 1) % corners.length) ?? corner,
      radius,
    );
    return `${start}Q${corner.x} ${corner.y} ${end}`;
  });
  return `M${curves.join("L")}Z`;
}

/** Returns rising diagonals across `box`, `spacing` apart along its edges. */
export function createHatchPath({ x, y, width, height }: Rectangle, spacing: number): string {
  let path = "";
  for (let offset = spacing; offset < width + height; offset += spacing) {
    const [startY, endX] = [Math.min(offset, height), Math.min(offset, width)];
    path += `M${x + offset - startY} ${y + startY}L${x + endX} ${y + offset - endX}`;
  }
  return path;
}

/** Returns the borders of the cells of `cellBox`'s size that fill `gridBox`. */
export function createGridPath(gridBox: Rectangle, cellBox: Rectangle): string {
  const listOffsets = (length: number, step: number) =>
    Array.from({ length: Math.round(length / step) + 1 }, (_, index) => index * step);
  const { x, y, width, height } = gridBox;
  return [
    ...listOffsets(width, cellBox.width).map((offset) => `M${x + offset} ${y}v${height}`),
    ...listOffsets(height, cellBox.height).map((offset) => `M${x} ${y + offset}h${width}`),
  ].join("");
}

/** A mark's path leaves room in its square for a stroke of this share of the side. */
export const MARK_STROKE_RATIO = 0.13;

/** Circle, square, diamond and triangle, so that colour never carries a severity alone. */
export function createMarkPath(severity: Severity, box: Rectangle): string {
  const { x, y } = getRectangleCenter(box);
  const unit = box.width / 12;
  const createPolygonPath = (...points: [number, number][]) =>
    `M${points.map(([dx, dy]) => `${x + dx * unit} ${y + dy * unit}`).join("L")}Z`;
  switch (severity) {
    case Severity.Healthy:
      return createCirclePath(expandRectangle(box, -1.6 * unit));
    case Severity.Watch:
      return createRoundedRectanglePath(expandRectangle(box, -2.2 * unit), 0.2 * unit);
    case Severity.Treat:
      return createPolygonPath([0, -5], [5, 0], [0, 5], [-5, 0]);
    case Severity.Critical:
      return createPolygonPath([0, -4.4], [5, 4.2], [-5, 4.2]);
  }
}
