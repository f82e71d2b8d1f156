import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SeverityBar } from "@/components/ui/SeverityBar";
import { SeverityLegend } from "@/components/ui/SeverityLegend";
import { SPACING } from "@/constants/layout";
import {
  describeRegion,
  formatRegionName,
  formatRegionTotal,
  type ReferenceFrame,
} from "@/domain/regionText";
import type { Region } from "@/domain/regions";

interface RegionCardProps {
  region: Region;
  frame: ReferenceFrame;
}

export function RegionCard({ region, frame }: RegionCardProps): ReactElement {
  const isCounted = region.type === "counted";
  return (
    <Card accessible role="group" aria-label={describeRegion(region, frame)} style={styles.card}>
      <View style={styles.titleRow}>
        <View style={[styles.titleRow, styles.name]}>
          <AppText variant="label">{formatRegionName(region, frame)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {region.geohash}
          </AppText>
        </View>
        <AppText
          variant={isCounted ? "label" : "body"}
          color={isCounted ? "text" : "textSecondary"}
        >
          {formatRegionTotal(region)}
        </AppText>
      </View>
      {isCounted && (
        <>
          <SeverityBar counts={region.counts} />
          <SeverityLegend counts={region.counts} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
