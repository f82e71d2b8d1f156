import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { indexNotes, type NoteIndex } from "@/domain/plantSearch";
import type { GardenPlant } from "@/domain/records";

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

/** Reads every note, so enable it only while the search is open. */
export function useNoteIndex(isEnabled: boolean): UseQueryResult<NoteIndex> {
  const { plants } = useServices();
  return useQuery({
    queryKey: [...GARDEN_KEY, "notes"],
    queryFn: async () => indexNotes(await plants.listPlantNotes()),
    enabled: isEnabled,
  });
}

export function useUnarchivePlant(): ExclusiveMutation<string> {
  const { plants } = useServices();
  const publishChange = usePublishChange();
  return useExclusiveMutation({
    mutationKey: ["unarchivePlant"],
    mutationFn: (id: string) => plants.updatePlant(id, { archiveReason: null }),
    onSuccess: () => {
      publishChange("plants");
      showSuccessToast("Back in your garden");
    },
    meta: { failureMessage: "Couldn't move the plant back." },
  });
}
