import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SeverityBar } from "@/components/ui/SeverityBar";
import { SeverityLegend } from "@/components/ui/SeverityLegend";
import { SeverityMark } from "@/components/ui/SeverityMark";
import { SPACING } from "@/constants/layout";
import { formatGroupTotal, formatTypicalSeverity } from "@/domain/regionText";
import type { VisibleGroup } from "@/domain/regions";
import { useFontScale } from "@/hooks/ui/useFontScale";

/** The total wraps below the name where less than this width would remain. */
const MIN_NAME_WIDTH = 130;

interface GroupSummaryProps {
  title: string;
  detail?: string;
  group: VisibleGroup;
}

/** A title with the group's total, above its counts by status if it has enough to show them. */
export function GroupSummary({ title, detail, group }: GroupSummaryProps): ReactElement {
  const flexBasis = MIN_NAME_WIDTH * useFontScale();
  const isCounted = group.type === "counted";
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={[styles.row, styles.name, { flexBasis }]}>
          <AppText variant="label">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        <AppText
          variant={isCounted ? "label" : "body"}
          color={isCounted ? "text" : "textSecondary"}
        >
          {formatGroupTotal(group)}
        </AppText>
      </View>
      {isCounted && (
        <>
          <SeverityBar counts={group.counts} />
          <SeverityLegend counts={group.counts} />
        </>
      )}
      {group.type === "withheld" && (
        <View style={styles.severity}>
          <SeverityMark severity={group.severity} size={10} />
          <AppText variant="caption" color="textSecondary">
            {formatTypicalSeverity(group.severity)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  severity: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexGrow: 1, flexShrink: 1 },
});
