import { formatUnfinishedRestore } from "@/domain/restoreMessages";
import type { RecordCounts } from "@/domain/syncSummary";

import { useSyncNow, useSyncState } from "./syncQueries";
import { useIsOnline } from "../device/useDeviceState";

interface RestoreProgress {
  title: string;
  message: string;
  button: { label: string; isLoading: boolean; onPress: () => void };
}

/** What to show of a download that has brought `counts` so far. */
export function useRestoreProgress(counts: RecordCounts): RestoreProgress {
  const { syncNow, isSyncing } = useSyncNow();
  const lastRunFailure = useSyncState("lastRunFailure");
  const cause = useIsOnline() ? lastRunFailure : "offline";
  return {
    ...formatUnfinishedRestore(counts, isSyncing ? null : cause),
    button: { label: isSyncing ? "Restoring" : "Retry", isLoading: isSyncing, onPress: syncNow },
  };
}
