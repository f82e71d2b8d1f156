import { useNavigation } from "@react-navigation/native";

import type { FormErrors } from "@/domain/validation";

import { useForm, type Form } from "./useForm";
import type { ExclusiveMutation } from "../app/useExclusiveMutation";

export interface EditForm<Values> {
  form: Form<Values>;
  isSaving: boolean;
  /** Validates the fields, saves them and closes the form. */
  submitForm: () => void;
  /** Leaves the screen without asking about unsaved text. */
  closeForm: () => void;
}

/** The state of a screen that edits one record and asks before it drops unsaved text. */
export function useEditForm<Values extends object>(
  defaults: Values,
  getErrors: (values: Values) => FormErrors<Values>,
  saveMutation: ExclusiveMutation<Values>,
): EditForm<Values> {
  const navigation = useNavigation();
  const form = useForm(defaults, getErrors);

  function closeForm(): void {
    form.disableDiscardGuard();
    navigation.goBack();
  }

  function submitForm(): void {
    if (form.validateFields()) saveMutation.mutate(form.values, closeForm);
  }

  return { form, isSaving: saveMutation.isPending, submitForm, closeForm };
}
