import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, MIN_TARGET_SIZE, PRIMARY_BUTTON_HEIGHT, SPACING } from "@/constants/layout";
import { ThemeProvider } from "@/contexts/ThemeContext";
import type { LeafIndex } from "@/domain/checkResult";
import type { CameraStatus, CaptureFailure } from "@/hooks/check/useCamera";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { CameraControls } from "./CameraControls";
import { ErrorNotice } from "./ErrorNotice";
import { FramingGuide } from "./FramingGuide";
import { LEAF_PROMPTS } from "./leafText";

const FAILURE_REASONS: Record<CaptureFailure, string> = {
  captureFailed: "didn't work. Try again.",
  storageFull: "didn't work, and storage is full. You can carry on without it.",
};

const { background, shade, control, transparent } = OVERLAY_COLORS;

export interface CameraOverlayProps {
  header: ReactElement;
  /** Renders a button below the shutter. It is disabled during a capture, which leaving would lose. */
  renderShortcut: ((isDisabled: boolean) => ReactElement) | null;
  leafIndex: LeafIndex;
  failure: CaptureFailure | undefined;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  declineLabel: string;
  onDecline: () => void;
}

interface PreviewProps {
  status: CameraStatus | "paused";
  preview?: ReactElement;
  onCapture?: () => void;
}

/** As high as the shortcut that it replaces, so that the shutter does not move between leaves. */
function FramingHint(): ReactElement {
  const minHeight = useIsCompact() ? MIN_TARGET_SIZE : PRIMARY_BUTTON_HEIGHT;
  return (
    <View style={[styles.framingHint, { minHeight }]}>
      <AppText isCentered style={styles.hint}>
        Fill the frame, and look underneath too.
      </AppText>
    </View>
  );
}

/** The camera screen around `preview`, which is absent while no camera may be mounted. */
export function CameraOverlay({
  header,
  renderShortcut,
  leafIndex,
  failure,
  status,
  preview,
  onCapture,
  ...controlProps
}: CameraOverlayProps & PreviewProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isCapturing = status === "capturing";
  return (
    <ThemeProvider appearance="dark">
      <View style={styles.screen}>
        <LinearGradient
          colors={[shade, control, transparent]}
          locations={[0, 0.75, 1]}
          style={[styles.top, { paddingTop: top }]}
        >
          {header}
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
          // Opaque from the prompt down, because the preview's edge can lie behind its text.
          colors={[transparent, background]}
          locations={[0, 0.18]}
          style={[styles.bottom, { paddingBottom: bottom + SPACING.lg }]}
        >
          {failure === undefined ? (
            <AppText variant="subheading" isCentered style={styles.title}>
              {LEAF_PROMPTS[leafIndex]}
            </AppText>
          ) : (
            <ErrorNotice message={`That photo of leaf ${leafIndex} ${FAILURE_REASONS[failure]}`} />
          )}
          <CameraControls
            {...controlProps}
            isCapturing={isCapturing}
            onCapture={status === "ready" ? onCapture : undefined}
          />
          {renderShortcut ? renderShortcut(isCapturing) : <FramingHint />}
        </LinearGradient>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: background },
  // On a short screen, the preview extends under the header.
  top: { zIndex: 1, paddingBottom: SPACING.lg },
  bottom: { gap: SPACING.lg, paddingTop: SPACING.xxxl, paddingHorizontal: GUTTER },
  framingHint: { justifyContent: "center" },
  title: { color: OVERLAY_COLORS.text },
  hint: { color: OVERLAY_COLORS.textSecondary },
});
