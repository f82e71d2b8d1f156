import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { Colors } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Trend } from "@/domain/healthChart";

/** The arrows follow the chart, where a worse status lies higher. */
const TRENDS: Record<Trend, { label: string; icon: IconName; color: keyof Colors }> = {
  better: { label: "Better than last check", icon: "trending-down", color: "primary" },
  same: { label: "Same as last check", icon: "arrow-forward", color: "textSecondary" },
  worse: { label: "Worse than last check", icon: "trending-up", color: "error" },
};

export function TrendLabel({ trend }: { trend: Trend }): ReactElement {
  const { colors } = useTheme();
  const { label, icon, color } = TRENDS[trend];
  return (
    <View style={styles.trend}>
      <Icon name={icon} color={colors[color]} size={15} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
});
