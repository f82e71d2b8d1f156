import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { GardenPlant } from "@/domain/records";
import type { PlantFormValues } from "@/domain/validation";

import { JOURNAL_KEY, useJournalMutation, type JournalMutation } from "../app/journalQueries";
import { showSuccessToast } from "../ui/toast";

const GARDEN_KEY = [JOURNAL_KEY, "garden"];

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

/** Updates the plant with `plantId`, or creates one if it is undefined. */
export function useSavePlant(plantId: string | undefined): JournalMutation<PlantFormValues> {
  const { plants } = useServices();
  return useJournalMutation(async (values: PlantFormValues) => {
    if (plantId !== undefined) return plants.updatePlant(plantId, values);
    await plants.createPlant(values);
    showSuccessToast("Added to your garden");
  }, "Couldn't save the plant. Free up some storage and try again.");
}
