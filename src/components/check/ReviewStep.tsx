import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { CheckResultCard } from "@/components/journal/CheckResultCard";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TextField } from "@/components/ui/TextField";
import { PRIMARY_BUTTON_HEIGHT } from "@/constants/layout";
import { getDraftSeverities, hasAffectedLeaf, type CheckDraft } from "@/domain/checkDraft";
import { LEAF_INDEXES } from "@/domain/checkResult";
import type { GardenPlant } from "@/domain/records";
import { checkNoteSchema, getValidationMessage, MAX_LENGTHS } from "@/domain/validation";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";

import { ReviewActions } from "./ReviewActions";
import { ReviewFacts } from "./ReviewFacts";
import { ReviewHeader } from "./ReviewHeader";
import { ReviewTiles } from "./ReviewTiles";
import { StorageNotices } from "./StorageNotices";
import { SymptomPicker } from "./SymptomPicker";

interface ReviewStepProps {
  flow: CheckFlow;
  draft: CheckDraft;
  plant: GardenPlant;
  onAddLocation: () => void;
  onCancel: () => void;
  onSaved: () => void;
}

export function ReviewStep({
  flow,
  draft,
  plant,
  onAddLocation,
  onCancel,
  onSaved,
}: ReviewStepProps): ReactElement {
  const noteInput = useRef<TextInput>(null);
  const noteError = getValidationMessage(checkNoteSchema, draft.note);
  // Saving makes this check the latest, while the step is still on screen.
  const [previousStatus] = useState(plant.latestCheck?.status ?? null);

  const footer = (
    <ReviewActions
      flow={flow}
      isValid={noteError === undefined}
      onInvalid={() => noteInput.current?.focus()}
      onCancel={onCancel}
      onSaved={onSaved}
    />
  );

  return (
    <ScrollScreen header={<ReviewHeader draft={draft} plant={plant} />} footer={footer}>
      <CheckResultCard leaves={getDraftSeverities(draft)} previousStatus={previousStatus} />
      <ReviewTiles
        leaves={draft.leaves}
        onSelect={(leafIndex) => flow.editDraft({ type: "leafChangeStarted", leafIndex })}
      />
      <StorageNotices flow={flow} leafIndexes={LEAF_INDEXES} />
      {hasAffectedLeaf(draft) && (
        <SymptomPicker
          symptoms={draft.symptoms}
          onToggle={(symptom) => flow.editDraft({ type: "symptomToggled", symptom })}
        />
      )}
      <TextField
        ref={noteInput}
        label="Field note"
        isOptional
        multiline
        placeholder="What did you notice?"
        value={draft.note}
        onChangeText={(note) => flow.editDraft({ type: "noteChanged", note })}
        characterLimit={MAX_LENGTHS.checkNote}
        error={noteError}
        style={draft.note === "" && styles.emptyNote}
      />
      <ReviewFacts
        draft={draft}
        onAddLocation={onAddLocation}
        onRemoveLocation={() => flow.editDraft({ type: "locationRemoved" })}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emptyNote: { minHeight: PRIMARY_BUTTON_HEIGHT },
});
