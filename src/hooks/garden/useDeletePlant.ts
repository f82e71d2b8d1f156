import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Plant } from "@/domain/records";
import { formatCount } from "@/domain/text";

import { useJournalMutation, type JournalMutation } from "../app/journalQueries";
import { showSuccessToast } from "../ui/toast";

/** Asks for confirmation, then deletes the plant and calls `onDeleted`. */
export function useDeletePlant(onDeleted: () => void): JournalMutation<Plant> {
  const { plants } = useServices();
  const requestConfirmation = useConfirm();

  return useJournalMutation(async ({ id, name }: Plant) => {
    const { checkCount, careNoteCount } = await plants.countPlantRecords(id);
    const records = `${formatCount(checkCount, "check")} and ${formatCount(careNoteCount, "care note")}`;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        checkCount + careNoteCount === 0
          ? "It has no checks or notes yet. This can't be undone."
          : `Its ${records} go with it, photos too. This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await plants.deletePlant(id);
    showSuccessToast("Plant deleted");
    onDeleted();
  }, "Couldn't delete the plant. Try again.");
}
