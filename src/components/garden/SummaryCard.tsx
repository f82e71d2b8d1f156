import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { SeverityBar } from "@/components/ui/SeverityBar";
import { SeverityLegend } from "@/components/ui/SeverityLegend";
import { Touchable } from "@/components/ui/Touchable";
import { FOREST_GRADIENT, FOREST_SEVERITY_FILLS, OVERLAY_COLORS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import type { GardenSummary } from "@/domain/garden";
import { formatPlantLabel } from "@/domain/plantLabel";
import { formatSeverityCounts } from "@/domain/severity";
import { formatCount } from "@/domain/text";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

function describeSummary({ dueCount, uncheckedCount, nextPlant }: GardenSummary): {
  headline: string;
  action: string;
} {
  const plantLabel = formatPlantLabel(nextPlant);
  const action = `Start with ${plantLabel}`;
  if (dueCount > 0) {
    const verb = dueCount === 1 ? "is" : "are";
    return { headline: `${formatCount(dueCount, "plant")} ${verb} due for a check`, action };
  }
  if (uncheckedCount > 0) {
    const verb = uncheckedCount === 1 ? "needs" : "need";
    return { headline: `${formatCount(uncheckedCount, "plant")} ${verb} a first check`, action };
  }
  return { headline: "No plant is due for a check", action: `Next up: ${plantLabel}` };
}

export function SummaryCard({ summary }: { summary: GardenSummary }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { statusCounts, nextPlant } = summary;
  const { headline, action } = describeSummary(summary);
  const hasChecks = Object.values(statusCounts).some((count) => count > 0);

  return (
    <Touchable
      aria-label={`${headline}. ${formatSeverityCounts(statusCounts)}. ${action}`}
      onPress={() => navigation.navigate("Check", { plantId: nextPlant.id })}
    >
      <LinearGradient colors={FOREST_GRADIENT} end={{ x: 1, y: 1 }} style={styles.card}>
        <View style={styles.topRow}>
          <View style={styles.text}>
            <AppText style={styles.secondaryText}>Today</AppText>
            <AppText variant="heading" style={[styles.primaryText, !isCompact && styles.headline]}>
              {headline}
            </AppText>
            <View style={styles.actionRow}>
              <Icon name="camera" color={OVERLAY_COLORS.textSecondary} size={15} />
              <AppText
                variant="captionStrong"
                numberOfLines={isCompact ? 4 : 2}
                style={styles.secondaryText}
              >
                {action}
              </AppText>
            </View>
          </View>
          <View style={styles.logo}>
            <Illustration name="logo" size={isCompact ? 84 : 128} />
          </View>
        </View>
        {hasChecks && (
          <>
            <SeverityBar counts={statusCounts} fills={FOREST_SEVERITY_FILLS} height={8} />
            <SeverityLegend
              counts={statusCounts}
              fills={FOREST_SEVERITY_FILLS}
              textColor={OVERLAY_COLORS.text}
            />
          </>
        )}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18, paddingVertical: SPACING.lg, borderRadius: RADII.summary },
  topRow: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2 },
  headline: { maxWidth: 190 },
  primaryText: { color: OVERLAY_COLORS.text },
  secondaryText: { color: OVERLAY_COLORS.textSecondary },
  actionRow: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: SPACING.xs },
  logo: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
});
