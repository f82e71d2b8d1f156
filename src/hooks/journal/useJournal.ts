import type { QueryStatus } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { CheckWithPhotos } from "@/domain/records";

import { usePagedChecks } from "./checkQueries";

const NO_CHECKS: CheckWithPhotos[] = [];

interface Journal {
  /** The loaded pages, newest first. */
  checks: CheckWithPhotos[];
  status: QueryStatus;
  /** True if `checks` may be out of date, because reading them again failed. */
  isRefetchError: boolean;
  requestNextPage: () => void;
  refetchChecks: () => void;
}

export function useJournal(plantId: string): Journal {
  const query = usePagedChecks(plantId);
  const { data: checks = NO_CHECKS, status, hasNextPage, isFetching, fetchNextPage } = query;
  const [requestedCount, setRequestedCount] = useState(0);

  // A page fetch and a refetch after sync cancel each other, so the request waits for an idle query.
  const shouldFetchPage =
    hasNextPage && !isFetching && status === "success" && checks.length < requestedCount;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, fetchNextPage]);

  return {
    checks,
    status,
    isRefetchError: query.isRefetchError,
    requestNextPage: () => setRequestedCount(checks.length + 1),
    refetchChecks: () => void query.refetch(),
  };
}
