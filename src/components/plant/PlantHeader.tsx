import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { TruncatedText } from "@/components/ui/TruncatedText";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, SPACING, TRANSITION_DURATION_MS } from "@/constants/layout";
import { isPastPlant } from "@/domain/pastPlants";
import { formatPlantDetails, formatPlantName } from "@/domain/plantLabel";
import type { GardenPlant } from "@/domain/records";
import { usePlantPicture } from "@/hooks/garden/usePlantPicture";
import type { CollapsibleHeader } from "@/hooks/journal/useCollapsibleHeader";
import { useIsTall } from "@/hooks/ui/useIsTall";

import { PlantBackdrop } from "./PlantBackdrop";
import { PlantToolbar } from "./PlantToolbar";

const MAX_TITLE_LENGTH = 20;
const TIMING = { duration: TRANSITION_DURATION_MS };
const { control, shade, transparent } = OVERLAY_COLORS;

interface PlantHeaderProps {
  plant: GardenPlant;
  header: CollapsibleHeader;
}

/** A short window or large text leaves out the space for the photo. Scrolling leaves the toolbar. */
export function PlantHeader({ plant, header }: PlantHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isCollapsed, collapsibleHeight, setCollapsibleHeight } = header;
  const isTall = useIsTall();
  const picture = usePlantPicture(plant);
  const tint = picture.uri === null ? picture.tint : null;
  const shadeColor = tint ? transparent : control;
  const collapseStyle = useAnimatedStyle(() => ({
    marginTop: withTiming(isCollapsed ? -collapsibleHeight : 0, TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING),
  }));

  return (
    <View style={{ paddingTop: top }}>
      {isFocused && !tint && <StatusBar style="light" />}
      <PlantBackdrop picture={picture} isProminent={isTall && !isCollapsed} />
      <PlantToolbar plant={plant} tint={tint} hasTitle={isCollapsed} />
      <Animated.View
        aria-hidden={isCollapsed}
        onLayout={({ nativeEvent }) => setCollapsibleHeight(nativeEvent.layout.height)}
        style={[styles.details, collapseStyle]}
      >
        {isTall && <LinearGradient colors={[transparent, shadeColor]} style={styles.photoSpace} />}
        <LinearGradient colors={isTall && !tint ? [control, shade] : [transparent, shadeColor]}>
          <PlantIdentity plant={plant} isTall={isTall} color={tint?.text ?? OVERLAY_COLORS.text} />
        </LinearGradient>
      </Animated.View>
    </View>
  );
}

interface PlantIdentityProps {
  plant: GardenPlant;
  isTall: boolean;
  color: string;
}

function PlantIdentity({ plant, isTall, color }: PlantIdentityProps): ReactElement {
  const name = formatPlantName(plant);
  const description = formatPlantDetails(plant);
  const badge = plant.latestCheck && !isPastPlant(plant) && (
    <SeverityBadge severity={plant.latestCheck.status} />
  );
  return (
    <View style={styles.identity}>
      <View style={styles.row}>
        <View style={styles.text}>
          {isTall ? (
            <AppText
              variant={name.length <= MAX_TITLE_LENGTH ? "title" : "heading"}
              role="heading"
              style={{ color }}
            >
              {name}
            </AppText>
          ) : (
            <TruncatedText variant="heading" role="heading" text={name} style={{ color }} />
          )}
        </View>
        {description === "" && badge}
      </View>
      {description !== "" && (
        <View style={styles.row}>
          <AppText numberOfLines={isTall ? 2 : 1} style={[styles.text, { color }]}>
            {description}
          </AppText>
          {badge}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // While collapsed, the transparent details lie over the toolbar's buttons.
  details: { pointerEvents: "none" },
  photoSpace: { height: 36 },
  identity: { gap: 2, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
