import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { Severity, SEVERITY_LABELS } from "@/domain/severity";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export const SEVERITY_ICONS: Record<Severity, IconName> = {
  [Severity.Healthy]: "checkmark-circle",
  [Severity.Watch]: "eye",
  [Severity.Treat]: "bandage",
  [Severity.Critical]: "warning",
};

interface SeverityBadgeProps {
  severity: Severity;
  /** Reduces the padding, for a narrow container. */
  isDense?: boolean;
}

export function SeverityBadge({ severity, isDense = false }: SeverityBadgeProps): ReactElement {
  const { container, text } = useTheme().severityColors[severity];
  return (
    <View style={[styles.badge, isDense && styles.denseBadge, { backgroundColor: container }]}>
      <Icon name={SEVERITY_ICONS[severity]} color={text} size={14} />
      <AppText variant="captionStrong" numberOfLines={1} style={{ color: text }}>
        {SEVERITY_LABELS[severity]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  denseBadge: { gap: 2, paddingLeft: 5, paddingRight: 6 },
});
