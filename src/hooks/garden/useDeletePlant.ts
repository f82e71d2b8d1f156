import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import { formatPlantLabel } from "@/domain/plantLabel";
import type { Plant } from "@/domain/records";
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
  plant: Plant,
  { checkCount, careNoteCount }: RecordCounts,
): Confirmation {
  const records = `${formatCount(checkCount, "check")} and ${formatCount(careNoteCount, "care note")}`;
  return {
    title: `Delete ${formatPlantLabel(plant)}?`,
    message:
      checkCount + careNoteCount === 0
        ? "It has no checks or notes yet. This can't be undone."
        : `Its ${records} go with it, photos too. This can't be undone.`,
    confirmLabel: "Delete",
    isDestructive: true,
  };
}

/** Returns a function that asks for confirmation, deletes a plant and calls `onDeleted`. */
export function useDeletePlant(onDeleted: () => void): (plant: Plant) => void {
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

  async function confirmDeletion(plant: Plant, counts: RecordCounts): Promise<void> {
    const isConfirmed = await requestConfirmation(createConfirmation(plant, counts));
    if (isConfirmed) deleteMutation.mutate(plant.id, onDeleted);
  }

  return (plant) => countMutation.mutate(plant.id, (counts) => void confirmDeletion(plant, counts));
}
