import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

interface SkeletonProps {
  /** Names what is loading, such as "Loading plants". */
  label: string;
  /** One placeholder card is drawn for each height. */
  heights: readonly number[];
}

export function Skeleton({ label, heights }: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.neutralContainer;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { borderRadius: RADII.card },
});
