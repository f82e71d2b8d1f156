import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import type { SyncSummary } from "@/domain/syncSummary";
import type { SyncState } from "@/services/sync/syncEngine";

import { JOURNAL_KEY } from "../app/journalQueries";
import { showErrorToast } from "../ui/toast";

export function useSyncState<Key extends keyof SyncState>(key: Key): SyncState[Key] {
  return useStore(useServices().sync.state, (state) => state[key]);
}

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useQuery({
    queryKey: [JOURNAL_KEY, "syncSummary"],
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
    mutationFn: useServices().sync.syncNow,
    onError: () => showErrorToast("Couldn't start the sync. Free up some storage and try again."),
  });
  const isRunning = useSyncState("isRunning");
  return { syncNow: () => mutate(), isSyncing: isPending || isRunning };
}
