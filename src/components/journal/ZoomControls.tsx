import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { OVERLAY_COLORS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { MAX_SCALE, MIN_SCALE } from "@/domain/zoomTransform";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface ZoomControlsProps {
  scale: number;
  onZoom: (scale: number) => void;
}

/** The alternative to a pinch, for gloves and screen readers. */
export function ZoomControls({ scale, onZoom }: ZoomControlsProps): ReactElement {
  const scaleText = `${scale.toLocaleString(undefined, { maximumFractionDigits: 1 })}×`;
  useAnnouncement(scaleText, { isSilentOnMount: true });
  return (
    <View style={styles.controls}>
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="overlay"
        isDisabled={scale === MIN_SCALE}
        onPress={() => onZoom(Math.ceil(scale) - 1)}
      />
      <AppText variant="label" isCentered style={styles.scale}>
        {scaleText}
      </AppText>
      <IconButton
        icon="add"
        label="Zoom in"
        variant="overlay"
        isDisabled={scale === MAX_SCALE}
        onPress={() => onZoom(Math.floor(scale) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: OVERLAY_COLORS.track,
    backgroundColor: OVERLAY_COLORS.control,
  },
  scale: { minWidth: 40, color: OVERLAY_COLORS.text },
});
