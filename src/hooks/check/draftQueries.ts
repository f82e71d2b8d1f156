import { skipToken, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import type { CheckDraft } from "@/domain/checkDraft";
import { deleteDraftWithPhotos } from "@/services/check/checkFlow";

import { DRAFTS_KEY, invalidateResources, JOURNAL_KEY } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

export const DISCARD_FAILURE_MESSAGE = "Couldn't discard the check.";

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard this check?",
  message: "Its photos, ratings and note will be deleted.",
  confirmLabel: "Discard check",
  cancelLabel: "Keep it",
  isDestructive: true,
};

export function useDrafts(): UseQueryResult<CheckDraft[]> {
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: useServices().drafts.listDrafts });
}

/** Reads the plant's draft once while it is observed, so that the check's writes do not change it. */
export function useInitialDraft(plantId: string | undefined): UseQueryResult<CheckDraft | null> {
  const { drafts } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, "initialDraft", plantId],
    queryFn: plantId === undefined ? skipToken : () => drafts.getDraft(plantId),
    staleTime: "static",
    gcTime: 0,
  });
}

/** Returns a function that asks for confirmation, deletes a draft and calls `onDiscarded`. */
export function useDiscardDraft(): (draft: CheckDraft, onDiscarded?: () => void) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const { mutate } = useExclusiveMutation({
    mutationKey: ["discardDraft"],
    mutationFn: (draft: CheckDraft) => deleteDraftWithPhotos(services, draft),
    onSuccess: () => invalidateResources(queryClient, "drafts"),
    meta: { failureMessage: DISCARD_FAILURE_MESSAGE },
  });
  return (draft, onDiscarded) => {
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) mutate(draft, onDiscarded);
    });
  };
}
