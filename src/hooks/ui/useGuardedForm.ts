import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { shallow } from "zustand/shallow";

import { useDiscardGuard } from "./useDiscardGuard";

interface GuardedForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  disableDiscardGuard: () => void;
}

/** A form that asks before its screen closes while a value differs from `defaultValues`. */
export function useGuardedForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
): GuardedForm<Values> {
  const form = useForm<Values>({ mode: "onChange", defaultValues });
  // formState.isDirty changes only after the asynchronous validation.
  const values = useWatch({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(
    !shallow<unknown>(values, form.formState.defaultValues),
  );
  return { form, disableDiscardGuard };
}
