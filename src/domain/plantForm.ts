import { object, string, type InferType } from "yup";

import { getNumberingMessage, listNewPlantNames, MAX_NEW_PLANT_COUNT } from "./plantNumbering";
import {
  getValidationMessage,
  PLANT_FIELD_SCHEMAS,
  type FormErrors,
  type PlantFormValues,
} from "./validation";

export interface PlantFormState extends PlantFormValues {
  /** The number of plants to add, as typed. */
  count: string;
  /** Empty if the plant has no photo of its own. */
  photoUri: string;
}

/** Returns null unless `text` is a whole number from 1 to `MAX_NEW_PLANT_COUNT`. */
export function parsePlantCount(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  return count >= 1 && count <= MAX_NEW_PLANT_COUNT ? count : null;
}

/** Returns the names that Save would give to new plants. */
export function listFormPlantNames(
  { name, count }: PlantFormState,
  existingNames: readonly string[],
): string[] {
  return listNewPlantNames(name, parsePlantCount(count) ?? 1, existingNames);
}

export function getPlantFormErrors(
  values: PlantFormState,
  existingNames: readonly string[],
): FormErrors<PlantFormState> {
  const { name, species, locationLabel } = PLANT_FIELD_SCHEMAS;
  const isCountValid = parsePlantCount(values.count) !== null;
  return {
    name:
      getValidationMessage(name, values.name) ??
      getNumberingMessage(listFormPlantNames(values, existingNames)),
    species: getValidationMessage(species, values.species),
    locationLabel: getValidationMessage(locationLabel, values.locationLabel),
    count: isCountValid ? undefined : `Enter a number from 1 to ${MAX_NEW_PLANT_COUNT}.`,
  };
}

/** What is stored of a plant form while the system's photo picker covers it. */
export const suspendedFormSchema = object({
  plantId: string(),
  values: object({ name: string(), species: string(), locationLabel: string(), count: string() }),
});

export type SuspendedForm = InferType<typeof suspendedFormSchema>;

export function pickChangedValues(
  values: PlantFormState,
  initialValues: PlantFormState,
): Partial<PlantFormState> {
  const initialEntries = new Map(Object.entries(initialValues));
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialEntries.get(name)),
  );
}
