import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

/** A problem that does not stop the check. */
export function ErrorNotice({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors.errorContainer }]}>
      <Icon name="alert-circle" color={colors.error} />
      <AppText variant="captionStrong" color="error">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.thumbnail,
  },
});
