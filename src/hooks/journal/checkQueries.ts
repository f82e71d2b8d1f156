import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { CheckDraft } from "@/domain/checkDraft";
import type { Check, CheckWithPhotos } from "@/domain/records";

import {
  CHECKS_KEY,
  DRAFTS_KEY,
  GARDEN_KEY,
  JOURNAL_PAGES_KEY,
  usePublishBeforeClosing,
} from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";

export interface CheckDetail {
  check: CheckWithPhotos;
  previousCheck: CheckWithPhotos | null;
}

/** Null if the check has been deleted. */
export function useCheckDetail(checkId: string): UseQueryResult<CheckDetail | null> {
  const { checks } = useServices();
  return useQuery({
    queryKey: [...CHECKS_KEY, "detail", checkId],
    queryFn: async () => {
      const check = await checks.getCheck(checkId);
      return check && { check, previousCheck: await checks.getPreviousCheck(check) };
    },
  });
}

export function useSaveCheckNote(
  checkId: Check["id"],
  initialText: string,
): ExclusiveMutation<{ text: string }> {
  const { checks } = useServices();
  const publishChange = usePublishBeforeClosing(CHECKS_KEY);
  return useExclusiveMutation({
    mutationKey: ["saveCheckNote"],
    mutationFn: ({ text }) => checks.updateCheckNote(checkId, text, initialText),
    onSuccess: () => publishChange("checks", "careNotes"),
    meta: { failureMessage: "Couldn't save the note." },
  });
}

/** Returns the function to call after the check of `plantId` has replaced its draft. */
export function usePublishNewCheck(): (plantId: string) => Promise<void> {
  const queryClient = useQueryClient();
  const publishChange = usePublishBeforeClosing(JOURNAL_PAGES_KEY, GARDEN_KEY);
  return (plantId) => {
    queryClient.setQueryData<CheckDraft[]>(DRAFTS_KEY, (drafts) =>
      drafts?.filter((draft) => draft.plantId !== plantId),
    );
    return publishChange("checks");
  };
}
