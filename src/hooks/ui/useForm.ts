import { useState, type RefCallback } from "react";
import type { TextInput } from "react-native";
import { shallow } from "zustand/shallow";

import type { FormErrors } from "@/domain/validation";

import { useDiscardGuard } from "./useDiscardGuard";

export interface FieldProps<Value> {
  ref: RefCallback<TextInput>;
  value: Value;
  /** Undefined until the field has been edited or the form submitted. */
  error: string | undefined;
  onChangeText: (value: Value) => void;
}

export interface Form<Values> {
  values: Values;
  setValue: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  getFieldProps: <Name extends keyof Values>(name: Name) => FieldProps<Values[Name]>;
  focusField: (name: keyof Values) => void;
  /** Shows every error, focuses the first invalid field, and returns whether there is none. */
  validateFields: () => boolean;
  disableDiscardGuard: () => void;
}

/** A form that asks before its screen closes while a value differs from its first `defaults`. */
export function useForm<Values extends object>(
  defaults: Values,
  getErrors: (values: Values) => FormErrors<Values>,
  initialEdits: Partial<Values> = {},
): Form<Values> {
  const [initialValues] = useState(defaults);
  const [edits, setEdits] = useState(initialEdits);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [inputs] = useState(() => new Map<PropertyKey, TextInput | null>());
  const values = { ...initialValues, ...edits };
  const errors = getErrors(values);
  const disableDiscardGuard = useDiscardGuard(!shallow<Values>(values, initialValues));

  function setValue<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    setEdits((previousEdits) => ({ ...previousEdits, [name]: value }));
  }

  function validateFields(): boolean {
    setIsSubmitted(true);
    const [invalidName] = Object.entries(errors).find(([, error]) => error !== undefined) ?? [];
    if (invalidName !== undefined) inputs.get(invalidName)?.focus();
    return invalidName === undefined;
  }

  return {
    values,
    setValue,
    getFieldProps: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: values[name],
      error: isSubmitted || name in edits ? errors[name] : undefined,
      onChangeText: (value) => setValue(name, value),
    }),
    focusField: (name) => inputs.get(name)?.focus(),
    validateFields,
    disableDiscardGuard,
  };
}
