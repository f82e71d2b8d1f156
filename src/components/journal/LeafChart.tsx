import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { SPACING } from "@/constants/layout";
import { TYPOGRAPHY } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { LEAF_HEIGHT_LABELS } from "@/domain/checkResult";
import { formatAxisDate, formatDayPhrase } from "@/domain/dates";
import {
  calculateLeafChartLayout,
  CELL_GAP,
  createTreatmentPath,
  LEAF_INDEXES_FROM_TOP,
  listSeverityPaths,
  MARK_SIZE,
  TREATMENT_LABEL,
  type LeafChartLayout,
} from "@/domain/leafChartLayout";
import { describeLeafHistory, type LeafHistory } from "@/domain/leafHistory";
import { MARK_STROKE_RATIO } from "@/domain/shapePaths";
import { useFontScale } from "@/hooks/ui/useFontScale";

const AXIS_WIDTH = 50;
const ROW_HEIGHT = 26;
/** The labels grow less than other text, so that eight columns fit beside them on a small phone. */
const MAX_LABEL_SCALE = 1.5;
const LABEL_PROPS = {
  variant: "micro",
  color: "textSecondary",
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_LABEL_SCALE,
} as const;

interface LeafChartProps {
  history: LeafHistory;
  width: number;
}

export function LeafChart({ history, width }: LeafChartProps): ReactElement {
  const today = useToday();
  const labelScale = Math.min(useFontScale(), MAX_LABEL_SCALE);
  const axisWidth = AXIS_WIDTH * labelScale;
  const layout = calculateLeafChartLayout(history, {
    width: width - axisWidth,
    rowHeight: ROW_HEIGHT,
    fontSize: TYPOGRAPHY.micro.fontSize * labelScale,
    formatDate: (time) => formatAxisDate(time, today),
  });
  const description = describeLeafHistory(history, (time) => formatDayPhrase(time, today));

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={{ width: axisWidth }}>
        {LEAF_INDEXES_FROM_TOP.map((leafIndex) => (
          <View key={leafIndex} style={styles.rowLabel}>
            <AppText {...LABEL_PROPS}>{LEAF_HEIGHT_LABELS[leafIndex]}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <Grid layout={layout} width={width - axisWidth} />
        <AxisLabels layout={layout} />
      </View>
    </View>
  );
}

function Grid({ layout, width }: { layout: LeafChartLayout; width: number }): ReactElement {
  const { colors, severityColors } = useTheme();
  return (
    <Svg width={width} height={layout.height}>
      {listSeverityPaths(layout).map(({ severity, cellPath, markPath }) => {
        const { container, fill } = severityColors[severity];
        return (
          <G key={severity}>
            <Path d={cellPath} fill={container} />
            <Path
              d={markPath}
              fill={fill}
              stroke={fill}
              strokeWidth={MARK_STROKE_RATIO * MARK_SIZE}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
      {layout.treatmentXs.length > 0 && (
        <Path
          d={createTreatmentPath(layout)}
          stroke={colors.treatment}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      )}
    </Svg>
  );
}

function AxisLabels({ layout }: { layout: LeafChartLayout }): ReactElement {
  const { treatmentLabel, dateLabels } = layout;
  return (
    <View>
      {treatmentLabel && (
        <AppText
          {...LABEL_PROPS}
          color="treatment"
          isCentered
          style={{
            position: treatmentLabel.fitsBetweenDates ? "absolute" : "relative",
            left: treatmentLabel.left,
            width: treatmentLabel.width,
          }}
        >
          {TREATMENT_LABEL}
        </AppText>
      )}
      <View style={styles.dates}>
        {dateLabels.map((label, index) => (
          <AppText key={index} {...LABEL_PROPS}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  rowLabel: { height: ROW_HEIGHT, marginBottom: CELL_GAP, justifyContent: "center" },
  plot: { flex: 1, gap: 2 },
  dates: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.sm },
});
