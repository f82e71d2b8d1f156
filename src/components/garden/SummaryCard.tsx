import { LinearGradient } from "expo-linear-gradient";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RoundResumeRow } from "@/components/round/RoundResumeRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SeverityBar } from "@/components/ui/SeverityBar";
import { SeverityLegend } from "@/components/ui/SeverityLegend";
import { Touchable } from "@/components/ui/Touchable";
import { COLORS, FOREST_GRADIENT, FOREST_SEVERITY_FILLS, OVERLAY_COLORS } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { filterPlants, formatSummaryHeadline, summarizeGarden } from "@/domain/garden";
import { listCurrentPlants } from "@/domain/pastPlants";
import { formatPlantLabel } from "@/domain/plantLabel";
import type { GardenPlant } from "@/domain/records";
import { listRoundPlants } from "@/domain/round";
import { formatCount } from "@/domain/text";
import type { GardenView } from "@/hooks/garden/useGardenView";
import { useUnfinishedRound } from "@/hooks/round/roundQueries";
import { useStartRound } from "@/hooks/round/useStartRound";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface StartButtonProps {
  plants: GardenPlant[];
  locationLabel: string | null;
}

function StartButton({ plants, locationLabel }: StartButtonProps): ReactElement | null {
  const startRound = useStartRound();
  const [firstPlant] = plants;
  if (firstPlant === undefined) return null;
  const [label, subject] =
    plants.length === 1
      ? ["Start check", formatPlantLabel(firstPlant)]
      : ["Start round", formatCount(plants.length, "plant")];
  return (
    <Touchable
      aria-label={`${label} of ${subject}`}
      onPress={() => startRound({ plants, locationLabel })}
      style={styles.button}
    >
      <Icon name="camera" color={COLORS.light.onPrimaryContainer} size={18} />
      <AppText variant="label" style={styles.buttonText}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface SummaryCardProps {
  plants: readonly GardenPlant[];
  view: GardenView;
}

/** Summarizes the selected location label's plants, or else all, and starts their round. */
export function SummaryCard({ plants, view }: SummaryCardProps): ReactElement | null {
  const today = useToday();
  const isCompact = useIsCompact();
  const { filter, selectedLocationLabel } = view;
  const round = useUnfinishedRound(selectedLocationLabel);
  const { summary, roundPlants } = useMemo(() => {
    const scope = filter.type === "location" ? filter : ({ type: "all" } as const);
    return {
      summary: summarizeGarden(filterPlants(plants, scope, today), today),
      roundPlants: listRoundPlants(plants, scope, today),
    };
  }, [plants, filter, today]);
  if (listCurrentPlants(plants).length === 0) return null;

  const counts = {
    counts: summary.statusCounts,
    uncheckedCount: summary.uncheckedCount,
    fills: FOREST_SEVERITY_FILLS,
  };
  return (
    <LinearGradient colors={FOREST_GRADIENT} end={{ x: 1, y: 1 }} style={styles.card}>
      {round ? (
        <RoundResumeRow round={round} />
      ) : (
        <View style={isCompact ? styles.column : styles.row}>
          <AppText
            variant="heading"
            style={[styles.headline, !isCompact && styles.growingHeadline]}
          >
            {formatSummaryHeadline(summary, today)}
          </AppText>
          <StartButton plants={roundPlants} locationLabel={selectedLocationLabel} />
        </View>
      )}
      {summary.nextDueDay !== null && (
        <>
          <SeverityBar {...counts} height={8} />
          <SeverityLegend {...counts} textColor={OVERLAY_COLORS.text} />
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.summary },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, minHeight: 50 },
  column: { gap: SPACING.md },
  headline: { color: OVERLAY_COLORS.text, fontSize: 20, lineHeight: 25 },
  growingHeadline: { flex: 1 },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.card,
  },
  buttonText: { color: COLORS.light.onPrimaryContainer },
});
