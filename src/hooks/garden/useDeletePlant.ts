import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import { isPastPlant } from "@/domain/pastPlants";
import { formatPlantLabel } from "@/domain/plantLabel";
import type { GardenPlant } from "@/domain/records";
import { formatCount } from "@/domain/text";

import { usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { showSuccessToast } from "../ui/toast";

const FAILURE_META = { failureMessage: "Couldn't delete the plant." };

interface RecordCounts {
  checkCount: number;
  careNoteCount: number;
}

function createConfirmation(
  plant: GardenPlant,
  { checkCount, careNoteCount }: RecordCounts,
  onArchive: () => void,
): Confirmation {
  const confirmation = {
    title: `Delete ${formatPlantLabel(plant)}?`,
    confirmLabel: "Delete",
    isDestructive: true,
  };
  if (checkCount + careNoteCount === 0) {
    return { ...confirmation, message: "It has no checks or notes yet. This can't be undone." };
  }
  const records = [
    checkCount > 0 && formatCount(checkCount, "check"),
    careNoteCount > 0 && formatCount(careNoteCount, "care note"),
  ].filter(Boolean);
  const verb = checkCount + careNoteCount === 1 ? "goes" : "go";
  const message = `Its ${records.join(" and ")} ${verb} with it, photos too. This can't be undone.`;
  if (isPastPlant(plant)) return { ...confirmation, message };
  return {
    ...confirmation,
    message: `${message} To keep its history, move it to past plants instead.`,
    alternative: { label: "Keep as a past plant", onPress: onArchive },
  };
}

/** Returns a function that asks for confirmation, deletes a plant and calls `onDeleted`. */
export function useDeletePlant(
  onDeleted: () => void,
): (plant: GardenPlant, onArchive: () => void) => void {
  const { plants } = useServices();
  const requestConfirmation = useConfirm();
  const publishChange = usePublishChange();
  const countMutation = useExclusiveMutation({
    mutationKey: ["countPlantRecords"],
    mutationFn: (id: string) => plants.countPlantRecords(id),
    meta: FAILURE_META,
  });
  const deleteMutation = useExclusiveMutation({
    mutationKey: ["deletePlant"],
    mutationFn: (id: string) => plants.deletePlant(id),
    onSuccess: () => {
      publishChange("plants", "checks", "careNotes", "drafts");
      showSuccessToast("Plant deleted");
    },
    meta: FAILURE_META,
  });

  async function confirmDeletion(id: string, confirmation: Confirmation): Promise<void> {
    if (await requestConfirmation(confirmation)) deleteMutation.mutate(id, onDeleted);
  }

  return (plant, onArchive) =>
    countMutation.mutate(
      plant.id,
      (counts) => void confirmDeletion(plant.id, createConfirmation(plant, counts, onArchive)),
    );
}
