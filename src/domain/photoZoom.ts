// These run on the UI thread, inside gesture callbacks.

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;

/** The share of the width that a drag must cover to change the page. */
const SWIPE_THRESHOLD = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.2;

export function clampScale(scale: number): number {
  "worklet";
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
}

/** Limits `offset` so that a photo of `length`, zoomed by `scale`, still covers its frame. */
export function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns 1 for a swipe to the next page, -1 for the previous one, and 0 for a short drag. */
export function calculatePageStep(translation: number, velocity: number, width: number): number {
  "worklet";
  const distance = translation + velocity * VELOCITY_PROJECTION_SECONDS;
  return Math.abs(distance) < width * SWIPE_THRESHOLD ? 0 : -Math.sign(distance);
}
