import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { getCenterCell } from "@/domain/cells";
import { formatCellSize, formatCenterName, type ReferenceFrame } from "@/domain/regionText";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

export function MapLegend({ frame: { area, unit } }: { frame: ReferenceFrame }): ReactElement {
  const { colors } = useTheme();
  // The name of a typed area is too long to share a row with the size.
  const isStacked = useIsCompact() || area.source === "typed";
  const sizeText = (
    <AppText variant="caption" color="textSecondary" style={isStacked && styles.fullRow}>
      Each square is {formatCellSize(getCenterCell(area.geohash), unit)}
    </AppText>
  );
  return (
    <View accessible style={styles.legend}>
      <View style={styles.entry}>
        <View style={[styles.centerMark, { borderColor: colors.text }]} />
        <AppText variant="caption" color="textSecondary">
          {formatCenterName(area)}
        </AppText>
      </View>
      {!isStacked && sizeText}
      <View style={styles.entry}>
        <Icon name="arrow-up" color={colors.textSecondary} size={14} />
        <AppText variant="caption" color="textSecondary">
          North
        </AppText>
      </View>
      {isStacked && sizeText}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 2,
  },
  fullRow: { width: "100%" },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  centerMark: { width: 13, height: 13, marginRight: 2, borderRadius: 4, borderWidth: 2 },
});
