import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Severity } from "@/domain/severity";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

const ACTION_LABEL = "Check my plants";

interface WarningBannerProps {
  title: string;
  message: string;
  icon: IconName;
  /** Chooses the colours. */
  severity: Severity;
}

/** The whole banner is the button, which leads to the top of the whole garden. */
export function WarningBanner({
  title,
  message,
  icon,
  severity,
}: WarningBannerProps): ReactElement {
  const navigation = useNavigation();
  const { text: color, container } = useTheme().severityColors[severity];
  useAnnouncement(title);
  return (
    <Touchable
      aria-label={`${title}. ${message} ${ACTION_LABEL}`}
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Garden", params: { filter: { type: "all" } } })
      }
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Icon name={icon} color={color} size={22} />
      <View style={styles.text}>
        <AppText variant="label" style={{ color }}>
          {title}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {message}
        </AppText>
        <View style={styles.action}>
          <AppText variant="label" style={{ color }}>
            {ACTION_LABEL}
          </AppText>
          <Icon name="chevron-forward" color={color} size={16} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flex: 1, gap: 2 },
  action: { flexDirection: "row", alignItems: "center", gap: 2, marginTop: 2 },
});
