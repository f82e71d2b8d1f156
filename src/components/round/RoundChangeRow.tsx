import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlantThumbnail } from "@/components/garden/PlantThumbnail";
import { TrendLabel } from "@/components/journal/TrendLabel";
import { AppText } from "@/components/ui/AppText";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { formatPlantLabel, formatPlantName } from "@/domain/plantLabel";
import type { RoundChange } from "@/domain/roundSummary";
import { SEVERITY_LABELS } from "@/domain/severity";
import { formatTrendChange } from "@/domain/trend";
import { useFontScale } from "@/hooks/ui/useFontScale";

const FIRST_CHECK_TEXT = "First check";
/** The badge wraps below the text if it would leave the text less width than this. */
const MIN_TEXT_WIDTH = 100;

interface RoundChangeRowProps {
  change: RoundChange;
  showsLocation: boolean;
}

export function RoundChangeRow({ change, showsLocation }: RoundChangeRowProps): ReactElement {
  const navigation = useNavigation();
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const { plant, status, trend } = change;
  const name = showsLocation ? formatPlantLabel(plant) : formatPlantName(plant);
  const changeText = trend ? formatTrendChange(trend) : FIRST_CHECK_TEXT;
  return (
    <Touchable
      aria-label={`${name}, ${SEVERITY_LABELS[status]}, ${changeText}`}
      onPress={() => navigation.navigate("PlantDetail", { plantId: plant.id })}
      style={styles.row}
    >
      <PlantThumbnail plant={plant} size={46} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant="label">{name}</AppText>
          {trend ? (
            <TrendLabel trend={trend} isShort />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {FIRST_CHECK_TEXT}
            </AppText>
          )}
        </View>
        <SeverityBadge severity={status} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 9 },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
