import { useNavigation } from "@react-navigation/native";

import type { Plant } from "@/domain/records";
import type { PlantFormValues } from "@/domain/validation";

import { useSavePlant } from "./plantQueries";
import { useDeletePlant } from "./useDeletePlant";
import { useEditForm, type EditForm } from "../ui/useEditForm";

interface PlantForm extends EditForm<PlantFormValues> {
  deletePlant: (plant: Plant) => void;
}

/** Edits `plant`, or a new plant if it is null. */
export function usePlantForm(plant: Plant | null): PlantForm {
  const navigation = useNavigation();
  const defaultValues = {
    name: plant?.name ?? "",
    species: plant?.species ?? "",
    locationLabel: plant?.locationLabel ?? "",
  };
  const editForm = useEditForm(defaultValues, useSavePlant(plant?.id));
  const deleteMutation = useDeletePlant(() => {
    editForm.disableDiscardGuard();
    navigation.navigate("Tabs", undefined, { pop: true });
  });
  return { ...editForm, deletePlant: deleteMutation.mutate };
}
