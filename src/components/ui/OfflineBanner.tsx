import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useIsOnline } from "@/hooks/device/useDeviceState";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export const OFFLINE_MESSAGE = "Offline. Your checks are safe on this phone.";

export function OfflineBanner(): ReactElement | null {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View style={[styles.banner, { backgroundColor: colors.neutralContainer }]}>
      <Icon name="cloud-offline-outline" color={colors.text} size={18} />
      <AppText variant="captionStrong">{OFFLINE_MESSAGE}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
});
