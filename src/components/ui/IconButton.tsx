import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { OVERLAY_COLORS, SHADOWS } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** "overlay" is for use on a photo or the camera preview. */
  variant?: "card" | "overlay" | "plain" | "primary" | "tonal";
  /** Replaces the icon colour of `variant`. */
  color?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "card",
  color: customColor,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { color: variantColor, ...fillStyle } = {
    card: { color: colors.text, backgroundColor: colors.card, boxShadow: SHADOWS.card },
    overlay: { color: OVERLAY_COLORS.text, backgroundColor: OVERLAY_COLORS.control },
    plain: { color: colors.textSecondary },
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
  }[variant];
  const color = customColor ?? variantColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, fillStyle]}
    >
      <View style={isDisabled && styles.disabledIcon}>
        {isLoading ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          <Icon name={icon} color={color} size={22} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  disabledIcon: { opacity: 0.35 },
});
