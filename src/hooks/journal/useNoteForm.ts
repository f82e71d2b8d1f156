import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch, type Control } from "react-hook-form";
import { object, type StringSchema } from "yup";

import type { JournalMutation } from "../app/journalQueries";
import { useDiscardGuard } from "../ui/useDiscardGuard";

export interface NoteFormState {
  control: Control<{ text: string }>;
  isSaving: boolean;
  saveNote: () => void;
  /** Goes back without asking about unsaved text. */
  closeForm: () => void;
}

export function useNoteForm(
  schema: StringSchema<string>,
  initialText: string,
  saveMutation: JournalMutation<string>,
): NoteFormState {
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(object({ text: schema })),
    mode: "onChange",
    defaultValues: { text: initialText },
  });
  // formState.isDirty changes only after the asynchronous validation.
  const currentText = useWatch({ control, name: "text" });
  const disableDiscardGuard = useDiscardGuard(currentText !== formState.defaultValues?.text);

  function closeForm(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ text }) => saveMutation.mutate(text, closeForm));

  return {
    control,
    isSaving: saveMutation.isPending,
    saveNote: () => void submitForm(),
    closeForm,
  };
}
