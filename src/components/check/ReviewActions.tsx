import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SPACING } from "@/constants/layout";
import { useRoundVisit, type RoundVisit } from "@/contexts/RoundVisitContext";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";
import { useSaveCheck } from "@/hooks/check/useSaveCheck";

interface ReviewActionsProps {
  flow: CheckFlow;
  isValid: boolean;
  /** Called in place of a save unless `isValid`. */
  onInvalid: () => void;
  onCancel: () => void;
  onSaved: () => void;
}

function getSaveLabel(visit: RoundVisit | null): string {
  if (visit === null) return "Save";
  return visit.plantNumber < visit.plantCount ? "Save and next" : "Save and finish";
}

/** Holds the state of the save, so that a save does not render the whole review again. */
export function ReviewActions({
  flow,
  isValid,
  onInvalid,
  onCancel,
  onSaved,
}: ReviewActionsProps): ReactElement {
  const { saveCheck, isSaving } = useSaveCheck(flow, onSaved);
  const visit = useRoundVisit();
  return (
    <View style={styles.actions}>
      <Button
        label={visit ? "Skip" : "Cancel"}
        variant="secondary"
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        label={getSaveLabel(visit)}
        icon={visit ? undefined : "checkmark"}
        isLoading={isSaving}
        onPress={isValid ? saveCheck : onInvalid}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 10 },
  cancel: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  save: { flexGrow: 4, flexShrink: 1, paddingHorizontal: SPACING.lg },
});
