import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { CareNote } from "@/domain/records";

import { JOURNAL_KEY, useJournalMutation, type JournalMutation } from "../app/journalQueries";

export function useCareNotes(plantId: string): UseQueryResult<CareNote[]> {
  const { careNotes } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, "careNotes", plantId],
    queryFn: () => careNotes.listCareNotes(plantId),
  });
}

/** Updates the note with `careNoteId`, or creates one if it is undefined. */
export function useSaveCareNote(
  plantId: string,
  careNoteId: string | undefined,
): JournalMutation<{ text: string }> {
  const { careNotes } = useServices();
  return useJournalMutation(async ({ text }) => {
    if (careNoteId === undefined) await careNotes.createCareNote(plantId, text);
    else await careNotes.updateCareNote(careNoteId, text);
  }, "Couldn't save the note. Free up some storage and try again.");
}
