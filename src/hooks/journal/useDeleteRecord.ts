import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";

import {
  CARE_NOTES_KEY,
  GARDEN_KEY,
  JOURNAL_PAGES_KEY,
  usePublishBeforeClosing,
} from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { showSuccessToast } from "../ui/toast";

const DELETION_TEXTS = {
  check: {
    title: "Delete this check?",
    message: "Its photos and note go with it. This can't be undone.",
    success: "Check deleted",
    failure: "Couldn't delete the check.",
  },
  careNote: {
    title: "Delete this note?",
    message: "This can't be undone.",
    success: "Note deleted",
    failure: "Couldn't delete the note.",
  },
};

/** Returns a function that asks for confirmation, deletes a record and calls `onDeleted`. */
export function useDeleteRecord(
  kind: keyof typeof DELETION_TEXTS,
  onDeleted: () => void,
): (id: string) => void {
  const { checks, careNotes } = useServices();
  const requestConfirmation = useConfirm();
  // A note's form reads the care notes, so they come last: it closes before it can render them.
  const publishChange = usePublishBeforeClosing(JOURNAL_PAGES_KEY, GARDEN_KEY, CARE_NOTES_KEY);
  const deleteRecord = kind === "check" ? checks.deleteCheck : careNotes.deleteCareNote;
  const { title, message, success, failure } = DELETION_TEXTS[kind];

  const { mutate } = useExclusiveMutation({
    mutationKey: ["deleteRecord"],
    mutationFn: (id: string) => deleteRecord(id),
    onSuccess: async () => {
      await publishChange(kind === "check" ? "checks" : "careNotes");
      showSuccessToast(success);
    },
    meta: { failureMessage: failure },
  });

  return (id) => {
    const confirmation = { title, message, confirmLabel: "Delete", isDestructive: true };
    void requestConfirmation(confirmation).then((isConfirmed) => {
      if (isConfirmed) mutate(id, onDeleted);
    });
  };
}
