// These run on the UI thread, inside gesture callbacks.

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;

export interface Size {
  width: number;
  height: number;
}

/** Relative to the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** A photo is scaled about its centre, which then lies at (`x`, `y`). */
export interface ZoomTransform extends Point {
  scale: number;
}

/** The photo is fitted inside the frame at a scale of 1. */
export interface ZoomLayout {
  frame: Size;
  photo: Size;
}

function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** On each axis, the result covers the frame with the photo, or centres a photo too small to. */
export function clampTransform(
  { x, y, scale }: ZoomTransform,
  { frame, photo }: ZoomLayout,
): ZoomTransform {
  "worklet";
  const displayScale = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const maxX = Math.max(photo.width * displayScale - frame.width, 0) / 2;
  const maxY = Math.max(photo.height * displayScale - frame.height, 0) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Zooms from `start` to `requestedScale`, and moves what lay under `startFocus` to `focus`. */
export function zoomAtFocus(
  start: ZoomTransform,
  requestedScale: number,
  startFocus: Point,
  focus: Point,
): ZoomTransform {
  "worklet";
  const scale = clamp(requestedScale, MIN_SCALE, MAX_SCALE);
  const ratio = scale / start.scale;
  return {
    x: focus.x - (startFocus.x - start.x) * ratio,
    y: focus.y - (startFocus.y - start.y) * ratio,
    scale,
  };
}
