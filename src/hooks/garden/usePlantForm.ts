import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { Plant } from "@/domain/records";
import { plantFormSchema, type PlantFormValues } from "@/domain/validation";

import { useSavePlant } from "./plantQueries";
import { useDeletePlant } from "./useDeletePlant";
import { showSuccessToast } from "../ui/toast";
import { useDiscardGuard } from "../ui/useDiscardGuard";

interface PlantForm {
  form: UseFormReturn<PlantFormValues>;
  isSaving: boolean;
  savePlant: () => void;
  deletePlant: (plant: Plant) => void;
}

/** Edits `plant`, or a new plant if it is null. */
export function usePlantForm(plant: Plant | null): PlantForm {
  const navigation = useNavigation();
  const form = useForm({
    resolver: yupResolver(plantFormSchema),
    mode: "onChange",
    defaultValues: {
      name: plant?.name ?? "",
      species: plant?.species ?? "",
      locationLabel: plant?.locationLabel ?? "",
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useSavePlant(plant?.id);
  const deleteMutation = useDeletePlant(() => {
    disableDiscardGuard();
    navigation.navigate("Tabs", undefined, { pop: true });
  });

  function closeForm(): void {
    if (plant === null) showSuccessToast("Added to your garden");
    disableDiscardGuard();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) => {
    saveMutation.mutate(values, closeForm);
  });

  return {
    form,
    isSaving: saveMutation.isPending,
    savePlant: () => void submitForm(),
    deletePlant: deleteMutation.mutate,
  };
}
