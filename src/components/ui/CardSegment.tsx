import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for a virtualized list, whose rows cannot share a `ListGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast ? styles.last : styles.continued]}
    >
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    segment: { paddingHorizontal: 12, backgroundColor: colors.card },
    first: { paddingTop: 2, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: {
      paddingBottom: 2,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    // Rows at fractional offsets would leave a seam, so each extends under the next.
    continued: { paddingBottom: 1, marginBottom: -1 },
    divider: { height: 1, backgroundColor: colors.border },
  });
