import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { Colors } from "@/constants/colors";
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from "@/constants/typography";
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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
