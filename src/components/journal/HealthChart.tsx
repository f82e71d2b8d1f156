import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { SeverityMark } from "@/components/ui/SeverityMark";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDay } from "@/domain/dates";
import type { ChartPoint } from "@/domain/healthChart";
import { SEVERITIES, SEVERITY_LABELS, type Severity } from "@/domain/severity";
import { useFontScale } from "@/hooks/ui/useFontScale";

const MARK_SIZE = 12;
const AXIS_WIDTH = 54;
const SEVERITIES_FROM_TOP = [...SEVERITIES].reverse();

/** The plot has a margin of 4% on each side, so that no mark is clipped. */
function getLeft({ x }: ChartPoint): `${number}%` {
  return `${4 + x * 92}%`;
}

/** Returns the centre of the severity's label, since the labels share the height equally. */
function getTop(severity: Severity): `${number}%` {
  return `${((SEVERITIES_FROM_TOP.indexOf(severity) + 0.5) / SEVERITIES.length) * 100}%`;
}

interface HealthChartProps {
  points: ChartPoint[];
  startLabel: string;
  endLabel: string;
}

export function HealthChart({ points, startLabel, endLabel }: HealthChartProps): ReactElement {
  const today = useToday();
  const axisWidth = AXIS_WIDTH * useFontScale();
  const description = points
    .map(({ status, checkedAt }) => `${SEVERITY_LABELS[status]} ${formatDay(checkedAt, today)}`)
    .join(", ");
  return (
    <View accessible role="img" aria-label={`Status chart: ${description}`} style={styles.chart}>
      <View style={styles.plotRow}>
        <View style={{ minWidth: axisWidth }}>
          {SEVERITIES_FROM_TOP.map((severity) => (
            <AppText key={severity} variant="micro" color="textSecondary" style={styles.axisLabel}>
              {SEVERITY_LABELS[severity]}
            </AppText>
          ))}
        </View>
        <Plot points={points} />
      </View>
      <View style={[styles.dates, { paddingLeft: axisWidth }]}>
        {[startLabel, endLabel].map((label, index) => (
          <AppText key={index} variant="micro" color="textSecondary">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function Plot({ points }: { points: ChartPoint[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.plot}>
      {SEVERITIES.map((severity) => (
        <View
          key={severity}
          style={[styles.gridLine, { top: getTop(severity), backgroundColor: colors.border }]}
        />
      ))}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {points.map((point, index) => {
          const previousPoint = points[index - 1] ?? point;
          return (
            <Line
              key={point.id}
              x1={getLeft(previousPoint)}
              y1={getTop(previousPoint.status)}
              x2={getLeft(point)}
              y2={getTop(point.status)}
              stroke={colors.inputBorder}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
      {points.map((point) => (
        <View
          key={point.id}
          style={[styles.mark, { left: getLeft(point), top: getTop(point.status) }]}
        >
          <SeverityMark severity={point.status} size={MARK_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  plotRow: { flexDirection: "row" },
  axisLabel: { paddingVertical: 4 },
  plot: { flex: 1 },
  gridLine: { position: "absolute", left: 0, right: 0, height: 1, marginTop: -0.5 },
  mark: { position: "absolute", marginLeft: -MARK_SIZE / 2, marginTop: -MARK_SIZE / 2 },
  dates: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.sm },
});
