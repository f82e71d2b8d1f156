import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { SHADOWS } from "@/constants/colors";
import { GUTTER, RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface ToastMessageProps {
  message: string | undefined;
  isVisible: boolean;
  isError?: boolean;
}

function ToastMessage({ message, isVisible, isError }: ToastMessageProps): ReactElement | null {
  const { colors } = useTheme();
  if (!message) return null;
  const color = isError ? "onError" : "onInverseSurface";
  const backgroundColor = isError ? colors.error : colors.inverseSurface;
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, { backgroundColor }]}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={colors[color]} />
      <AppText variant="label" color={color}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastMessage message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastMessage message={text1} isVisible={isVisible} isError />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    // Touches pass through, so a toast never blocks the header buttons beneath it.
    <View style={styles.host}>
      <Toast config={TOAST_CONFIG} topOffset={top + SPACING.sm} visibilityTime={2500} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.summary,
    boxShadow: SHADOWS.floating,
    pointerEvents: "none",
  },
});
