import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";

interface ProgressTrackProps {
  completedCount: number;
  totalCount: number;
}

/** The bar alone. Its parent has the `progressbar` role and the label. */
export function ProgressTrack({ completedCount, totalCount }: ProgressTrackProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { flex: completedCount / Math.max(totalCount, 1) }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      height: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.neutralContainer,
    },
    fill: { borderRadius: RADII.pill, backgroundColor: colors.primary },
  });
