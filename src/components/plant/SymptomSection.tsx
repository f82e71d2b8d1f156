import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SymptomChips } from "@/components/symptoms/SymptomChips";
import { SymptomSheet } from "@/components/symptoms/SymptomSheet";
import { SymptomTile } from "@/components/symptoms/SymptomTile";
import { AppText } from "@/components/ui/AppText";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/layout";
import type { Check } from "@/domain/records";
import { Severity } from "@/domain/severity";
import { SYMPTOM_GUIDES } from "@/domain/symptomGuides";
import { SYMPTOM_LABELS } from "@/domain/symptomLabels";
import { SYMPTOMS, type Symptom } from "@/domain/symptoms";

interface SymptomSectionProps {
  check: Pick<Check, "status" | "symptoms">;
}

/** Lists the symptoms of `check`. Offers all symptoms if it is not Healthy and has none. */
export function SymptomSection({ check }: SymptomSectionProps): ReactElement | null {
  const hasSymptoms = check.symptoms.length > 0;
  if (!hasSymptoms && check.status === Severity.Healthy) return null;
  return (
    <View style={styles.section}>
      <AppText variant="subheading" role="heading">
        {hasSymptoms ? "About what you saw" : "Look up what you saw"}
      </AppText>
      {hasSymptoms ? (
        <ListGroup>
          {check.symptoms.map((symptom) => (
            <SymptomRow key={symptom} symptom={symptom} />
          ))}
        </ListGroup>
      ) : (
        <SymptomChips symptoms={SYMPTOMS} />
      )}
    </View>
  );
}

function SymptomRow({ symptom }: { symptom: Symptom }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={<SymptomTile symptom={symptom} size={44} />}
        title={SYMPTOM_LABELS[symptom]}
        subtitle={`${SYMPTOM_GUIDES[symptom].causes.length} common causes, and first steps`}
        onPress={() => setIsSheetOpen(true)}
      />
      <SymptomSheet
        symptom={symptom}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginBottom: SPACING.sm } });
