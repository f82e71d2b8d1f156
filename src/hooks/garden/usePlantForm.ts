import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { Plant } from "@/domain/records";
import type { PlantFormValues } from "@/domain/validation";

import { useSavePlant } from "./plantQueries";
import { useDeletePlant } from "./useDeletePlant";
import { useEditForm, type EditForm } from "../ui/useEditForm";

interface PlantForm extends EditForm<PlantFormValues> {
  deletePlant: (plant: Plant) => void;
}

/** Edits `plant`, or a new plant if it is null. `isDeleted`: sync deleted it during editing. */
export function usePlantForm(plant: Plant | null, isDeleted: boolean): PlantForm {
  const navigation = useNavigation();
  const [initialValues] = useState({
    name: plant?.name ?? "",
    species: plant?.species ?? "",
    locationLabel: plant?.locationLabel ?? "",
  });
  const showGarden = (): void => navigation.navigate("Tabs", undefined, { pop: true });
  const saveMutation = useSavePlant(plant?.id, initialValues);
  const editForm = useEditForm(initialValues, saveMutation, isDeleted ? showGarden : undefined);
  const deletePlant = useDeletePlant(() => {
    editForm.disableDiscardGuard();
    showGarden();
  });
  return { ...editForm, deletePlant };
}
