import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";
import { SYMPTOM_LABELS } from "@/domain/symptomLabels";
import type { Symptom } from "@/domain/symptoms";

import { SymptomDrawing } from "./SymptomDrawing";
import { SymptomSheet } from "./SymptomSheet";

/** Each chip opens its symptom's sheet. */
export function SymptomChips({ symptoms }: { symptoms: readonly Symptom[] }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.chips}>
      {symptoms.map((symptom) => (
        <SymptomChip key={symptom} symptom={symptom} />
      ))}
    </View>
  );
}

function SymptomChip({ symptom }: { symptom: Symptom }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${SYMPTOM_LABELS[symptom]}, common causes and first steps`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      >
        <SymptomDrawing symptom={symptom} size={26} />
        <AppText variant="captionStrong">{SYMPTOM_LABELS[symptom]}</AppText>
      </Touchable>
      <SymptomSheet
        symptom={symptom}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    chip: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      maxWidth: "100%",
      minHeight: MIN_TARGET_SIZE,
      paddingLeft: 10,
      paddingRight: 14,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
