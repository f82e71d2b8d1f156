import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { useRoundVisit } from "@/contexts/RoundVisitContext";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";
import { useCopyText } from "@/hooks/ui/useCopyText";

import { PromptLayout } from "./PromptLayout";

const EXPLANATION = "It was deleted on another phone, so this check can't be saved.";

/** The draft was deleted with the plant, so `flow` holds the only copy of the note. */
export function DeletedPlantPrompt({ flow }: { flow: CheckFlow }): ReactElement {
  const navigation = useNavigation();
  const visit = useRoundVisit();
  const copyNote = useCopyText("Note copied", "Couldn't copy the note. Try again.");
  const note = useStore(flow.store, (state) => state.draft.note.trim());
  const hasNote = note !== "";
  return (
    <PromptLayout
      header={<NavigationHeader title="New check" />}
      icon="trash"
      title="This plant was deleted"
      message={hasNote ? `${EXPLANATION} Copy your field note to keep it.` : EXPLANATION}
    >
      {hasNote && (
        <Button label="Copy my note" icon="copy-outline" onPress={() => copyNote(note)} />
      )}
      <Button
        label={visit ? "Continue round" : "Back to my garden"}
        variant={hasNote ? "secondary" : "primary"}
        onPress={visit?.skipPlant ?? (() => navigation.dispatch(StackActions.popToTop()))}
      />
    </PromptLayout>
  );
}
