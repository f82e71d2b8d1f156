import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SEVERITY_ICONS } from "@/components/ui/SeverityBadge";
import { RADII, SPACING, TRANSITION_DURATION_MS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import {
  calculateConfidence,
  calculateStatus,
  countLeavesAtStatus,
  getConfidenceLabel,
  type LeafSeverities,
} from "@/domain/checkResult";
import { SEVERITY_LABELS, type Severity } from "@/domain/severity";
import { capitalizeText } from "@/domain/text";
import { useFontScale } from "@/hooks/ui/useFontScale";

interface CheckResultCardProps {
  leaves: LeafSeverities;
  /** The status of the plant's previous check, or null if it has none. */
  previousStatus: Severity | null;
}

function formatChange(status: Severity, previousStatus: Severity | null): string {
  if (previousStatus === null) return "first check";
  return status === previousStatus ? "as before" : `was ${SEVERITY_LABELS[previousStatus]}`;
}

export function CheckResultCard({ leaves, previousStatus }: CheckResultCardProps): ReactElement {
  const isStacked = useFontScale() > 1.15;
  const status = calculateStatus(leaves);
  const { container, text: color } = useTheme().severityColors[status];
  const confidence = calculateConfidence(leaves);
  const changeText = formatChange(status, previousStatus);
  const confidenceText = `${getConfidenceLabel(confidence)} confidence`;
  const leafCountText = `${countLeavesAtStatus(leaves)} of ${leaves.length} leaves`;

  return (
    <Animated.View
      accessible
      role="summary"
      aria-label={`${SEVERITY_LABELS[status]}, ${changeText}, ${confidenceText} (${confidence.toFixed(2)}), ${leafCountText}`}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[styles.card, !isStacked && styles.row, { backgroundColor: container }]}
    >
      <View style={styles.status}>
        <Icon name={SEVERITY_ICONS[status]} color={color} size={32} />
        <View style={styles.statusText}>
          <AppText variant="heading" style={{ color }}>
            {SEVERITY_LABELS[status]}
          </AppText>
          <AppText variant="caption" style={{ color }}>
            {capitalizeText(changeText)}
          </AppText>
        </View>
      </View>
      <View style={[styles.confidence, !isStacked && styles.trailing]}>
        <AppText variant="label" style={[{ color }, !isStacked && styles.trailingText]}>
          {confidenceText}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {confidence.toFixed(2)} · {leafCountText}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14, borderRadius: RADII.card },
  row: { flexDirection: "row", alignItems: "center" },
  status: { flexDirection: "row", alignItems: "center", gap: 10 },
  statusText: { flexShrink: 1 },
  confidence: { gap: 2 },
  trailing: { flex: 1, alignItems: "flex-end" },
  trailingText: { textAlign: "right" },
});
