import type { ReactElement } from "react";

import { LocationSuggestions } from "@/components/garden/LocationSuggestions";
import { TextField } from "@/components/ui/TextField";
import type { PlantFormState } from "@/domain/plantForm";
import { MAX_LENGTHS } from "@/domain/validation";
import type { Form } from "@/hooks/ui/useForm";

interface PlantTextFieldsProps {
  form: Form<PlantFormState>;
  isNameFocused: boolean;
}

export function PlantTextFields({ form, isNameFocused }: PlantTextFieldsProps): ReactElement {
  const { values, setValue, getFieldProps, focusField } = form;
  return (
    <>
      <TextField
        {...getFieldProps("name")}
        label="Name"
        placeholder="e.g. Roma tomato"
        characterLimit={MAX_LENGTHS.plantName}
        autoFocus={isNameFocused}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("species")}
      />
      <TextField
        {...getFieldProps("species")}
        label="Species"
        isOptional
        placeholder="e.g. Solanum lycopersicum"
        characterLimit={MAX_LENGTHS.species}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("locationLabel")}
      />
      <TextField
        {...getFieldProps("locationLabel")}
        label="Where it grows"
        isOptional
        placeholder="e.g. Greenhouse"
        characterLimit={MAX_LENGTHS.locationLabel}
        enterKeyHint="done"
      />
      <LocationSuggestions
        value={values.locationLabel}
        onSelect={(label) => setValue("locationLabel", label)}
      />
    </>
  );
}
