import { useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/constants/layout";
import {
  clampTransform,
  MIN_SCALE,
  zoomAtFocus,
  type Point,
  type ZoomLayout,
  type ZoomTransform,
} from "@/domain/zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;
const CENTER: Point = { x: 0, y: 0 };
const UNZOOMED: ZoomTransform = { ...CENTER, scale: MIN_SCALE };

export interface PhotoZoom {
  /** The scale after the last completed gesture or `zoomTo`. */
  settledScale: number;
  zoomTo: (scale: number) => void;
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
}

/** Pinch, drag and double tap. They are off while `layout` is null. */
export function usePhotoZoom(
  layout: ZoomLayout | null,
  onZoomChange?: (isZoomed: boolean) => void,
): PhotoZoom {
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const transform = useSharedValue(UNZOOMED);
  const pinchStart = useSharedValue({ transform: UNZOOMED, focus: CENTER });
  const isZoomed = settledScale > MIN_SCALE;

  function keepInFrame(requestedTransform: ZoomTransform): ZoomTransform {
    "worklet";
    return layout ? clampTransform(requestedTransform, layout) : UNZOOMED;
  }

  function convertToFocus(x: number, y: number): Point {
    "worklet";
    return layout ? { x: x - layout.frame.width / 2, y: y - layout.frame.height / 2 } : CENTER;
  }

  function settleScale(scale: number): void {
    setSettledScale(scale);
    onZoomChange?.(scale > MIN_SCALE);
  }

  function zoomTo(scale: number, focus = CENTER): void {
    const target = keepInFrame(zoomAtFocus(transform.get(), scale, focus, focus));
    transform.set(withTiming({ ...target }, { duration: TRANSITION_DURATION_MS }));
    settleScale(target.scale);
  }

  const pinch = Gesture.Pinch()
    .enabled(layout !== null)
    .onStart(({ focalX, focalY }) => {
      pinchStart.set({ transform: transform.get(), focus: convertToFocus(focalX, focalY) });
    })
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When one finger lifts, iOS moves the focal point to the other.
      if (numberOfPointers < 2) return;
      const start = pinchStart.get();
      const focus = convertToFocus(focalX, focalY);
      const newScale = start.transform.scale * scale;
      transform.set(keepInFrame(zoomAtFocus(start.transform, newScale, start.focus, focus)));
    })
    .onEnd(() => scheduleOnRN(settleScale, transform.get().scale));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(keepInFrame({ x: x + changeX, y: y + changeY, scale }));
    });

  const doubleTap = Gesture.Tap()
    .enabled(layout !== null)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) =>
      scheduleOnRN(zoomTo, isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE, convertToFocus(x, y)),
    );

  return { settledScale, zoomTo, transform, gesture: Gesture.Simultaneous(pinch, drag, doubleTap) };
}
