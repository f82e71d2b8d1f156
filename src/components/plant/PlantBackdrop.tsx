import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { Photo } from "@/components/ui/Photo";
import { OVERLAY_COLORS, type PlantTint } from "@/constants/colors";
import type { PlantPicture } from "@/hooks/garden/usePlantPicture";

const { control, transparent } = OVERLAY_COLORS;

const LEAF_OUTLINE =
  "M50 4C58 16 84 32 85 64C86 92 68 110 50 116C32 110 14 92 15 64C16 32 42 16 50 4Z";
const LEAF_VEINS =
  "M50 14V116M33 28Q40 41 50 46Q60 41 67 28M24 46Q34 59 50 64Q66 59 76 46M21 64Q33 77 50 82Q67 77 79 64M26 82Q36 95 50 100Q64 95 74 82";
const LEAF_TRANSFORMS = [
  "translate(-32 22) rotate(-18) scale(1.55)",
  "translate(150 4) rotate(38) scale(1.15)",
];

function Leaves({ tint }: { tint: PlantTint }): ReactElement {
  return (
    <Svg width={180} height={130} viewBox="-20 -4 200 144" style={styles.leaves}>
      {LEAF_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={LEAF_OUTLINE} fill={tint.leaf} />
          <Path d={LEAF_VEINS} fill="none" stroke={tint.background} strokeLinecap="round" />
        </G>
      ))}
    </Svg>
  );
}

interface PlantBackdropProps {
  picture: PlantPicture;
  /** False shades the whole photo, for text that lies on any part of it. */
  isProminent: boolean;
}

/** Fills its parent with the plant's photo, or with leaves on its tint if there is none. */
export function PlantBackdrop({ picture, isProminent }: PlantBackdropProps): ReactElement {
  const { uri, tint, handleError } = picture;
  if (uri === null) {
    return (
      <View aria-hidden style={[styles.backdrop, { backgroundColor: tint.background }]}>
        <Leaves tint={tint} />
      </View>
    );
  }
  return (
    <View style={styles.backdrop}>
      <Photo uri={uri} onError={handleError} placeholder={<View />} style={styles.photo} />
      <LinearGradient
        colors={[control, isProminent ? transparent : control]}
        locations={[0.1, 0.35]}
        style={StyleSheet.absoluteFill}
      />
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
  leaves: { position: "absolute", right: 0, bottom: 0 },
});
