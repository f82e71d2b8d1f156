import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { OVERLAY_COLORS } from "@/constants/colors";
import { PRIMARY_BUTTON_HEIGHT, RADII, SPACING } from "@/constants/layout";

interface CameraControlsProps {
  isTorchOn: boolean;
  isCapturing: boolean;
  /** Undefined disables the shutter. */
  onCapture: (() => void) | undefined;
  onToggleTorch: () => void;
  declineLabel: string;
  onDecline: () => void;
}

export function CameraControls({
  isTorchOn,
  isCapturing,
  onCapture,
  onToggleTorch,
  declineLabel,
  onDecline,
}: CameraControlsProps): ReactElement {
  const isDisabled = onCapture === undefined;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Touchable
          role="switch"
          aria-label="Torch"
          aria-checked={isTorchOn}
          onPress={onToggleTorch}
          style={[styles.torch, isTorchOn && styles.activeTorch]}
        >
          <Icon
            name={isTorchOn ? "flashlight" : "flashlight-outline"}
            color={isTorchOn ? OVERLAY_COLORS.background : OVERLAY_COLORS.text}
            size={24}
          />
        </Touchable>
      </View>
      <Touchable
        aria-label="Take photo"
        aria-busy={isCapturing}
        disabled={isDisabled}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={[styles.shutterDisc, isDisabled && styles.disabledDisc]}>
          {isCapturing && <ActivityIndicator color={OVERLAY_COLORS.text} aria-hidden />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <Touchable aria-label={declineLabel} onPress={onDecline} style={styles.decline}>
          <AppText variant="label" isCentered style={styles.declineLabel}>
            {declineLabel}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  side: { flex: 1, alignItems: "center" },
  torch: {
    width: PRIMARY_BUTTON_HEIGHT,
    height: PRIMARY_BUTTON_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.track,
  },
  activeTorch: { backgroundColor: OVERLAY_COLORS.text },
  shutter: {
    width: 82,
    height: 82,
    padding: 5,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: OVERLAY_COLORS.text,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.text,
  },
  disabledDisc: { backgroundColor: OVERLAY_COLORS.track },
  decline: { alignSelf: "stretch", minHeight: PRIMARY_BUTTON_HEIGHT, justifyContent: "center" },
  declineLabel: { color: OVERLAY_COLORS.text },
});
