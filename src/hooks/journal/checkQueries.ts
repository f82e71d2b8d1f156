import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Check, CheckWithPhotos } from "@/domain/records";

import { CHECKS_KEY, DRAFTS_KEY, JOURNAL_PAGES_KEY, usePublishChange } from "../app/journalQueries";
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
  const publishChange = usePublishChange();
  return useExclusiveMutation({
    mutationKey: ["saveCheckNote"],
    mutationFn: ({ text }) => checks.updateCheckNote(checkId, text, initialText),
    onSuccess: () => publishChange("checks", "careNotes"),
    meta: { failureMessage: "Couldn't save the note." },
  });
}

/**
 * Returns the function to call after a new check of `plantId` has committed. Its journal opens at
 * once, so the pages that lack the check and the list that holds its draft are dropped.
 */
export function usePublishNewCheck(): (plantId: string) => void {
  const queryClient = useQueryClient();
  const publishChange = usePublishChange();
  return (plantId) => {
    publishChange("checks");
    void queryClient.resetQueries({ queryKey: [...JOURNAL_PAGES_KEY, plantId] });
    void queryClient.resetQueries({ queryKey: DRAFTS_KEY });
  };
}
