import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { LocationSuggestions } from "@/components/garden/LocationSuggestions";
import { FormTextField } from "@/components/ui/FormTextField";
import type { PlantFormState } from "@/domain/plantForm";
import { MAX_LENGTHS, PLANT_FIELD_SCHEMAS } from "@/domain/validation";

interface PlantTextFieldsProps {
  form: UseFormReturn<PlantFormState>;
  isNameFocused: boolean;
}

export function PlantTextFields({ form, isNameFocused }: PlantTextFieldsProps): ReactElement {
  const { control, setFocus, setValue } = form;
  const locationLabel = useWatch({ control, name: "locationLabel" });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        schema={PLANT_FIELD_SCHEMAS.name}
        label="Name"
        placeholder="e.g. Roma tomato"
        characterLimit={MAX_LENGTHS.plantName}
        autoFocus={isNameFocused}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("species")}
      />
      <FormTextField
        control={control}
        name="species"
        schema={PLANT_FIELD_SCHEMAS.species}
        label="Species"
        isOptional
        placeholder="e.g. Solanum lycopersicum"
        characterLimit={MAX_LENGTHS.species}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("locationLabel")}
      />
      <FormTextField
        control={control}
        name="locationLabel"
        schema={PLANT_FIELD_SCHEMAS.locationLabel}
        label="Where it grows"
        isOptional
        placeholder="e.g. Greenhouse"
        characterLimit={MAX_LENGTHS.locationLabel}
        enterKeyHint="done"
      />
      <LocationSuggestions
        value={locationLabel}
        onSelect={(label) => setValue("locationLabel", label, { shouldValidate: true })}
      />
    </>
  );
}
