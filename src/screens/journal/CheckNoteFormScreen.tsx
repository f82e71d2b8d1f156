import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { NoteForm } from "@/components/journal/NoteForm";
import { TextField } from "@/components/ui/TextField";
import { checkNoteSchema, getValidationMessage, MAX_LENGTHS } from "@/domain/validation";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useCheckDetail, useSaveCheckNote } from "@/hooks/journal/checkQueries";
import { useEditForm } from "@/hooks/ui/useEditForm";
import type { RootScreenProps } from "@/navigation/paramLists";

/** Opens from the check detail, which has loaded the check. */
export function CheckNoteFormScreen({ route }: RootScreenProps<"CheckNoteForm">): ReactElement {
  const { checkId } = route.params;
  const check = useCheckDetail(checkId).data?.check;
  const plant = usePlant(check?.plantId).data;
  const [initialText] = useState(check?.note ?? "");
  const saveMutation = useSaveCheckNote(checkId, initialText);
  const { form, isSaving, submitForm } = useEditForm(
    { text: initialText },
    ({ text }) => ({ text: getValidationMessage(checkNoteSchema, text) }),
    saveMutation,
  );

  return (
    <NoteForm
      title="Edit note"
      plant={plant}
      deletedNoun={check ? undefined : "check"}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <TextField
        {...form.getFieldProps("text")}
        label="Field note"
        placeholder="What did you notice?"
        characterLimit={MAX_LENGTHS.checkNote}
        multiline
        autoFocus
        style={styles.input}
      />
    </NoteForm>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
