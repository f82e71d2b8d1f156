import { useState } from "react";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";

// expo-camera takes a fraction of the device's zoom range, whose far end is too blurred to use.
const MAX_ZOOM = 0.6;
const ZOOM_PER_DOUBLING = 0.2;

export function usePinchZoom(): { zoom: number; pinchGesture: PinchGesture } {
  const [zoom, setZoom] = useState(0);
  const [pinchGesture] = useState(() =>
    Gesture.Pinch()
      .withTestId("zoom")
      .runOnJS(true)
      .onChange(({ scaleChange }) => {
        const zoomChange = Math.log2(scaleChange) * ZOOM_PER_DOUBLING;
        setZoom((current) => Math.min(MAX_ZOOM, Math.max(0, current + zoomChange)));
      }),
  );
  return { zoom, pinchGesture };
}
