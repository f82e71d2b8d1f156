import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { CareNote } from "@/domain/records";

import { CARE_NOTES_KEY, usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";

export function useCareNotes(plantId: string): UseQueryResult<CareNote[]> {
  const { careNotes } = useServices();
  return useQuery({
    queryKey: [...CARE_NOTES_KEY, plantId],
    queryFn: () => careNotes.listCareNotes(plantId),
  });
}

/** Updates the note with `careNoteId`, or creates one if it is undefined. */
export function useSaveCareNote(
  plantId: string,
  careNoteId: string | undefined,
  initialText: string,
): ExclusiveMutation<{ text: string }> {
  const { careNotes } = useServices();
  const publishChange = usePublishChange();
  return useExclusiveMutation({
    mutationKey: ["saveCareNote"],
    mutationFn: async ({ text }) => {
      if (careNoteId === undefined) await careNotes.createCareNote(plantId, text);
      else await careNotes.updateCareNote(careNoteId, text, initialText);
    },
    onSuccess: () => publishChange("careNotes"),
    meta: { failureMessage: "Couldn't save the note." },
  });
}
