import { useNavigation } from "@react-navigation/native";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";

import { useGuardedForm } from "./useGuardedForm";
import type { ExclusiveMutation } from "../app/useExclusiveMutation";

export interface EditForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isSaving: boolean;
  /** Validates the fields, saves them and closes the form. */
  submitForm: () => void;
  /** Leaves the screen without asking about unsaved text. */
  closeForm: () => void;
}

/** The state of a screen that edits one record and asks before it drops unsaved text. */
export function useEditForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  saveMutation: ExclusiveMutation<Values>,
): EditForm<Values> {
  const navigation = useNavigation();
  const { form, disableDiscardGuard } = useGuardedForm(defaultValues);

  function closeForm(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((validValues) =>
    saveMutation.mutate(validValues, closeForm),
  );

  return {
    form,
    isSaving: saveMutation.isPending,
    submitForm: () => void submitForm(),
    closeForm,
  };
}
