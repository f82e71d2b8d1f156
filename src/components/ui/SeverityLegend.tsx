import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OVERLAY_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { SEVERITIES, SEVERITY_LABELS, type Severity, type SeverityCounts } from "@/domain/severity";
import { useFontScale } from "@/hooks/ui/useFontScale";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { AppText } from "./AppText";
import { SeverityMark } from "./SeverityMark";

interface SeverityLegendProps {
  counts: SeverityCounts;
  /** Adds an entry with a ring. For use on the forest gradient. */
  uncheckedCount?: number;
  fills?: Record<Severity, string>;
  textColor?: string;
}

export function SeverityLegend({
  counts,
  uncheckedCount = 0,
  fills,
  textColor,
}: SeverityLegendProps): ReactElement {
  const textStyle = textColor !== undefined && { color: textColor };
  const isCompact = useIsCompact();
  const gap = SPACING.xs * useFontScale();
  const entries = SEVERITIES.map((severity) => ({
    mark: <SeverityMark severity={severity} size={10} color={fills?.[severity]} />,
    count: counts[severity],
    label: SEVERITY_LABELS[severity],
  }));
  if (uncheckedCount > 0) {
    entries.push({
      mark: <View style={styles.ring} />,
      count: uncheckedCount,
      label: "Not checked",
    });
  }
  return (
    <View style={styles.legend}>
      {entries.map(({ mark, count, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${count} ${label}`}
          style={[styles.entry, { gap }, isCompact && styles.compactEntry]}
        >
          {mark}
          <AppText variant="captionStrong" style={textStyle}>
            {count.toLocaleString()}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={textStyle}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.xs,
    columnGap: SPACING.sm,
  },
  entry: { flexDirection: "row", alignItems: "center" },
  ring: {
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.textSecondary,
  },
  compactEntry: { minWidth: "48%" },
});
