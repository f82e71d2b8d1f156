import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { COMPASS_DIRECTIONS } from "@/domain/distance";
import { describeSummary, type ReferenceFrame } from "@/domain/regionText";
import {
  calculateMedianSeverity,
  summarizeRegions,
  type Region,
  type RegionSummary,
} from "@/domain/regions";
import { Severity } from "@/domain/severity";

interface Appearance {
  text: string;
  container: string;
  icon: IconName;
  rotationDegrees?: number;
}

function getAppearance(summary: RegionSummary, { colors, severityColors }: Theme): Appearance {
  if (summary.type === "smallGroupsOnly") {
    return { text: colors.text, container: colors.neutralContainer, icon: "people" };
  }
  if (summary.type === "lowSeverity") {
    return { ...severityColors[Severity.Healthy], icon: "checkmark-circle" };
  }
  const { direction } = summary.region;
  const regionColors = severityColors[calculateMedianSeverity(summary.region)];
  if (direction === null) return { ...regionColors, icon: "location" };
  // The glyph points north-east.
  const rotationDegrees = 45 * (COMPASS_DIRECTIONS.indexOf(direction) - 1);
  return { ...regionColors, icon: "navigate", rotationDegrees };
}

interface SummaryBannerProps {
  regions: Region[];
  frame: ReferenceFrame;
}

export function SummaryBanner({ regions, frame }: SummaryBannerProps): ReactElement {
  const summary = summarizeRegions(regions);
  const { title, message } = describeSummary(summary, frame);
  const { text: color, container, icon, rotationDegrees = 0 } = getAppearance(summary, useTheme());
  return (
    <View accessible style={[styles.banner, { backgroundColor: container }]}>
      <View style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}>
        <Icon name={icon} color={color} size={22} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" style={{ color }}>
          {title}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flex: 1, gap: 1 },
});
