import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { SHADOWS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";

import { Touchable } from "./Touchable";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface PressableCardProps {
  /** Screen readers announce this in place of the card's content. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableCard({
  label,
  onPress,
  style,
  children,
}: PressableCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: RADII.card,
      padding: SPACING.lg,
      boxShadow: SHADOWS.card,
    },
  });
