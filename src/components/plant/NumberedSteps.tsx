import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Severity } from "@/domain/severity";
import { useFontScale } from "@/hooks/ui/useFontScale";

const NUMBER_SIZE = 22;

interface NumberedStepsProps {
  steps: readonly string[];
  /** Selects the colour of the numbers. */
  severity: Severity;
}

export function NumberedSteps({ steps, severity }: NumberedStepsProps): ReactElement {
  const { container, text } = useTheme().severityColors[severity];
  const size = NUMBER_SIZE * useFontScale();
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { width: size, height: size, backgroundColor: container }]}>
            <AppText variant="captionStrong" style={{ color: text }}>
              {index + 1}
            </AppText>
          </View>
          <AppText>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 10 },
  step: { flexDirection: "row", gap: 10 },
  number: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
