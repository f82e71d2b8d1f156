import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { SEVERITIES, SEVERITY_LABELS, type Severity, type SeverityCounts } from "@/domain/severity";
import { useFontScale } from "@/hooks/ui/useFontScale";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { AppText } from "./AppText";
import { SeverityMark } from "./SeverityMark";

interface SeverityLegendProps {
  counts: SeverityCounts;
  fills?: Record<Severity, string>;
  textColor?: string;
}

export function SeverityLegend({ counts, fills, textColor }: SeverityLegendProps): ReactElement {
  const textStyle = textColor !== undefined && { color: textColor };
  const isCompact = useIsCompact();
  const gap = SPACING.xs * useFontScale();
  return (
    <View style={styles.legend}>
      {SEVERITIES.map((severity) => (
        <View key={severity} style={[styles.entry, { gap }, isCompact && styles.compactEntry]}>
          <SeverityMark severity={severity} size={10} color={fills?.[severity]} />
          <AppText variant="captionStrong" style={textStyle}>
            {counts[severity].toLocaleString()}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={textStyle}>
            {SEVERITY_LABELS[severity]}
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
  },
  entry: { flexDirection: "row", alignItems: "center" },
  compactEntry: { minWidth: "48%" },
});
