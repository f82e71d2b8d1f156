import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { OVERLAY_COLORS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

// iOS crops a photo to its preview and Android does not. In the sensor's shape, the two agree.
const PREVIEW_HEIGHT_RATIO = 4 / 3;
// Below 1, so that a square thumbnail of the photo contains the whole frame.
const MAX_FRAME_HEIGHT_RATIO = 0.92;

interface FramingGuideProps {
  preview: ReactElement | undefined;
  /** Shown between the corners. */
  children: ReactNode;
}

/** Four corners in the free space of the camera screen, with `preview` centred behind them. */
export function FramingGuide({ preview, children }: FramingGuideProps): ReactElement {
  const { width } = useWindowDimensions();
  const height = width * PREVIEW_HEIGHT_RATIO;
  return (
    <View style={styles.area}>
      <View style={[styles.preview, { width, height, marginTop: -height / 2 }]}>{preview}</View>
      <View style={[styles.frame, { maxHeight: width * MAX_FRAME_HEIGHT_RATIO }]}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: "center" },
  preview: { position: "absolute", top: "50%" },
  frame: {
    flex: 1,
    marginHorizontal: "12%",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  corner: {
    position: "absolute",
    width: 52,
    height: 52,
    borderTopWidth: 3.5,
    borderLeftWidth: 3.5,
    borderTopLeftRadius: RADII.summary,
    borderColor: OVERLAY_COLORS.text,
  },
});
