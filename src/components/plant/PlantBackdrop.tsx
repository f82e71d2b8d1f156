import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration, LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { FOREST_GRADIENT, OVERLAY_COLORS } from "@/constants/colors";
import type { GardenPlant } from "@/domain/records";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";

const ILLUSTRATION_SIZE = 104;
const { control, shade, transparent } = OVERLAY_COLORS;

interface PlantBackdropProps {
  plant: GardenPlant;
  /** Whether the header has free space: for a drawing, or for an unshaded part of the photo. */
  hasIllustration: boolean;
}

/** Fills its parent with the latest photo, shaded so that white text is legible on any photo. */
export function PlantBackdrop({ plant, hasIllustration }: PlantBackdropProps): ReactElement {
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
          <LinearGradient colors={FOREST_GRADIENT} style={styles.placeholder}>
            {hasIllustration && illustration}
          </LinearGradient>
        }
      />
      <LinearGradient
        colors={[control, hasIllustration ? transparent : control, control, shade]}
        locations={[0.1, 0.4, 0.72, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0, backgroundColor: OVERLAY_COLORS.background },
  placeholder: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
