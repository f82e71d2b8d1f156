import Ionicons from "@expo/vector-icons/Ionicons";

import interBold from "@assets/fonts/Inter-Bold.ttf";
import interMedium from "@assets/fonts/Inter-Medium.ttf";
import interRegular from "@assets/fonts/Inter-Regular.ttf";
import interSemiBold from "@assets/fonts/Inter-SemiBold.ttf";

import { FONT_FAMILIES } from "./typography";

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: interRegular,
  [FONT_FAMILIES.medium]: interMedium,
  [FONT_FAMILIES.semibold]: interSemiBold,
  [FONT_FAMILIES.bold]: interBold,
};
