import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SymptomDrawing } from "@/components/symptoms/SymptomDrawing";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { OptionTile } from "@/components/ui/OptionTile";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { SYMPTOM_LABELS } from "@/domain/symptomLabels";
import { SYMPTOMS, type Symptom } from "@/domain/symptoms";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface SymptomPickerProps {
  symptoms: Symptom[];
  onToggle: (symptom: Symptom) => void;
}

export function SymptomPicker({ symptoms, onToggle }: SymptomPickerProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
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
            <OptionTile
              key={symptom}
              role="checkbox"
              label={SYMPTOM_LABELS[symptom]}
              isSelected={isSelected}
              onPress={() => onToggle(symptom)}
              style={styles.option}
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
            </OptionTile>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: { paddingVertical: SPACING.xs },
  label: { flexGrow: 1, justifyContent: "center", minHeight: 30, paddingHorizontal: 6 },
  compactLabel: { paddingHorizontal: 2 },
  checkmark: { position: "absolute", top: 2, right: 2 },
});
