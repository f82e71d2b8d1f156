import { useWindowDimensions } from "react-native";

const MIN_TALL_HEIGHT = 700;

/** Returns whether the window has room, at the current text size, for large pictures and charts. */
export function useIsTall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_HEIGHT;
}
