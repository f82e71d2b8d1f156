import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import type { CheckDraft } from "@/domain/checkDraft";

import { deleteDraftWithPhotos } from "./deleteDraftWithPhotos";
import { JOURNAL_KEY, useJournalMutation, type JournalMutation } from "../app/journalQueries";

export const DRAFTS_KEY = [JOURNAL_KEY, "drafts"];

export const DISCARD_ERROR_MESSAGE = "Couldn't discard the check. Try again.";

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

/** Reads the plant's draft once a mount, so that the check's own writes do not change it. */
export function useInitialDraft(plantId: string): UseQueryResult<CheckDraft | null> {
  const { drafts } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, "initialDraft", plantId, useId()],
    queryFn: () => drafts.getDraft(plantId),
    staleTime: "static",
    gcTime: 0,
  });
}

/** Asks for confirmation, then deletes the draft. The result says whether it was deleted. */
export function useDiscardDraft(): JournalMutation<CheckDraft, boolean> {
  const services = useServices();
  const requestConfirmation = useConfirm();
  return useJournalMutation(async (draft: CheckDraft) => {
    const isConfirmed = await requestConfirmation(DISCARD_CONFIRMATION);
    if (isConfirmed) await deleteDraftWithPhotos(services, draft);
    return isConfirmed;
  }, DISCARD_ERROR_MESSAGE);
}
