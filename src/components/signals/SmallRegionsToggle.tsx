import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { SMALL_GROUP_TEXT } from "@/domain/regionText";
import { formatCount } from "@/domain/text";

interface SmallRegionsToggleProps {
  regionCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function SmallRegionsToggle({
  regionCount,
  isExpanded,
  onPress,
}: SmallRegionsToggleProps): ReactElement {
  const { colors } = useTheme();
  const label = `${formatCount(regionCount, "area")} with ${SMALL_GROUP_TEXT} signals`;
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress}>
      <Card style={styles.card}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          color={colors.textSecondary}
          size={18}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
