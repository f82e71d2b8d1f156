import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { FOREST_GRADIENT, OVERLAY_COLORS } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/layout";
import type { UnfinishedRound } from "@/domain/round";
import { formatRoundName, formatRoundProgress } from "@/domain/roundText";
import { useSkipVisits } from "@/hooks/round/roundQueries";
import { useFontScale } from "@/hooks/ui/useFontScale";

/** The buttons wrap below the text if they would leave it less width than this. */
const MIN_TEXT_WIDTH = 140;

/** The head of the garden's top card while a round is unfinished. */
export function RoundResumeRow({ round }: { round: UnfinishedRound }): ReactElement {
  const navigation = useNavigation();
  const skipVisits = useSkipVisits();
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const { pendingPlantIds } = round.progress;
  const hasPendingPlants = pendingPlantIds.length > 0;
  const openRound = (): void => navigation.navigate("Round");

  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>
        <AppText variant="subheading" numberOfLines={2} style={styles.title}>
          {formatRoundName(round.locationLabel)}
        </AppText>
        <AppText style={styles.progress}>{formatRoundProgress(round.progress)}</AppText>
      </View>
      <View style={styles.actions}>
        {hasPendingPlants && (
          <Touchable
            aria-label="End round"
            onPress={() => skipVisits(pendingPlantIds, openRound)}
            style={styles.button}
          >
            <AppText variant="label" style={styles.title}>
              End
            </AppText>
          </Touchable>
        )}
        <Touchable
          aria-label={hasPendingPlants ? "Resume round" : "See results"}
          onPress={openRound}
          style={[styles.button, styles.mainButton]}
        >
          <AppText variant="label" style={styles.mainLabel}>
            {hasPendingPlants ? "Resume" : "See results"}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  text: { flexGrow: 100, flexShrink: 1, gap: 2 },
  title: { color: OVERLAY_COLORS.text },
  progress: { color: OVERLAY_COLORS.textSecondary },
  actions: { flexGrow: 1, flexDirection: "row", gap: SPACING.xs },
  button: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  mainButton: { flexGrow: 1, paddingHorizontal: SPACING.xl, backgroundColor: OVERLAY_COLORS.text },
  mainLabel: { color: FOREST_GRADIENT[0] },
});
