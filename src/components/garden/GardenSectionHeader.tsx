import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import type { SectionHeader } from "@/domain/gardenSections";

interface GardenSectionHeaderProps {
  header: SectionHeader;
  onCheckAll: (locationLabel: string | null) => void;
}

export function GardenSectionHeader({
  header,
  onCheckAll,
}: GardenSectionHeaderProps): ReactElement {
  const { title, detail, location } = header;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {detail !== null && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {location && (
        <Button
          label="Check all"
          accessibilityLabel={`Check all in ${title}`}
          variant="text"
          size="small"
          onPress={() => onCheckAll(location.label)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACING.xs,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
