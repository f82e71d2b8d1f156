import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import { listDraftPhotoPaths, type CheckDraft } from "@/domain/checkDraft";
import type { AppServices } from "@/services/appServices";

import { JOURNAL_KEY, useJournalMutation, type JournalMutation } from "../app/journalQueries";

export const DRAFTS_KEY = [JOURNAL_KEY, "drafts"];

const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard this check?",
  message: "Its photos and ratings will be deleted.",
  confirmLabel: "Discard check",
  cancelLabel: "Keep it",
  isDestructive: true,
};

export function useDrafts(): UseQueryResult<CheckDraft[]> {
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: useServices().drafts.listDrafts });
}

async function deleteDraftWithPhotos(services: AppServices, draft: CheckDraft): Promise<void> {
  await services.drafts.deleteDraft(draft.plantId);
  await services.photoFiles.deleteFiles(listDraftPhotoPaths(draft));
}

/** Asks for confirmation, then deletes the draft. The result says whether it was deleted. */
export function useDiscardDraft(): JournalMutation<CheckDraft, boolean> {
  const services = useServices();
  const requestConfirmation = useConfirm();
  return useJournalMutation(async (draft: CheckDraft) => {
    const isConfirmed = await requestConfirmation(DISCARD_CONFIRMATION);
    if (isConfirmed) await deleteDraftWithPhotos(services, draft);
    return isConfirmed;
  }, "Couldn't discard the check. Try again.");
}
