import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { Colors } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Timestamp } from "@/domain/records";
import { describeGroup, SMALL_GROUP_TEXT } from "@/domain/regionText";
import {
  calculateWeekTrend,
  listWeeks,
  type WeeklyCounts,
  type WeekTrend,
} from "@/domain/regionWeeks";
import type { PeriodText } from "@/hooks/signals/usePeriodText";

import { MAX_COLUMN_FONT_SCALE, WeekBar } from "./WeekBar";

const TRENDS: Record<WeekTrend, { word: string; icon: IconName; color: keyof Colors }> = {
  better: { word: "Better", icon: "trending-up", color: "primary" },
  same: { word: "Much the same", icon: "arrow-forward", color: "textSecondary" },
  worse: { word: "Worse", icon: "trending-down", color: "error" },
};

function WeekTrendLabel({
  trend,
  weekPhrase,
}: {
  trend: WeekTrend;
  weekPhrase: string;
}): ReactElement {
  const { colors } = useTheme();
  const { word, icon, color } = TRENDS[trend];
  return (
    <View style={styles.trend}>
      <Icon name={icon} color={colors[color]} size={16} />
      <AppText variant="captionStrong" color={color}>
        {word} {weekPhrase}
      </AppText>
    </View>
  );
}

interface WeekChartProps {
  group: WeeklyCounts;
  fetchedAt: Timestamp;
  periodText: PeriodText;
}

export function WeekChart({ group, fetchedAt, periodText }: WeekChartProps): ReactElement {
  const weeks = listWeeks(group, fetchedAt);
  const trend = calculateWeekTrend(group);
  const totals = weeks.map((week) => (week.group.type === "counted" ? week.group.total : 0));
  const labels = periodText.listWeekLabels(weeks);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" role="heading">
          Week by week
        </AppText>
        {trend && <WeekTrendLabel trend={trend} weekPhrase={periodText.weekPhrase} />}
      </View>
      <View style={styles.columns}>
        {weeks.map((week, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${labels[index]}, ${week.group.type === "empty" ? SMALL_GROUP_TEXT : describeGroup(week.group)}`}
            style={styles.column}
          >
            <WeekBar group={week.group} maxTotal={Math.max(...totals)} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.columns}>
        {labels.map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
      {weeks.some((week) => week.group.type === "withheld") && (
        <AppText variant="caption" color="textSecondary">
          One week&apos;s counts are hidden, since they would give away a group of{" "}
          {SMALL_GROUP_TEXT}.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  trend: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
  columns: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1, justifyContent: "flex-end", gap: 2 },
  label: { flex: 1 },
});
