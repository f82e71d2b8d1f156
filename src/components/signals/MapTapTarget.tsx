import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useTheme } from "@/contexts/ThemeContext";
import { findTappedCell, type MapCell } from "@/domain/mapLayout";
import type { Rectangle } from "@/domain/rectangles";

/** A finger that moves further is scrolling the screen. */
const MAX_TAP_MOVEMENT = 10;
/** The default, half a second, is too short for a gloved press. */
const MAX_TAP_DURATION_MS = 5000;

interface MapTapTargetProps {
  /** Screen readers get the map as one image, and its cells from the list. */
  label: string;
  cells: MapCell[];
  onSelect?: (geohash: string) => void;
  children: ReactNode;
}

export function MapTapTarget({
  label,
  cells,
  onSelect,
  children,
}: MapTapTargetProps): ReactElement {
  const backgroundColor = useTheme().colors.text;
  const [pressedBox, setPressedBox] = useState<Rectangle>();
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_MOVEMENT)
    .onBegin((point) => setPressedBox(findTappedCell(cells, point)?.box))
    .onStart((point) => {
      const cell = findTappedCell(cells, point);
      if (cell) onSelect?.(cell.region.geohash);
    })
    .onFinalize(() => setPressedBox(undefined));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} collapsable={false}>
        {children}
        {pressedBox && (
          <View
            style={[
              styles.highlight,
              {
                left: pressedBox.x,
                top: pressedBox.y,
                width: pressedBox.width,
                height: pressedBox.height,
                borderRadius: pressedBox.width / 5,
                backgroundColor,
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  highlight: { position: "absolute", opacity: 0.15, pointerEvents: "none" },
});
