import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatDay } from "@/domain/dates";
import { calculateChartPoints } from "@/domain/healthChart";
import type { Check } from "@/domain/records";
import { capitalizeText } from "@/domain/text";
import { calculateTrend } from "@/domain/trend";

import { HealthChart } from "./HealthChart";
import { TrendLabel } from "./TrendLabel";

interface HealthCardProps {
  /** Newest first. */
  checks: readonly Check[];
  /** Shows only the trend, until the user asks for the chart. */
  isCollapsed: boolean;
}

/** Renders nothing without a check. */
export function HealthCard({ checks, isCollapsed }: HealthCardProps): ReactElement | null {
  const [isChartRequested, setIsChartRequested] = useState(false);
  const today = useToday();
  const points = calculateChartPoints(checks);
  const [latestCheck, previousCheck] = checks;
  const [firstPoint] = points;
  if (!latestCheck || !firstPoint) return null;

  const trendLabel = previousCheck ? (
    <TrendLabel trend={calculateTrend(previousCheck, latestCheck)} />
  ) : (
    <AppText variant="caption" color="textSecondary">
      First check
    </AppText>
  );
  if (isCollapsed && !isChartRequested) {
    return (
      <Card style={styles.collapsedCard}>
        {trendLabel}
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
          {points.length < checks.length ? `Last ${points.length} checks` : "Health over time"}
        </AppText>
        {trendLabel}
      </View>
      <HealthChart
        points={points}
        startLabel={previousCheck ? capitalizeText(formatDay(firstPoint.checkedAt, today)) : ""}
        endLabel={capitalizeText(formatDay(latestCheck.checkedAt, today))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: 14 },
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
});
