import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NumberedSteps } from "@/components/plant/NumberedSteps";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { ListGroup } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Sheet } from "@/components/ui/Sheet";
import { Severity } from "@/domain/severity";
import { SYMPTOM_GUIDE_CAVEAT, SYMPTOM_GUIDES } from "@/domain/symptomGuides";
import { SYMPTOM_LABELS } from "@/domain/symptomLabels";
import type { Symptom } from "@/domain/symptoms";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { SymptomTile } from "./SymptomTile";

interface SymptomSheetProps {
  symptom: Symptom;
  isVisible: boolean;
  onClose: () => void;
}

export function SymptomSheet({ symptom, isVisible, onClose }: SymptomSheetProps): ReactElement {
  // The header does not scroll, so on a compact screen the hint moves into the content.
  const isCompact = useIsCompact();
  const { hint, causes, firstSteps } = SYMPTOM_GUIDES[symptom];
  return (
    <Sheet
      title={SYMPTOM_LABELS[symptom]}
      subtitle={isCompact ? undefined : hint}
      leading={<SymptomTile symptom={symptom} size={isCompact ? 48 : 72} />}
      isVisible={isVisible}
      onClose={onClose}
    >
      {isCompact && <AppText color="textSecondary">{hint}</AppText>}
      <SectionHeading title="Common causes, and how to tell" />
      <ListGroup>
        {causes.map(({ name, signs }) => (
          <View key={name} accessible style={styles.cause}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {signs}
            </AppText>
          </View>
        ))}
      </ListGroup>
      <SectionHeading title="First steps" />
      <Card>
        <NumberedSteps steps={firstSteps} severity={Severity.Healthy} />
      </Card>
      <Footnote text={SYMPTOM_GUIDE_CAVEAT} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cause: { gap: 1, paddingVertical: 10 } });
