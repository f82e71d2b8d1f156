import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OVERLAY_COLORS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

/** Four corners in the free space of the camera screen, with `children` between them. */
export function FramingGuide({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.area}>
      <View style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: "center", paddingHorizontal: "12%" },
  frame: {
    flex: 1,
    maxHeight: 400,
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
