/** Screen geometry in points, with y growing downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function createCenteredRectangle({ x, y }: Point, { width, height }: Size): Rectangle {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getRectangleCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** A negative `margin` shrinks the rectangle. */
export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function isInsideCanvas(rectangle: Rectangle, size: Size): boolean {
  return containsRectangle({ x: 0, y: 0, ...size }, rectangle);
}

/** Returns 0 for a point inside the rectangle. */
export function calculateDistanceToRectangle(point: Point, rectangle: Rectangle): number {
  const center = getRectangleCenter(rectangle);
  return Math.hypot(
    Math.max(Math.abs(point.x - center.x) - rectangle.width / 2, 0),
    Math.max(Math.abs(point.y - center.y) - rectangle.height / 2, 0),
  );
}

export function calculateBoundingRectangle(boxes: Rectangle[]): Rectangle {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}
