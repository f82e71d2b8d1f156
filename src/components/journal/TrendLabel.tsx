import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { Colors } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { formatTrend, formatTrendChange, type Trend, type TrendDirection } from "@/domain/trend";

const DIRECTIONS: Record<TrendDirection, { icon: IconName; color: keyof Colors }> = {
  better: { icon: "trending-up", color: "primary" },
  same: { icon: "arrow-forward", color: "textSecondary" },
  worse: { icon: "trending-down", color: "error" },
};

interface TrendLabelProps {
  trend: Trend;
  /** Omits the current status, for use beside its badge. */
  isShort?: boolean;
}

export function TrendLabel({ trend, isShort = false }: TrendLabelProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = DIRECTIONS[trend.direction];
  return (
    <View style={styles.trend}>
      <Icon name={icon} color={colors[color]} size={15} />
      <AppText variant={isShort ? "caption" : "captionStrong"} color={color}>
        {isShort ? formatTrendChange(trend) : formatTrend(trend)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
});
