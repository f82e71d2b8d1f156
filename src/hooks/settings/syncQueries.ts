import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import type { RecordCounts, SyncNotice, SyncSummary } from "@/domain/syncSummary";
import type { LocationRemoval } from "@/services/sync/privacy";
import type { SyncState } from "@/services/sync/syncRun";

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

export function useSyncNotices(): UseQueryResult<SyncNotice[]> {
  return useQuery({
    queryKey: [...SYNC_SUMMARY_KEY, "notices"],
    queryFn: useServices().syncNotices.listNotices,
  });
}

/** Returns the notice of `type`, if there is one. */
export function useSyncNotice<Type extends SyncNotice["type"]>(
  type: Type,
): (SyncNotice & { type: Type }) | undefined {
  return useSyncNotices().data?.find(
    (notice): notice is SyncNotice & { type: Type } => notice.type === type,
  );
}

export function useLocationRemoval(): UseQueryResult<LocationRemoval | null> {
  return useQuery({
    queryKey: [...SYNC_SUMMARY_KEY, "locationRemoval"],
    queryFn: useServices().privacy.getLocationRemoval,
  });
}

export function useServerCounts(): UseQueryResult<RecordCounts> {
  return useQuery({
    queryKey: [...SYNC_SUMMARY_KEY, "serverCounts"],
    queryFn: useServices().restore.getServerCounts,
  });
}

export function useRecoveryCode(): UseQueryResult<string> {
  return useQuery({
    queryKey: [JOURNAL_KEY, "recoveryCode"],
    queryFn: useServices().restore.getRecoveryCode,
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
