import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Illustration, LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { FOREST_GRADIENT, OVERLAY_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { GardenPlant } from "@/domain/records";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";

const ILLUSTRATION_SIZE = 104;
const { control, transparent } = OVERLAY_COLORS;

interface PlantBackdropProps {
  plant: GardenPlant;
  /** False shades the whole photo, for text that lies on any part of it. */
  isProminent: boolean;
}

/** Fills its parent with the latest photo, or with a drawing if there is none. */
export function PlantBackdrop({ plant, isProminent }: PlantBackdropProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  const uri = usePhotoUri(plant.latestPhotoPath);
  const illustration = plant.latestCheck ? (
    <LeafDiagram severity={plant.latestCheck.status} height={ILLUSTRATION_SIZE} />
  ) : (
    <Illustration name="logo" size={ILLUSTRATION_SIZE} />
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Photo
        uri={uri}
        style={styles.photo}
        placeholder={
          <LinearGradient colors={FOREST_GRADIENT} style={[styles.placeholder, { paddingTop }]}>
            {isProminent && illustration}
          </LinearGradient>
        }
      />
      <LinearGradient
        colors={[control, isProminent ? transparent : control]}
        locations={[0.12, 0.45]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0, backgroundColor: OVERLAY_COLORS.background },
  placeholder: { ...StyleSheet.absoluteFill, alignItems: "center" },
});
