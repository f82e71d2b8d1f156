import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/typography";

/** Returns the factor by which the app's text is scaled. The system's can exceed 3 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
