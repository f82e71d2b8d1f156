import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { OVERLAY_COLORS } from "@/constants/colors";
import { RADII, TRANSITION_DURATION_MS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { SEVERITIES, type Severity, type SeverityCounts } from "@/domain/severity";

interface SeverityBarProps {
  counts: SeverityCounts;
  /** Adds a last, translucent segment. For use on the forest gradient. */
  uncheckedCount?: number;
  height?: number;
  fills?: Record<Severity, string>;
}

/** A bar split in proportion to `counts`. It is decorative: pair it with `SeverityLegend`. */
export function SeverityBar({
  counts,
  uncheckedCount = 0,
  height = 10,
  fills,
}: SeverityBarProps): ReactElement {
  const { severityColors } = useTheme();
  const scale = useSharedValue(0);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: 2 * TRANSITION_DURATION_MS })), [scale]);

  return (
    <Animated.View aria-hidden style={[styles.bar, { height, gap: height / 5 }, growStyle]}>
      {SEVERITIES.filter((severity) => counts[severity] > 0).map((severity) => (
        <View
          key={severity}
          style={{
            flex: counts[severity],
            minWidth: height / 2,
            backgroundColor: fills?.[severity] ?? severityColors[severity].fill,
          }}
        />
      ))}
      {uncheckedCount > 0 && (
        <View
          style={{
            flex: uncheckedCount,
            minWidth: height / 2,
            backgroundColor: OVERLAY_COLORS.track,
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: "stretch",
    flexDirection: "row",
    borderRadius: RADII.pill,
    overflow: "hidden",
    transformOrigin: "left",
  },
});
