import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { LeafDiagram } from "@/components/ui/Illustration";
import { RADII, SPACING, TRANSITION_DURATION_MS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import {
  calculateConfidence,
  calculateStatus,
  countLeavesAtStatus,
  getConfidenceLabel,
  LEAF_INDEXES,
  type LeafSeverities,
} from "@/domain/checkResult";
import { SEVERITY_LABELS } from "@/domain/severity";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

const MAX_FONT_SCALE_WITH_DIAGRAM = 1.5;

interface ResultCardProps {
  plantName: string;
  leaves: LeafSeverities;
}

export function ResultCard({ plantName, leaves }: ResultCardProps): ReactElement {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const status = calculateStatus(leaves);
  const { container, text: color } = useTheme().severityColors[status];
  const confidence = calculateConfidence(leaves);
  const leafCount = countLeavesAtStatus(leaves);
  const confidenceText = `${getConfidenceLabel(confidence)} confidence (${confidence.toFixed(2)})`;
  const agreementText = `${leafCount} of ${leaves.length} leaves at this level`;

  return (
    <Animated.View
      accessible
      role="summary"
      aria-label={[plantName, SEVERITY_LABELS[status], confidenceText, agreementText].join(", ")}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[styles.card, { backgroundColor: container }]}
    >
      {fontScale <= MAX_FONT_SCALE_WITH_DIAGRAM && (
        <LeafDiagram severity={status} height={isCompact ? 76 : 100} />
      )}
      <View style={styles.text}>
        <AppText numberOfLines={2} style={{ color }}>
          {plantName}
        </AppText>
        <AppText variant="title" style={{ color }}>
          {SEVERITY_LABELS[status]}
        </AppText>
        <AppText variant="label" style={{ color }}>
          {confidenceText}
        </AppText>
        <View style={styles.agreement}>
          <View style={styles.meter}>
            {LEAF_INDEXES.map((index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  { backgroundColor: color },
                  index > leafCount && styles.emptySegment,
                ]}
              />
            ))}
          </View>
          <AppText variant="caption" style={{ color }}>
            {agreementText}
          </AppText>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2 },
  agreement: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  meter: { flexDirection: "row", gap: 3 },
  segment: { width: 15, height: 6, borderRadius: RADII.pill },
  emptySegment: { opacity: 0.25 },
});
