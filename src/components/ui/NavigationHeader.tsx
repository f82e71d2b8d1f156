import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, MIN_TARGET_SIZE, SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const LEADING_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

interface NavigationHeaderProps {
  title: string;
  subtitle?: string | ReactElement;
  leadingButton?: keyof typeof LEADING_BUTTONS;
  /** One `IconButton` at the trailing end. */
  action?: ReactElement;
  variant?: "card" | "overlay";
}

/** The leading button goes back in the navigator, as Android Back and the iOS swipe do. */
export function NavigationHeader({
  title,
  subtitle,
  leadingButton = "back",
  action,
  variant = "card",
}: NavigationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const textStyle = variant === "overlay" && styles.overlayText;
  return (
    <View style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leadingButton]}
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.text}>
        <AppText variant="subheading" role="heading" isCentered numberOfLines={2} style={textStyle}>
          {title}
        </AppText>
        {typeof subtitle !== "string" ? (
          subtitle
        ) : (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            style={textStyle}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  overlayText: { color: OVERLAY_COLORS.text },
  action: { minWidth: MIN_TARGET_SIZE },
});
