import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { OVERLAY_COLORS, type PlantTint } from "@/constants/colors";
import { GUTTER, SPACING } from "@/constants/layout";
import { formatPlantLabel } from "@/domain/plantLabel";
import type { GardenPlant } from "@/domain/records";
import { useSharePlantReport } from "@/hooks/export/useSharePlantReport";

interface PlantToolbarProps {
  plant: GardenPlant;
  /** Null on a photo. */
  tint: PlantTint | null;
  hasTitle: boolean;
}

export function PlantToolbar({ plant, tint, hasTitle }: PlantToolbarProps): ReactElement {
  const navigation = useNavigation();
  const { shareReport, isSharing } = useSharePlantReport(plant.id);
  const color = tint?.text ?? OVERLAY_COLORS.text;
  const buttonProps = { color, variant: tint ? "card" : "overlay" } as const;
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label="Back"
        {...buttonProps}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titleSlot}>
        {hasTitle && (
          <AppText
            variant="subheading"
            role="heading"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={{ color }}
          >
            {formatPlantLabel(plant)}
          </AppText>
        )}
      </View>
      <IconButton
        icon="share-outline"
        label="Share report"
        {...buttonProps}
        isLoading={isSharing}
        onPress={shareReport}
      />
      <IconButton
        icon="create-outline"
        label="Edit plant"
        {...buttonProps}
        onPress={() => navigation.navigate("PlantForm", { plantId: plant.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titleSlot: { flex: 1 },
});
