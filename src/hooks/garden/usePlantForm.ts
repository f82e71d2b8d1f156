import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { parsePlantCount, pickChangedValues, type PlantFormState } from "@/domain/plantForm";
import { getNumberingMessage, listNewPlantNames } from "@/domain/plantNumbering";
import type { ArchiveReason, GardenPlant } from "@/domain/records";

import { useGardenPlants, usePlant } from "./plantQueries";
import { useCoverPhoto, type CoverPhotoControl } from "./useCoverPhoto";
import { useDeletePlant } from "./useDeletePlant";
import { useSavePlant } from "./useSavePlant";
import { usePhotoUri } from "../device/usePhotoUri";
import { useGuardedForm } from "../ui/useGuardedForm";

export interface PlantFormParams {
  /** Omitted to add plants. */
  plantId?: string;
  /** Where the new plants grow. */
  locationLabel?: string;
  /** The changes in a form that the system ended behind the photo picker. */
  values?: Partial<PlantFormState>;
}

interface PlantForm {
  form: UseFormReturn<PlantFormState>;
  /** Null for a new plant, and for one that sync deleted during editing. */
  plant: GardenPlant | null;
  /** The names that Save would give to new plants. */
  newNames: string[];
  photo: CoverPhotoControl;
  isSaving: boolean;
  /** Validates the fields, saves them and closes the form. A reason also archives the plant. */
  submitForm: (archiveReason?: ArchiveReason) => void;
  /** `onArchive` is the confirmation's alternative. */
  deletePlant: (plant: GardenPlant, onArchive: () => void) => void;
}

export function usePlantForm({ plantId, locationLabel = "", values }: PlantFormParams): PlantForm {
  const navigation = useNavigation();
  const plant = usePlant(plantId).data ?? null;
  const existingNames = (useGardenPlants().data ?? []).map(({ name }) => name);
  const [initialValues] = useState<PlantFormState>({
    name: plant?.name ?? "",
    species: plant?.species ?? "",
    locationLabel: plant?.locationLabel ?? locationLabel,
    count: "1",
    photoUri: usePhotoUri(plant?.coverPhotoPath ?? null) ?? "",
  });
  const { form, disableDiscardGuard } = useGuardedForm(initialValues);
  const { control, reset } = form;
  useEffect(() => {
    if (values) reset({ ...initialValues, ...values }, { keepDefaultValues: true });
  }, [values, initialValues, reset]);

  const [name, count, photoUri] = useWatch({ control, name: ["name", "count", "photoUri"] });
  const newNames = listNewPlantNames(name, parsePlantCount(count) ?? 1, existingNames);
  const photo = useCoverPhoto({
    uri: photoUri,
    storedUri: initialValues.photoUri,
    setUri: (uri) => form.setValue("photoUri", uri),
    getSuspendedForm: () => {
      const { photoUri: _uri, ...changes } = pickChangedValues(form.getValues(), initialValues);
      return { plantId, values: { ...(locationLabel !== "" && { locationLabel }), ...changes } };
    },
  });
  const saveMutation = useSavePlant(plant?.id, initialValues);
  const deletePlant = useDeletePlant(() => {
    disableDiscardGuard();
    navigation.navigate("Tabs", undefined, { pop: true });
  });

  function closeForm(savedPlantId: string): void {
    disableDiscardGuard();
    if (savedPlantId === plantId) return navigation.goBack();
    const params = { plantId: savedPlantId };
    navigation.navigate("Tabs", { screen: "Garden", params }, { pop: true });
  }

  function saveValues(validValues: PlantFormState, archiveReason?: ArchiveReason): void {
    const message = getNumberingMessage(newNames);
    if (message !== undefined) form.setError("name", { message }, { shouldFocus: true });
    else saveMutation.mutate({ values: validValues, archiveReason }, closeForm);
  }

  return {
    form,
    plant,
    newNames,
    photo,
    isSaving: saveMutation.isPending,
    submitForm: (archiveReason) => {
      if (photo.isLoading) return;
      void form.handleSubmit((validValues) => saveValues(validValues, archiveReason))();
    },
    deletePlant,
  };
}
