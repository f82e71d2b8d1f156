import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { listDuePlants } from "@/domain/garden";
import { formatPlantLabel } from "@/domain/plantLabel";
import { formatCount } from "@/domain/text";
import { useGardenPlants } from "@/hooks/garden/plantQueries";

/** Offers a check of the most urgent due plant other than `plantId`, if there is one. */
export function NextPlantCard({ plantId }: { plantId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const plants = useGardenPlants().data ?? [];
  const duePlants = listDuePlants(plants, useToday()).filter(({ id }) => id !== plantId);
  const [nextPlant] = duePlants;
  if (nextPlant === undefined) return null;

  const title = `Check ${formatPlantLabel(nextPlant)} next`;
  const subtitle = `${formatCount(duePlants.length, "plant")} still due`;
  return (
    <PressableCard
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate("Check", { plantId: nextPlant.id })}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <Thumbnail
        path={nextPlant.latestPhotoPath}
        severity={nextPlant.latestCheck?.status ?? null}
        size={44}
      />
      <View style={styles.text}>
        <AppText variant="label" color="onPrimaryContainer" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimaryContainer">
          {subtitle}
        </AppText>
      </View>
      <Icon name="arrow-forward-circle" color={colors.primary} size={32} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: 10 },
  text: { flex: 1 },
});
