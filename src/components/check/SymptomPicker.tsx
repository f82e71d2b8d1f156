import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SymptomDrawing } from "@/components/symptoms/SymptomDrawing";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { SYMPTOM_LABELS } from "@/domain/symptomLabels";
import { SYMPTOMS, type Symptom } from "@/domain/symptoms";
import { useHaptics } from "@/hooks/device/useHaptics";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

/** In a narrower window, at the current text size, a label would not fit one of four columns. */
const MIN_FOUR_COLUMN_WIDTH = 320;

interface SymptomPickerProps {
  symptoms: Symptom[];
  onToggle: (symptom: Symptom) => void;
}

export function SymptomPicker({ symptoms, onToggle }: SymptomPickerProps): ReactElement {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const isCompact = useIsCompact();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? "40%" : "20%";
  return (
    <View style={styles.picker}>
      <AppText variant="label" role="heading">
        What did you see?
        <AppText color="textSecondary"> optional</AppText>
      </AppText>
      <View style={styles.grid}>
        {SYMPTOMS.map((symptom) => {
          const isSelected = symptoms.includes(symptom);
          return (
            <Touchable
              key={symptom}
              role="checkbox"
              aria-label={SYMPTOM_LABELS[symptom]}
              aria-checked={isSelected}
              onPress={() => {
                haptics.playSelection();
                onToggle(symptom);
              }}
              style={[
                styles.option,
                { flexBasis },
                isSelected
                  ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
                  : { borderColor: colors.border, backgroundColor: colors.card },
              ]}
            >
              <SymptomDrawing symptom={symptom} size={48} />
              <View style={[styles.label, isCompact && styles.compactLabel]}>
                <AppText
                  variant="micro"
                  color={isSelected ? "onPrimaryContainer" : "text"}
                  isCentered
                >
                  {SYMPTOM_LABELS[symptom]}
                </AppText>
              </View>
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" color={colors.onPrimaryContainer} size={18} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  label: { flexGrow: 1, justifyContent: "center", minHeight: 30, paddingHorizontal: 6 },
  compactLabel: { paddingHorizontal: 2 },
  checkmark: { position: "absolute", top: 2, right: 2 },
});
