import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { Colors } from "@/constants/colors";
import { MIN_TARGET_SIZE, PRIMARY_BUTTON_HEIGHT, RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonColors {
  foreground: keyof Colors;
  background?: keyof Colors;
}

type ButtonVariant = "primary" | "secondary" | "danger" | "text" | "dangerText";

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "onPrimaryContainer", background: "primaryContainer" },
  danger: { foreground: "onError", background: "error" },
  text: { foreground: "primary" },
  dangerText: { foreground: "error" },
};

const DISABLED_COLORS: ButtonColors = {
  foreground: "textSecondary",
  background: "neutralContainer",
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "primary",
  size = "large",
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const fillStyle = background ? { backgroundColor: colors[background] } : styles.unfilled;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fillStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && (
        <Icon name={icon} color={colors[foreground]} size={size === "large" ? 20 : 18} />
      )}
      <AppText variant={size === "large" ? "subheading" : "label"} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: PRIMARY_BUTTON_HEIGHT, paddingHorizontal: SPACING.xxl, gap: SPACING.sm },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  unfilled: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: SPACING.xs },
});
