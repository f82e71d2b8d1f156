import { Platform } from "react-native";

import { getCameraZoom } from "./cameraZoom";

/** The magnification that expo-camera's native code sets for `zoom`, on a typical camera. */
function getNativeMagnification(zoom: number): number {
  return Platform.OS === "android" ? Math.max(1, zoom * 8) : 32 ** zoom;
}

test.each([1.05, 1.5, 5])("a pinch to %d times magnifies as much", (magnification) => {
  expect(getNativeMagnification(getCameraZoom(magnification))).toBeCloseTo(magnification);
});

test("no magnification is zoom 0, which is the full view on every camera", () => {
  expect(getCameraZoom(1)).toBe(0);
});
