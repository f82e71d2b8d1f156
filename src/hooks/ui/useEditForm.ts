import { useNavigation } from "@react-navigation/native";
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { shallow } from "zustand/shallow";

import { useDiscardGuard } from "./useDiscardGuard";
import type { ExclusiveMutation } from "../app/useExclusiveMutation";

export interface EditForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isSaving: boolean;
  /** Validates the fields, saves them and closes the form. */
  submitForm: () => void;
  /** Leaves the screen without asking about unsaved text. */
  closeForm: () => void;
  disableDiscardGuard: () => void;
}

/**
 * The state of a screen that edits one record and asks before it drops unsaved text.
 * `leaveScreen` replaces going back after a save.
 */
export function useEditForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  saveMutation: ExclusiveMutation<Values>,
  leaveScreen?: () => void,
): EditForm<Values> {
  const navigation = useNavigation();
  const form = useForm<Values>({ mode: "onChange", defaultValues });
  // formState.isDirty changes only after the asynchronous validation.
  const values = useWatch({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(
    !shallow<unknown>(values, form.formState.defaultValues),
  );

  function closeForm(): void {
    disableDiscardGuard();
    if (leaveScreen) leaveScreen();
    else navigation.goBack();
  }

  const submitForm = form.handleSubmit((validValues) =>
    saveMutation.mutate(validValues, closeForm),
  );

  return {
    form,
    isSaving: saveMutation.isPending,
    submitForm: () => void submitForm(),
    closeForm,
    disableDiscardGuard,
  };
}
