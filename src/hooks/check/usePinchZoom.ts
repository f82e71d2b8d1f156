import { useState } from "react";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";

import { useServices } from "@/contexts/ServicesContext";

// Digital zoom beyond this is too blurred to use.
const MAX_MAGNIFICATION = 5;

export function usePinchZoom(): { zoom: number; pinchGesture: PinchGesture } {
  const { getCameraZoom } = useServices();
  const [magnification, setMagnification] = useState(1);
  const [pinchGesture] = useState(() =>
    Gesture.Pinch()
      .withTestId("zoom")
      .runOnJS(true)
      .onChange(({ scaleChange }) => {
        setMagnification((current) =>
          Math.min(MAX_MAGNIFICATION, Math.max(1, current * scaleChange)),
        );
      }),
  );
  return { zoom: getCameraZoom(magnification), pinchGesture };
}
