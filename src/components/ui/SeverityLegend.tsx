import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { SEVERITIES, SEVERITY_LABELS, type Severity, type SeverityCounts } from "@/domain/severity";

import { AppText } from "./AppText";
import { SeverityMark } from "./SeverityMark";

interface SeverityLegendProps {
  counts: SeverityCounts;
  fills?: Record<Severity, string>;
  textColor?: string;
}

export function SeverityLegend({ counts, fills, textColor }: SeverityLegendProps): ReactElement {
  const textStyle = textColor !== undefined && { color: textColor };
  // Two pairs, so that a narrow legend wraps into two even lines.
  const pairs = [SEVERITIES.slice(0, 2), SEVERITIES.slice(2)];
  return (
    <View style={styles.legend}>
      {pairs.map((pair) => (
        <View key={pair.join()} style={styles.pair}>
          {pair.map((severity) => (
            <View key={severity} style={styles.entry}>
              <SeverityMark severity={severity} size={10} color={fills?.[severity]} />
              <AppText variant="caption" color="textSecondary" style={textStyle}>
                <AppText variant="captionStrong" style={textStyle}>
                  {counts[severity].toLocaleString()}
                </AppText>{" "}
                {SEVERITY_LABELS[severity]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: SPACING.xs },
  pair: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
  },
  entry: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
