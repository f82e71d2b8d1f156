import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { Colors } from "@/constants/colors";
import {
  MAX_FONT_SCALE,
  REDUCED_MAX_FONT_SCALES,
  TYPOGRAPHY,
  type TextVariant,
} from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
