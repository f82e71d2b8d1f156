import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Footnote({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.footnote}>
      <Icon name="information-circle-outline" color={colors.textSecondary} size={18} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
