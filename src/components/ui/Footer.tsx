import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { ToastSlot } from "./ToastHost";

/** Holds the main buttons of a screen, above the home bar, and any toast above them. */
export function Footer({ style, children, ...viewProps }: ViewProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return (
    <View style={[styles.footer, { backgroundColor, paddingBottom }, style]} {...viewProps}>
      <ToastSlot />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
