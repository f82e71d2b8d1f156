import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { DistanceUnit } from "@/domain/distance";
import type { MapScale } from "@/domain/mapProjection";
import type { MapZoom } from "@/domain/mapZoom";

const ZOOM_BUTTONS = {
  near: { label: "Zoom out", icon: "remove-circle-outline", nextZoom: "wide" },
  wide: { label: "Zoom in", icon: "add-circle-outline", nextZoom: "near" },
} as const;

interface MapToolbarProps {
  scale: MapScale;
  unit: DistanceUnit;
  zoom: MapZoom;
  onZoomChange: (zoom: MapZoom) => void;
}

/** It lies below the map, where it covers no cell. */
export function MapToolbar({ scale, unit, zoom, onZoomChange }: MapToolbarProps): ReactElement {
  const color = useTheme().colors.textSecondary;
  const { label, icon, nextZoom } = ZOOM_BUTTONS[zoom];
  return (
    <View style={styles.toolbar}>
      <View
        accessible
        aria-label={`Scale ${scale.distance} ${unit}. North is up.`}
        style={styles.scale}
      >
        <View style={[styles.scaleBar, { width: scale.length, borderColor: color }]} />
        <AppText variant="micro" color="textSecondary">
          {scale.distance} {unit}
        </AppText>
        <View style={styles.north}>
          <Icon name="arrow-up" color={color} size={13} />
          <AppText variant="micro" color="textSecondary">
            N
          </AppText>
        </View>
      </View>
      <Button
        label={label}
        icon={icon}
        variant="text"
        size="small"
        onPress={() => onZoomChange(nextZoom)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  scale: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: SPACING.xs },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  north: { flexDirection: "row", alignItems: "center", marginLeft: SPACING.sm },
});
