import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { OptionTile } from "@/components/ui/OptionTile";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { CARE_KINDS, CARE_NOTE_KIND_LABELS, type CareKind } from "@/domain/careNotes";

import { CARE_NOTE_ICONS } from "./careNoteIcons";

interface CareKindPickerProps {
  value: CareKind | null;
  /** Pressing the selected kind clears it. */
  onChange: (kind: CareKind | null) => void;
}

export function CareKindPicker({ value, onChange }: CareKindPickerProps): ReactElement {
  const { colors } = useTheme();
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
            <OptionTile
              key={kind}
              role="radio"
              label={CARE_NOTE_KIND_LABELS[kind]}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : kind)}
              style={styles.option}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={colors[color]} size={24} />
              <AppText variant="micro" color={color}>
                {CARE_NOTE_KIND_LABELS[kind]}
              </AppText>
            </OptionTile>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: { gap: SPACING.xs, paddingVertical: 14 },
});
