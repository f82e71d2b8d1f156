import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SPACING } from "@/constants/layout";
import { canRateAllHealthy } from "@/domain/draftEdits";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";

import { AllHealthyButton } from "./AllHealthyButton";
import { GuideSheet } from "./GuideSheet";
import { LeafPreview } from "./LeafPreview";
import { SeverityPicker } from "./SeverityPicker";
import { StepHeader, type LeafStepProps } from "./StepHeader";
import { StorageNotices } from "./StorageNotices";

interface RatingStepProps extends LeafStepProps {
  flow: CheckFlow;
}

export function RatingStep({ flow, ...stepProps }: RatingStepProps): ReactElement {
  const { draft, step } = stepProps;
  const { severity, photoPath } = draft.leaves[step.leafIndex];
  const [isGuideVisible, setIsGuideVisible] = useState(false);

  const footer = (
    <View style={styles.actions}>
      {canRateAllHealthy(draft) && <AllHealthyButton flow={flow} style={styles.shortcut} />}
      <Button
        label={draft.change === null ? "Next" : "Done"}
        isDisabled={severity === null}
        onPress={() => flow.editDraft({ type: "leafCompleted" })}
        style={styles.next}
      />
    </View>
  );

  return (
    <ScrollScreen header={<StepHeader {...stepProps} />} footer={footer}>
      <StorageNotices flow={flow} leafIndexes={[step.leafIndex]} />
      <LeafPreview
        leafIndex={step.leafIndex}
        path={photoPath}
        onRetake={() => flow.editDraft({ type: "retakeStarted" })}
      />
      <View style={styles.question}>
        <View style={styles.heading}>
          <AppText variant="heading" role="heading">
            How does it look?
          </AppText>
          <Button
            label="Guide"
            icon="help-circle-outline"
            variant="text"
            size="small"
            onPress={() => setIsGuideVisible(true)}
          />
        </View>
        <SeverityPicker
          value={severity}
          onChange={(value) => flow.editDraft({ type: "leafRated", severity: value })}
        />
      </View>
      <GuideSheet isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  actions: { flexDirection: "row", gap: 10 },
  shortcut: { flexShrink: 1, paddingHorizontal: SPACING.lg },
  next: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
