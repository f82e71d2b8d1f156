import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

/** Holds the main buttons of a screen, above the home bar. */
export function Footer({ style, ...viewProps }: ViewProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return <View style={[styles.footer, { backgroundColor, paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
