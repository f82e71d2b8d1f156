import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Check, CheckWithPhotos } from "@/domain/records";
import type { CheckPage } from "@/services/database/checkRepository";

import { CHECKS_KEY, DRAFTS_KEY, usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";

function getPagesKey(plantId: string): string[] {
  return [...CHECKS_KEY, "pages", plantId];
}

function flattenPages({ pages }: InfiniteData<CheckPage>): CheckWithPhotos[] {
  return pages.flatMap((page) => page.checks);
}

/** Newest first. A refetch keeps the identity of each unchanged check, so its row is not redrawn. */
export function usePagedChecks(plantId: string): UseInfiniteQueryResult<CheckWithPhotos[]> {
  const { checks } = useServices();
  return useInfiniteQuery({
    queryKey: getPagesKey(plantId),
    queryFn: ({ pageParam }: { pageParam: CheckPage["nextCursor"] }) =>
      checks.listChecks(plantId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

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
    void queryClient.resetQueries({ queryKey: getPagesKey(plantId) });
    void queryClient.resetQueries({ queryKey: DRAFTS_KEY });
  };
}
