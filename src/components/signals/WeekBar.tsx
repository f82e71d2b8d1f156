import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SeverityMark } from "@/components/ui/SeverityMark";
import { SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";
import { SMALL_GROUP_TEXT, WITHHELD_GROUP_TEXT } from "@/domain/regionText";
import type { VisibleGroup } from "@/domain/regions";
import { SEVERITIES } from "@/domain/severity";

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 20;
/** A quarter of the sheet's width holds no larger text. */
export const MAX_COLUMN_FONT_SCALE = 1.4;

interface WeekBarProps {
  group: VisibleGroup;
  /** The total of the highest bar. */
  maxTotal: number;
}

/** An empty week looks like a small one, so that the totals reveal less about either. */
export function WeekBar({ group, maxTotal }: WeekBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { severityColors } = useTheme();
  if (group.type !== "counted") {
    return (
      <View style={styles.uncountedBar}>
        {group.type === "withheld" && <SeverityMark severity={group.severity} size={18} />}
        <AppText
          variant="micro"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        >
          {group.type === "withheld" ? WITHHELD_GROUP_TEXT : SMALL_GROUP_TEXT.replace(" ", "\n")}
        </AppText>
      </View>
    );
  }
  const height = Math.max((MAX_BAR_HEIGHT * group.total) / maxTotal, MIN_BAR_HEIGHT);
  return (
    <>
      <AppText variant="captionStrong" isCentered maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {group.total.toLocaleString()}
      </AppText>
      <View style={[styles.bar, { height }]}>
        {SEVERITIES.filter((severity) => group.counts[severity] > 0).map((severity) => (
          <View
            key={severity}
            style={[
              styles.segment,
              { flex: group.counts[severity], backgroundColor: severityColors[severity].fill },
            ]}
          />
        ))}
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: "column-reverse", gap: 2, borderRadius: 8, overflow: "hidden" },
    segment: { minHeight: 3 },
    uncountedBar: {
      alignItems: "center",
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
      borderRadius: 8,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.inputBorder,
    },
  });
