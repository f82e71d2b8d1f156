import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  getPlantFormErrors,
  listFormPlantNames,
  pickChangedValues,
  type PlantFormState,
} from "@/domain/plantForm";
import type { ArchiveReason, GardenPlant } from "@/domain/records";

import { useGardenPlants, usePlant } from "./plantQueries";
import { useCoverPhoto, type CoverPhotoControl } from "./useCoverPhoto";
import { useDeletePlant } from "./useDeletePlant";
import { useSavePlant } from "./useSavePlant";
import { usePhotoUri } from "../device/usePhotoUri";
import { useForm, type Form } from "../ui/useForm";

export interface PlantFormParams {
  /** Omitted to add plants. */
  plantId?: string;
  /** The initial value for new plants. */
  locationLabel?: string;
  /** The changes in a form that the system ended behind the photo picker. */
  values?: Partial<PlantFormState>;
}

interface PlantForm {
  form: Form<PlantFormState>;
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
  const form = useForm(initialValues, (state) => getPlantFormErrors(state, existingNames), values);
  const photo = useCoverPhoto({
    uri: form.values.photoUri,
    storedUri: initialValues.photoUri,
    setUri: (uri) => form.setValue("photoUri", uri),
    getSuspendedForm: () => {
      const { photoUri: _uri, ...changes } = pickChangedValues(form.values, initialValues);
      return { plantId, values: { ...(locationLabel !== "" && { locationLabel }), ...changes } };
    },
  });
  const saveMutation = useSavePlant(plant?.id, initialValues);
  const deletePlant = useDeletePlant(() => {
    form.disableDiscardGuard();
    navigation.navigate("Tabs", undefined, { pop: true });
  });

  function closeForm(savedPlantId: string): void {
    form.disableDiscardGuard();
    if (savedPlantId === plantId) return navigation.goBack();
    const params = { plantId: savedPlantId };
    navigation.navigate("Tabs", { screen: "Garden", params }, { pop: true });
  }

  function submitForm(archiveReason?: ArchiveReason): void {
    if (photo.isLoading || !form.validateFields()) return;
    saveMutation.mutate({ values: form.values, archiveReason }, closeForm);
  }

  return {
    form,
    plant,
    newNames: listFormPlantNames(form.values, existingNames),
    photo,
    isSaving: saveMutation.isPending,
    submitForm,
    deletePlant,
  };
}
