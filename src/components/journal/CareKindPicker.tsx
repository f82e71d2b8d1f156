import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";
import { CARE_KINDS, CARE_NOTE_KIND_LABELS, type CareKind } from "@/domain/careNotes";
import { useHaptics } from "@/hooks/device/useHaptics";

import { CARE_NOTE_ICONS } from "./careNoteIcons";

/** In a narrower window, at the current text size, a label would not fit one of four columns. */
const MIN_FOUR_COLUMN_WIDTH = 320;

interface CareKindPickerProps {
  value: CareKind | null;
  /** Pressing the selected kind clears it. */
  onChange: (kind: CareKind | null) => void;
}

export function CareKindPicker({ value, onChange }: CareKindPickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const haptics = useHaptics();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? "40%" : "20%";
  return (
    <View style={styles.picker}>
      <AppText variant="label">
        What did you do?
        <AppText color="textSecondary"> optional</AppText>
      </AppText>
      <View role="radiogroup" aria-label="What did you do?" style={styles.options}>
        {CARE_KINDS.map((kind) => {
          const isSelected = kind === value;
          const color = isSelected ? "onPrimaryContainer" : "text";
          const icon = CARE_NOTE_ICONS[kind];
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-label={CARE_NOTE_KIND_LABELS[kind]}
              aria-checked={isSelected}
              onPress={() => {
                haptics.playSelection();
                onChange(isSelected ? null : kind);
              }}
              style={[styles.option, { flexBasis }, isSelected && styles.selectedOption]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={colors[color]} size={24} />
              <AppText variant="micro" color={color}>
                {CARE_NOTE_KIND_LABELS[kind]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: { gap: SPACING.sm },
    options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    option: {
      flexGrow: 1,
      alignItems: "center",
      gap: SPACING.xs,
      paddingVertical: 14,
      borderWidth: 2,
      borderRadius: RADII.input,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  });
