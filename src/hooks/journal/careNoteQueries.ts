import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { pickCareNoteChanges, type CareNoteValues } from "@/domain/careNotes";
import type { CareNote } from "@/domain/records";
import { formatCount } from "@/domain/text";

import { CARE_NOTES_KEY, JOURNAL_PAGES_KEY, usePublishBeforeClosing } from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";
import { showSuccessToast } from "../ui/toast";

export function useCareNotes(plantId: string): UseQueryResult<CareNote[]> {
  const { careNotes } = useServices();
  return useQuery({
    queryKey: [...CARE_NOTES_KEY, plantId],
    queryFn: () => careNotes.listCareNotes(plantId),
  });
}

/** Saves the changes to `careNote`. If it is undefined, creates a note for each of `plantIds`. */
export function useSaveCareNote(
  careNote: CareNote | undefined,
  plantIds: readonly string[],
): ExclusiveMutation<CareNoteValues> {
  const { careNotes } = useServices();
  const publishChange = usePublishBeforeClosing(JOURNAL_PAGES_KEY, CARE_NOTES_KEY);
  return useExclusiveMutation({
    mutationKey: ["saveCareNote"],
    mutationFn: async (values) => {
      if (careNote === undefined) {
        await careNotes.createCareNotes(plantIds, values);
      } else {
        const changes = pickCareNoteChanges(careNote, values);
        await careNotes.updateCareNote(careNote.id, changes, careNote.text);
      }
    },
    onSuccess: async () => {
      await publishChange("careNotes");
      if (plantIds.length > 1) {
        showSuccessToast(`Note added to ${formatCount(plantIds.length, "plant")}`);
      }
    },
    meta: { failureMessage: "Couldn't save the note." },
  });
}
