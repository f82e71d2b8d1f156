import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, SPACING } from "@/constants/layout";
import type { CameraStatus, CaptureFailure } from "@/hooks/check/useCamera";

import { CameraControls } from "./CameraControls";
import { FramingGuide } from "./FramingGuide";
import { ErrorNotice } from "./ErrorNotice";
import { StepHeader, type LeafStepProps } from "./StepHeader";
import { LEAF_PROMPTS } from "./leafText";

const FAILURE_MESSAGES: Record<CaptureFailure, string> = {
  captureFailed: "That photo didn't work. Try again.",
  storageFull: "Storage is full. Skip the photo to carry on.",
};

const { shade, control, transparent } = OVERLAY_COLORS;

export interface CameraOverlayProps extends LeafStepProps {
  failure: CaptureFailure | undefined;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onSkip: () => void;
}

interface PreviewProps {
  status: CameraStatus | "paused";
  preview?: ReactElement;
  onCapture?: () => void;
}

/** The camera screen around `preview`, which is absent while no camera may be mounted. */
export function CameraOverlay({
  failure,
  isTorchOn,
  onToggleTorch,
  onSkip,
  status,
  preview,
  onCapture,
  ...step
}: CameraOverlayProps & PreviewProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <LinearGradient
        colors={[shade, control, transparent]}
        locations={[0, 0.75, 1]}
        style={[styles.top, { paddingTop: top }]}
      >
        <StepHeader {...step} variant="overlay" />
      </LinearGradient>
      <FramingGuide preview={preview}>
        {status === "starting" && <ActivityIndicator color={OVERLAY_COLORS.text} aria-hidden />}
        {status === "paused" && <Icon name="pause" color={OVERLAY_COLORS.text} size={28} />}
        {(status === "starting" || status === "paused") && (
          <AppText isCentered style={styles.hint}>
            {status === "starting" ? "Starting the camera" : "Camera paused"}
          </AppText>
        )}
      </FramingGuide>
      <LinearGradient
        colors={[transparent, control, shade]}
        locations={[0, 0.18, 1]}
        style={[styles.bottom, { paddingBottom: bottom + SPACING.lg }]}
      >
        {failure === undefined ? (
          <View style={styles.prompt}>
            <AppText variant="subheading" isCentered style={styles.title}>
              {LEAF_PROMPTS[step.leafIndex]}
            </AppText>
            <AppText isCentered style={styles.hint}>
              Fill the frame, and look underneath too.
            </AppText>
          </View>
        ) : (
          <ErrorNotice message={FAILURE_MESSAGES[failure]} />
        )}
        <CameraControls
          isTorchOn={isTorchOn}
          isCapturing={status === "capturing"}
          onCapture={status === "ready" ? onCapture : undefined}
          onToggleTorch={onToggleTorch}
          onSkip={onSkip}
        />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
  // On a short screen, the preview extends under the header.
  top: { zIndex: 1, paddingBottom: SPACING.lg },
  bottom: { gap: SPACING.xl, paddingTop: SPACING.xxxl, paddingHorizontal: GUTTER },
  prompt: { gap: SPACING.xs },
  title: { color: OVERLAY_COLORS.text },
  hint: { color: OVERLAY_COLORS.textSecondary },
});
