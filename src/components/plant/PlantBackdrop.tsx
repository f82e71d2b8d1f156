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
  const top = useSafeAreaInsets().top + SPACING.xs;
  const uri = usePhotoUri(plant.latestPhotoPath);
  return (
    <View style={styles.backdrop}>
      <Photo
        uri={uri}
        style={styles.photo}
        placeholder={<LinearGradient colors={FOREST_GRADIENT} style={StyleSheet.absoluteFill} />}
      />
      <LinearGradient
        colors={[control, isProminent ? transparent : control]}
        locations={[0.1, 0.35]}
        style={StyleSheet.absoluteFill}
      />
      {uri === null && isProminent && (
        <View style={[styles.illustration, { top }]}>
          {plant.latestCheck ? (
            <LeafDiagram severity={plant.latestCheck.status} height={ILLUSTRATION_SIZE} />
          ) : (
            <Illustration name="logo" size={ILLUSTRATION_SIZE} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, justifyContent: "center", overflow: "hidden" },
  // The photo keeps its size while the header collapses, because a resized image is decoded again.
  photo: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: 0,
    backgroundColor: OVERLAY_COLORS.background,
  },
  illustration: { position: "absolute", alignSelf: "center" },
});
