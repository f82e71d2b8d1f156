import { useInfiniteQuery, type InfiniteData, type QueryStatus } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { JournalEntry } from "@/domain/journal";
import type { LeafHistory } from "@/domain/leafHistory";
import type { JournalPage } from "@/services/database/journalRepository";

import { JOURNAL_PAGES_KEY } from "../app/journalQueries";

interface JournalContent {
  /** The loaded pages, newest first. */
  entries: JournalEntry[];
  leafHistory: LeafHistory | null;
}

interface Journal extends JournalContent {
  status: QueryStatus;
  hasNoChecks: boolean;
  /** True if the content may be out of date, because reading it again failed. */
  isRefetchError: boolean;
  requestNextPage: () => void;
  refetchJournal: () => void;
}

const NO_CONTENT: JournalContent = { entries: [], leafHistory: null };

function mergePages({ pages }: InfiniteData<JournalContent>): JournalContent {
  return {
    entries: pages.flatMap((page) => page.entries),
    leafHistory: pages[0]?.leafHistory ?? null,
  };
}

export function useJournal(plantId: string): Journal {
  const { journal } = useServices();
  const query = useInfiniteQuery({
    queryKey: [...JOURNAL_PAGES_KEY, plantId],
    queryFn: async ({ pageParam }: { pageParam: JournalPage["nextCursor"] }) => ({
      ...(await journal.getPage(plantId, pageParam)),
      // The chart arrives with the first page, so that it does not push down rows already shown.
      leafHistory: pageParam === null ? await journal.getLeafHistory(plantId) : null,
    }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
  const { status, hasNextPage, fetchNextPage } = query;
  const { entries, leafHistory } = query.data ?? NO_CONTENT;
  const [requestedCount, setRequestedCount] = useState(0);

  // A page fetch and a refetch after sync cancel each other, so the request waits for an idle query.
  // Reading `isFetching` subscribes to it, so it is read last.
  const shouldFetchPage =
    hasNextPage && entries.length < requestedCount && status === "success" && !query.isFetching;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, fetchNextPage]);

  return {
    entries,
    leafHistory,
    status,
    hasNoChecks:
      status === "success" && !hasNextPage && entries.every(({ type }) => type !== "check"),
    isRefetchError: query.isRefetchError,
    requestNextPage: () => setRequestedCount(entries.length + 1),
    refetchJournal: () => void query.refetch(),
  };
}
