import type {
  FailureCause,
  RecordKind,
  SyncFailure,
  SyncProgress,
  SyncSummary,
} from "./syncSummary";
import { capitalizeText, formatCount } from "./text";

export const FAILURE_MESSAGES: Record<FailureCause | "storage", string> = {
  unreachable: "Couldn't reach the server",
  serverError: "The server had a problem",
  rejected: "Refused by the server",
  storage: "Couldn't use the phone's storage. It may be full",
};

const RECORD_NOUNS: Record<RecordKind, string> = {
  plant: "plant",
  check: "check",
  careNote: "care note",
};

/** Returns "Check" or "Deleted care note". */
export function formatFailedRecord({ kind, isDeletion }: SyncFailure): string {
  return isDeletion ? `Deleted ${RECORD_NOUNS[kind]}` : capitalizeText(RECORD_NOUNS[kind]);
}

export function countUnsyncedChanges(summary: SyncSummary): number {
  return summary.pendingCheckCount + summary.otherPendingCount + summary.failureCount;
}

/** `title` names pending checks before anything else. `detail` counts the other pending changes. */
export function formatSyncSummary(summary: SyncSummary): { title: string; detail?: string } {
  const { pendingCheckCount, otherPendingCount, failureCount } = summary;
  if (pendingCheckCount > 0) {
    const title = `${formatCount(pendingCheckCount, "check")} pending`;
    if (otherPendingCount === 0) return { title };
    return { title, detail: `${formatCount(otherPendingCount, "other change")} waiting` };
  }
  if (otherPendingCount > 0) {
    return { title: `${formatCount(otherPendingCount, "change")} waiting` };
  }
  if (failureCount > 0) return { title: `${formatCount(failureCount, "change")} failed` };
  return { title: "No changes waiting" };
}

export function formatSyncProgress(progress: SyncProgress): string {
  return progress.phase === "upload"
    ? `Sent ${progress.completedCount.toLocaleString()} of ${formatCount(progress.totalCount, "change")}`
    : `Received ${formatCount(progress.completedCount, "record")} so far`;
}
