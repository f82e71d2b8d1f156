import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import type { SyncSummary } from "@/domain/syncSummary";
import type { SyncState } from "@/services/sync/syncEngine";

import { JOURNAL_KEY, SYNC_SUMMARY_KEY } from "../app/journalQueries";

export function useSyncState<Key extends keyof SyncState>(key: Key): SyncState[Key] {
  return useStore(useServices().sync.state, (state) => state[key]);
}

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useQuery({
    queryKey: SYNC_SUMMARY_KEY,
    queryFn: useServices().sync.getSummary,
  });
}

export function useRecoveryCode(): UseQueryResult<string> {
  return useQuery({
    queryKey: [JOURNAL_KEY, "recoveryCode"],
    queryFn: useServices().sync.getRecoveryCode,
  });
}

/** Also re-queues every failed record. */
export function useSyncNow(): { syncNow: () => void; isSyncing: boolean } {
  const { mutate, isPending } = useMutation({
    mutationKey: ["syncNow"],
    mutationFn: useServices().sync.syncNow,
    meta: { failureMessage: "Couldn't start the sync." },
  });
  const isRunning = useSyncState("isRunning");
  return { syncNow: () => mutate(), isSyncing: isPending || isRunning };
}
