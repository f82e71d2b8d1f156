import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { OVERLAY_COLORS } from "@/constants/colors";
import { MIN_TARGET_SIZE } from "@/constants/layout";

interface SkipButtonProps {
  variant?: "card" | "overlay";
  onPress: () => void;
}

/** For the trailing end of a header. */
export function SkipButton({ variant = "card", onPress }: SkipButtonProps): ReactElement {
  return (
    <Touchable aria-label="Skip" onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color="primary" style={variant === "overlay" && styles.overlayText}>
        Skip
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
  overlayText: { color: OVERLAY_COLORS.text },
});
