import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDate } from "@/domain/dates";
import { calculateDueState, calculateNextCheckWindow, formatDueDate } from "@/domain/nextCheck";
import type { Check } from "@/domain/records";
import { preventLineBreaks } from "@/domain/text";

interface NextCheckBannerProps {
  check: Pick<Check, "status" | "checkedAt">;
}

export function NextCheckBanner({ check }: NextCheckBannerProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const { firstDay, lastDay } = calculateNextCheckWindow(check, today);
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  const isOverdue = calculateDueState(check, today).type === "overdue";
  const color = isOverdue ? "error" : "onPrimaryContainer";
  const backgroundColor = isOverdue ? colors.errorContainer : colors.primaryContainer;

  return (
    <View accessible style={[styles.banner, { backgroundColor }]}>
      <Icon name={isOverdue ? "alarm-outline" : "calendar-outline"} color={colors[color]} />
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          Next check: {days.map((day) => preventLineBreaks(formatDate(day, today))).join(" – ")}
        </AppText>
        <AppText variant="caption" color={color}>
          {formatDueDate(check, today)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.thumbnail,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
