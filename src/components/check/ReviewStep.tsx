import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TextField } from "@/components/ui/TextField";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatStepTitle, getDraftSeverities } from "@/domain/checkDraft";
import { formatDayAndTime } from "@/domain/dates";
import { capitalizeText } from "@/domain/text";
import { checkNoteSchema, getValidationMessage, MAX_LENGTHS } from "@/domain/validation";
import { useSetting } from "@/hooks/app/useSettings";
import type { CheckFlow } from "@/hooks/check/checkFlow";
import type { CheckExit } from "@/hooks/check/useCheckExit";
import { useLeafPhotoUris } from "@/hooks/check/useCheckFlow";

import { LeafTiles } from "./LeafTiles";
import { LocationRow } from "./LocationRow";
import { ResultCard } from "./ResultCard";
import { StorageNotice } from "./StorageNotice";

interface ReviewStepProps {
  flow: CheckFlow;
  exit: CheckExit;
  plantName: string;
  onAddLocation: () => void;
}

export function ReviewStep({
  flow,
  exit,
  plantName,
  onAddLocation,
}: ReviewStepProps): ReactElement {
  const today = useToday();
  const shareSignals = useSetting("shareSignals");
  const draft = useStore(flow.store, (state) => state.draft);
  const getPhotoUri = useLeafPhotoUris(flow);
  const noteInput = useRef<TextInput>(null);
  const noteError = getValidationMessage(checkNoteSchema, draft.note);
  const leaves = getDraftSeverities(draft);

  const footer = (
    <View style={styles.actions}>
      <Button label="Cancel" variant="secondary" onPress={exit.cancelCheck} style={styles.cancel} />
      <Button
        label="Save"
        icon="checkmark"
        isLoading={exit.isSaving}
        onPress={() => (noteError === undefined ? exit.saveCheck() : noteInput.current?.focus())}
        style={styles.save}
      />
    </View>
  );

  return (
    <ScrollScreen header={<NavigationHeader title={formatStepTitle("review")} />} footer={footer}>
      <StorageNotice flow={flow} />
      <ResultCard plantName={plantName} leaves={leaves} />
      <LeafTiles
        leaves={[
          { leafIndex: 1, severity: leaves[0], photoUri: getPhotoUri(1) },
          { leafIndex: 2, severity: leaves[1], photoUri: getPhotoUri(2) },
          { leafIndex: 3, severity: leaves[2], photoUri: getPhotoUri(3) },
        ]}
        actionLabel="Change"
        onSelect={flow.editLeaf}
      />
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={capitalizeText(formatDayAndTime(draft.checkedAt, today))}
        />
        <LocationRow
          location={draft.location}
          onAdd={onAddLocation}
          onRemove={flow.removeLocation}
        />
        {shareSignals && draft.location.type === "found" && (
          <ListRow
            icon="radio-outline"
            title="An anonymous signal will be shared"
            subtitle="Only the area, the status and the day"
          />
        )}
      </ListGroup>
      <TextField
        ref={noteInput}
        label="Field note"
        isOptional
        multiline
        placeholder="What did you notice?"
        value={draft.note}
        onChangeText={flow.setNote}
        characterLimit={MAX_LENGTHS.checkNote}
        error={noteError}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 10 },
  cancel: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg },
  save: { flexGrow: 4, paddingHorizontal: SPACING.lg },
});
