import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SPACING } from "@/constants/layout";
import type { CheckFlow } from "@/hooks/check/checkFlow";
import { useLeafPhotoUris } from "@/hooks/check/useCheckFlow";

import { GuideSheet } from "./GuideSheet";
import { LeafPreview } from "./LeafPreview";
import { SeverityPicker } from "./SeverityPicker";
import { StepHeader, type LeafStepProps } from "./StepHeader";
import { StorageNotice } from "./StorageNotice";

export function RatingStep({ flow, ...step }: LeafStepProps & { flow: CheckFlow }): ReactElement {
  const { leafIndex } = step;
  const severity = useStore(flow.store, (state) => state.draft.leaves[leafIndex].severity);
  const isEditingLeaf = useStore(flow.store, (state) => state.isEditingLeaf);
  const getPhotoUri = useLeafPhotoUris(flow);
  const [isGuideVisible, setIsGuideVisible] = useState(false);

  return (
    <ScrollScreen
      header={<StepHeader {...step} />}
      footer={
        <Button
          label={isEditingLeaf ? "Done" : "Next"}
          isDisabled={severity === null}
          onPress={() => flow.completeLeaf(leafIndex)}
        />
      }
    >
      <StorageNotice flow={flow} />
      <LeafPreview leafIndex={leafIndex} uri={getPhotoUri(leafIndex)} onRetake={flow.openCamera} />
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
        <SeverityPicker value={severity} onChange={(value) => flow.setSeverity(leafIndex, value)} />
      </View>
      <GuideSheet isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
