import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";

import { RADII } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";
import { useHaptics } from "@/hooks/device/useHaptics";

import { Touchable } from "./Touchable";

/** In a narrower window, at the current text size, a label would not fit one of four columns. */
const MIN_FOUR_COLUMN_WIDTH = 320;

interface OptionTileProps {
  role: "checkbox" | "radio";
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pictured choice. In a wrapping row, tiles form four columns, or two where those do not fit. */
export function OptionTile(props: OptionTileProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const haptics = useHaptics();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? "40%" : "20%";
  return (
    <Touchable
      role={props.role}
      aria-label={props.label}
      aria-checked={props.isSelected}
      onPress={() => {
        haptics.playSelection();
        props.onPress();
      }}
      style={[styles.tile, { flexBasis }, props.isSelected && styles.selectedTile, props.style]}
    >
      {props.children}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: "center",
      borderWidth: 2,
      borderRadius: RADII.input,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  });
