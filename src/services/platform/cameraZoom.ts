import { Platform } from "react-native";

// expo-camera does not report the camera's maximum magnification, so these are typical values.
const ANDROID_MAX_MAGNIFICATION = 8;
const IOS_MAX_MAGNIFICATION = 32;

/**
 * Converts `magnification` to expo-camera's `zoom`. iOS magnifies by `maximum ** zoom`. Android
 * magnifies by `maximum * zoom`, and so ignores each `zoom` below `1 / maximum`.
 */
export function getCameraZoom(magnification: number): number {
  if (magnification === 1) return 0;
  return Platform.OS === "android"
    ? magnification / ANDROID_MAX_MAGNIFICATION
    : Math.log2(magnification) / Math.log2(IOS_MAX_MAGNIFICATION);
}
