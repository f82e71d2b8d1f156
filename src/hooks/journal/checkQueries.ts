import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Check, CheckWithPhotos } from "@/domain/records";
import type { CheckPage } from "@/services/database/checkRepository";

import { JOURNAL_KEY, useJournalMutation, type JournalMutation } from "../app/journalQueries";

function flattenPages({ pages }: InfiniteData<CheckPage>): CheckWithPhotos[] {
  return pages.flatMap((page) => page.checks);
}

/** Newest first. A refetch keeps the identity of each unchanged check, so its row is not redrawn. */
export function usePagedChecks(plantId: string): UseInfiniteQueryResult<CheckWithPhotos[]> {
  const { checks } = useServices();
  return useInfiniteQuery({
    queryKey: [JOURNAL_KEY, "checkPages", plantId],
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
    queryKey: [JOURNAL_KEY, "checkDetail", checkId],
    queryFn: async () => {
      const check = await checks.getCheck(checkId);
      return check && { check, previousCheck: await checks.getPreviousCheck(check) };
    },
  });
}

export function useSaveCheckNote(checkId: Check["id"]): JournalMutation<{ text: string }> {
  const { checks } = useServices();
  return useJournalMutation(
    ({ text }) => checks.updateCheckNote(checkId, text),
    "Couldn't save the note. Free up some storage and try again.",
  );
}
