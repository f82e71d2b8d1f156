import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { GardenPlant } from "@/domain/records";
import type { PlantFormValues } from "@/domain/validation";

import { GARDEN_KEY, usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";
import { showSuccessToast } from "../ui/toast";

export function useGardenPlants(): UseQueryResult<GardenPlant[]> {
  return useQuery({ queryKey: GARDEN_KEY, queryFn: useServices().plants.listGardenPlants });
}

/** Reads from the garden query, so a plant opens without loading. Null if it has been deleted. */
export function usePlant(plantId: string | undefined): UseQueryResult<GardenPlant | null> {
  return useQuery({
    queryKey: GARDEN_KEY,
    queryFn: useServices().plants.listGardenPlants,
    select: (plants) => plants.find(({ id }) => id === plantId) ?? null,
  });
}

function pickChangedValues(
  values: PlantFormValues,
  initialValues: PlantFormValues,
): Partial<PlantFormValues> {
  const initialEntries = new Map(Object.entries(initialValues));
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialEntries.get(name)),
  );
}

/** Updates the fields that differ from `initialValues`, or creates a plant if `plantId` is undefined. */
export function useSavePlant(
  plantId: string | undefined,
  initialValues: PlantFormValues,
): ExclusiveMutation<PlantFormValues> {
  const { plants } = useServices();
  const publishChange = usePublishChange();
  return useExclusiveMutation({
    mutationKey: ["savePlant"],
    mutationFn: async (values: PlantFormValues) => {
      if (plantId === undefined) await plants.createPlant(values);
      else await plants.updatePlant(plantId, pickChangedValues(values, initialValues));
    },
    onSuccess: () => {
      publishChange("plants");
      if (plantId === undefined) showSuccessToast("Added to your garden");
    },
    meta: { failureMessage: "Couldn't save the plant." },
  });
}
