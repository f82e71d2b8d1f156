import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";

import { useJournalMutation, type JournalMutation } from "../app/journalQueries";
import { showSuccessToast } from "../ui/toast";

const DELETION_TEXTS = {
  check: {
    title: "Delete this check?",
    message: "Its photos and note go with it. This can't be undone.",
    success: "Check deleted",
    failure: "Couldn't delete the check. Try again.",
  },
  careNote: {
    title: "Delete this note?",
    message: "This can't be undone.",
    success: "Note deleted",
    failure: "Couldn't delete the note. Try again.",
  },
};

/** Asks for confirmation, then deletes the record with the given id and calls `onDeleted`. */
export function useDeleteRecord(
  kind: keyof typeof DELETION_TEXTS,
  onDeleted: () => void,
): JournalMutation<string> {
  const { checks, careNotes } = useServices();
  const requestConfirmation = useConfirm();
  const deleteRecord = kind === "check" ? checks.deleteCheck : careNotes.deleteCareNote;
  const { title, message, success, failure } = DELETION_TEXTS[kind];

  return useJournalMutation(async (id: string) => {
    const confirmation = { title, message, confirmLabel: "Delete", isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return;

    await deleteRecord(id);
    showSuccessToast(success);
    onDeleted();
  }, failure);
}
