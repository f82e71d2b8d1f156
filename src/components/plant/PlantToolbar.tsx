import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, SPACING } from "@/constants/layout";
import { formatPlantLabel } from "@/domain/plantLabel";
import type { Plant } from "@/domain/records";
import { useSharePlantReport } from "@/hooks/export/useSharePlantReport";

interface PlantToolbarProps {
  plant: Plant;
  hasTitle: boolean;
}

export function PlantToolbar({ plant, hasTitle }: PlantToolbarProps): ReactElement {
  const navigation = useNavigation();
  const { shareReport, isSharing } = useSharePlantReport(plant.id);
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label="Back"
        variant="overlay"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titleSlot}>
        {hasTitle && (
          <AppText variant="subheading" role="heading" numberOfLines={1} style={styles.title}>
            {formatPlantLabel(plant)}
          </AppText>
        )}
      </View>
      <IconButton
        icon="share-outline"
        label="Share report"
        variant="overlay"
        isLoading={isSharing}
        onPress={shareReport}
      />
      <IconButton
        icon="create-outline"
        label="Edit plant"
        variant="overlay"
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
  title: { color: OVERLAY_COLORS.text },
});
