import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, SPACING, TRANSITION_DURATION_MS } from "@/constants/layout";
import type { GardenPlant } from "@/domain/records";
import type { CollapsibleHeader } from "@/hooks/journal/useCollapsibleHeader";

import { PlantBackdrop } from "./PlantBackdrop";
import { PlantToolbar } from "./PlantToolbar";

const MIN_TALL_WINDOW_HEIGHT = 700;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface PlantHeaderProps {
  plant: GardenPlant;
  header: CollapsibleHeader;
}

export function PlantHeader({ plant, header }: PlantHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { isCollapsed, collapsibleHeight, setCollapsibleHeight } = header;
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const description = [plant.species, plant.locationLabel].filter(Boolean).join(" · ");
  const collapseStyle = useAnimatedStyle(() => ({
    marginTop: withTiming(isCollapsed ? -collapsibleHeight : 0, TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING),
  }));

  return (
    <View style={{ paddingTop: top }}>
      {isFocused && <StatusBar style="light" />}
      <PlantBackdrop plant={plant} hasIllustration={isTall && !isCollapsed} />
      <PlantToolbar plant={plant} hasTitle={isCollapsed} />
      <Animated.View
        aria-hidden={isCollapsed}
        onLayout={({ nativeEvent }) => setCollapsibleHeight(nativeEvent.layout.height)}
        style={[styles.details, isTall && styles.tallDetails, collapseStyle]}
      >
        <AppText
          variant={isTall ? "title" : "heading"}
          role="heading"
          numberOfLines={2}
          style={styles.name}
        >
          {plant.name}
        </AppText>
        <View style={styles.statusRow}>
          <AppText numberOfLines={isTall ? 2 : 1} style={styles.description}>
            {description}
          </AppText>
          {plant.latestCheck && <SeverityBadge severity={plant.latestCheck.status} />}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    justifyContent: "flex-end",
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
    pointerEvents: "none",
  },
  tallDetails: { minHeight: 120 },
  name: { color: OVERLAY_COLORS.text },
  statusRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  description: { flex: 1, color: OVERLAY_COLORS.text },
});
