import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, RADII, SPACING, TRANSITION_DURATION_MS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { hideToast, registerToastSlot, useToastStore, type Toast } from "@/hooks/ui/toast";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

// A toast takes a row of the layout instead of lying over it, so it never covers anything.

const VISIBILITY_MS: Record<Toast["type"], number> = { success: 2500, error: 6000 };
const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS);

function ToastRow({ style }: { style?: ViewStyle }): ReactElement | null {
  const { colors } = useTheme();
  const toast = useToastStore((state) => state.toast);
  if (toast === null) return null;
  const isError = toast.type === "error";
  const color = isError ? "onError" : "onInverseSurface";
  const backgroundColor = isError ? colors.error : colors.inverseSurface;
  return (
    <View style={[{ backgroundColor: colors.background }, style]}>
      <Animated.View entering={FADE_IN} style={[styles.toast, { backgroundColor }]}>
        <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={colors[color]} />
        <AppText variant="label" color={color}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

/** Shows the toast while its screen is focused. Put it above a bottom bar, which then stays put. */
export function ToastSlot({ isInset = false }: { isInset?: boolean }): ReactElement | null {
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? registerToastSlot() : undefined), [isFocused]);
  return isFocused ? <ToastRow style={isInset ? styles.insetRow : undefined} /> : null;
}

/** Times each toast, and shows it at the window's bottom edge if the screen has no slot. */
export function ToastHost(): ReactElement | null {
  const { toast, slotCount } = useToastStore();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  useEffect(() => {
    if (toast === null) return;
    const timeout = setTimeout(hideToast, VISIBILITY_MS[toast.type]);
    return () => clearTimeout(timeout);
  }, [toast]);
  useEffect(() => hideToast, []);
  return slotCount === 0 ? <ToastRow style={{ ...styles.insetRow, paddingBottom }} /> : null;
}

const styles = StyleSheet.create({
  insetRow: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
});
