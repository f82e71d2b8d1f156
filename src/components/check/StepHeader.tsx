import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { formatStepTitle } from "@/domain/checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";

export interface LeafStepProps {
  leafIndex: LeafIndex;
  plantName: string;
  onCancel: () => void;
}

interface StepHeaderProps extends LeafStepProps {
  variant?: "card" | "overlay";
}

export function StepHeader({
  leafIndex,
  plantName,
  onCancel,
  variant = "card",
}: StepHeaderProps): ReactElement {
  const { colors } = useTheme();
  const [fillColor, trackColor] =
    variant === "overlay"
      ? [OVERLAY_COLORS.text, OVERLAY_COLORS.track]
      : [colors.primary, colors.neutralContainer];
  return (
    <View>
      <NavigationHeader
        title={formatStepTitle(leafIndex)}
        subtitle={plantName}
        variant={variant}
        action={
          <IconButton icon="close" label="Cancel check" variant={variant} onPress={onCancel} />
        }
      />
      <View style={styles.progress}>
        {LEAF_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= leafIndex ? fillColor : trackColor },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
