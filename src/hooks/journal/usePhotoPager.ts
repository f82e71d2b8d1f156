import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/constants/layout";
import { calculatePageStep, clampOffset, clampScale, MIN_SCALE } from "@/domain/photoZoom";

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: TRANSITION_DURATION_MS };

export interface PhotoPager {
  pageIndex: number;
  /** The scale after the last completed gesture or button press. */
  settledScale: number;
  showPage: (pageIndex: number) => void;
  zoomTo: (scale: number) => void;
  gesture: ComposedGesture;
  /** In pages. It is fractional during a swipe. */
  position: SharedValue<number>;
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

/** Pages and zooms full-screen photos. A drag moves a zoomed photo, and otherwise turns the page. */
export function usePhotoPager(pageCount: number, initialPageIndex: number): PhotoPager {
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const position = useSharedValue(initialPageIndex);
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isZoomed = settledScale > MIN_SCALE;

  function zoomTo(requestedScale: number): void {
    const newScale = clampScale(requestedScale);
    setSettledScale(newScale);
    scale.set(withTiming(newScale, TIMING));
    offsetX.set(withTiming(clampOffset(offsetX.get(), width, newScale), TIMING));
    offsetY.set(withTiming(clampOffset(offsetY.get(), height, newScale), TIMING));
  }

  function showPage(requestedIndex: number): void {
    const newIndex = Math.min(Math.max(requestedIndex, 0), pageCount - 1);
    setPageIndex(newIndex);
    position.set(withTiming(newIndex, TIMING));
    if (newIndex !== pageIndex) zoomTo(MIN_SCALE);
  }

  const pinch = Gesture.Pinch()
    .withTestId("photoPinch")
    .onUpdate((event) => scale.set(clampScale(settledScale * event.scale)))
    .onEnd((event) => scheduleOnRN(zoomTo, settledScale * event.scale));

  const swipe = Gesture.Pan()
    .withTestId("photoSwipe")
    .enabled(!isZoomed)
    .maxPointers(1)
    .onUpdate(({ translationX }) => position.set(pageIndex - translationX / width))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = isCompleted ? calculatePageStep(translationX, velocityX, width) : 0;
      scheduleOnRN(showPage, pageIndex + step);
    });

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => scheduleOnRN(zoomTo, isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE));

  const gesture = Gesture.Simultaneous(pinch, swipe, drag, doubleTap);
  return { pageIndex, settledScale, showPage, zoomTo, gesture, position, scale, offsetX, offsetY };
}
