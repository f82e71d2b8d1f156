import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { SEVERITIES, SEVERITY_LABELS, type Severity } from "@/domain/severity";
import { useHaptics } from "@/hooks/device/useHaptics";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { SEVERITY_SUMMARIES } from "./leafText";

const MAX_FONT_SCALE_IN_COLUMNS = 1.2;

interface SeverityPickerProps {
  value: Severity | null;
  onChange: (severity: Severity) => void;
}

export function SeverityPicker({ value, onChange }: SeverityPickerProps): ReactElement {
  const haptics = useHaptics();
  return (
    <View role="radiogroup" style={styles.grid}>
      {SEVERITIES.map((severity) => (
        <SeverityChip
          key={severity}
          severity={severity}
          isSelected={severity === value}
          onPress={() => {
            haptics.playSelection();
            onChange(severity);
          }}
        />
      ))}
    </View>
  );
}

interface SeverityChipProps {
  severity: Severity;
  isSelected: boolean;
  onPress: () => void;
}

function SeverityChip({ severity, isSelected, onPress }: SeverityChipProps): ReactElement {
  const { colors, severityColors } = useTheme();
  const isCompact = useIsCompact();
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALE_IN_COLUMNS;
  const { container, text } = severityColors[severity];
  const textStyle = isSelected && { color: text };
  return (
    <Touchable
      role="radio"
      aria-label={`${SEVERITY_LABELS[severity]}: ${SEVERITY_SUMMARIES[severity]}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        isStacked && styles.stackedChip,
        isSelected
          ? { borderColor: text, backgroundColor: container }
          : { borderColor: colors.border, backgroundColor: colors.card },
      ]}
    >
      <LeafDiagram severity={severity} height={isCompact && !isStacked ? 44 : 60} />
      <View style={styles.text}>
        <AppText variant="subheading" style={textStyle}>
          {SEVERITY_LABELS[severity]}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={textStyle}>
          {SEVERITY_SUMMARIES[severity]}
        </AppText>
      </View>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" color={text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  chip: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 92,
    padding: 10,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  compactChip: { minHeight: 76, gap: 6, padding: 6 },
  stackedChip: { flexBasis: "100%", gap: SPACING.md, paddingHorizontal: SPACING.md },
  text: { flex: 1 },
  checkmark: { position: "absolute", top: 5, right: 5 },
});
