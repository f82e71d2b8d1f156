import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatDay } from "@/domain/dates";
import { calculateChartPoints, calculateTrend } from "@/domain/healthChart";
import type { Check } from "@/domain/records";
import { capitalizeText } from "@/domain/text";

import { HealthChart } from "./HealthChart";
import { TrendLabel } from "./TrendLabel";

/** `checks` is newest first. Renders nothing if it is empty. */
export function HealthCard({ checks }: { checks: readonly Check[] }): ReactElement | null {
  const today = useToday();
  const points = calculateChartPoints(checks);
  const [latestCheck, previousCheck] = checks;
  const [firstPoint] = points;
  if (!latestCheck || !firstPoint) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" role="heading">
          {points.length < checks.length ? `Last ${points.length} checks` : "Health over time"}
        </AppText>
        {previousCheck ? (
          <TrendLabel trend={calculateTrend(previousCheck.status, latestCheck.status)} />
        ) : (
          <AppText variant="caption" color="textSecondary">
            First check
          </AppText>
        )}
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
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
