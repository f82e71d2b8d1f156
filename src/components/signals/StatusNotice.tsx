import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

/** The action wraps below the message where less than this width would remain. */
const MIN_MESSAGE_WIDTH = 160;

interface StatusNoticeProps {
  icon: IconName;
  text: string;
  action?: Pick<ComponentProps<typeof Button>, "label" | "onPress" | "isLoading">;
}

export function StatusNotice({ icon, text, action }: StatusNoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(text);
  return (
    <View style={[styles.notice, { backgroundColor: colors.neutralContainer }]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} color={colors.text} size={18} />
        <AppText variant="captionStrong">{text}</AppText>
      </View>
      {action && (
        <Button
          {...action}
          variant="secondary"
          size="small"
          style={{ backgroundColor: colors.card }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
