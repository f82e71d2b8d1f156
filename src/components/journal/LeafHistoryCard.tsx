import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { GUTTER, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDayPhrase } from "@/domain/dates";
import { summarizeTreatment, type LeafHistory } from "@/domain/leafHistory";
import { preventLineBreaks } from "@/domain/text";

import { LeafChart } from "./LeafChart";
import { TrendLabel } from "./TrendLabel";

interface LeafHistoryCardProps {
  history: LeafHistory;
  /** Shows only the trend, until the user asks for the chart. */
  isCollapsed: boolean;
}

export function LeafHistoryCard({ history, isCollapsed }: LeafHistoryCardProps): ReactElement {
  const [isChartRequested, setIsChartRequested] = useState(false);
  const { colors } = useTheme();
  const today = useToday();
  // A measured width would arrive a frame late, and move the rows below the chart.
  const chartWidth = useWindowDimensions().width - 2 * (GUTTER + SPACING.lg);
  const treatment = summarizeTreatment(history, (time) =>
    preventLineBreaks(formatDayPhrase(time, today)),
  );

  if (isCollapsed && !isChartRequested) {
    return (
      <Card style={styles.collapsedCard}>
        <TrendLabel trend={history.trend} />
        <IconButton
          icon="chevron-down"
          label="Show chart"
          variant="plain"
          onPress={() => setIsChartRequested(true)}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" role="heading">
          Leaf by leaf
        </AppText>
        <TrendLabel trend={history.trend} />
      </View>
      <LeafChart history={history} width={chartWidth} />
      {treatment && (
        <View accessible style={[styles.treatment, { borderColor: colors.border }]}>
          <AppText variant="caption" color="textSecondary">
            {treatment.title}:
          </AppText>
          <AppText variant="captionStrong">{treatment.result}</AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: SPACING.md },
  collapsedCard: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  treatment: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xs,
    borderTopWidth: 1,
    paddingTop: SPACING.sm,
  },
});
