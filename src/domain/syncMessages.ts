import type {
  RecordCounts,
  RecordKind,
  RunFailureCause,
  SyncFailure,
  SyncProgress,
  SyncSummary,
} from "./syncSummary";
import { capitalizeText, formatCount } from "./text";

export const FAILURE_MESSAGES: Record<RunFailureCause | "offline", string> = {
  offline: "You're offline",
  unreachable: "Couldn't reach the server",
  timeout: "The server took too long to answer",
  unexpectedResponse: "Something other than Trefoil's server answered",
  rateLimit: "The server is busy",
  recordLimit: "This journal is full on the server",
  serverError: "The server had a problem",
  rejected: "Refused by the server",
  storageFull: "This phone's storage is full",
  appError: "Something went wrong on this phone",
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

/** Returns "2 plants, 14 checks and 1 note". */
export function formatRecordCounts({ plant, check, careNote }: RecordCounts): string {
  return `${formatCount(plant, "plant")}, ${formatCount(check, "check")} and ${formatCount(careNote, "note")}`;
}

export function formatRevival(plantNames: string[]): { title: string; message: string } {
  const names = plantNames.join(", ");
  const consequence = "The new work is kept. Older checks and notes stay deleted.";
  return plantNames.length === 1
    ? {
        title: `${names} is back`,
        message: `It was deleted on one phone while another had new work on it. ${consequence}`,
      }
    : {
        title: `${formatCount(plantNames.length, "plant")} are back`,
        message: `They were deleted on one phone while another had new work on them: ${names}. ${consequence}`,
      };
}

export function countUnsyncedChanges(summary: SyncSummary): number {
  return summary.pendingCheckCount + summary.otherPendingCount + summary.failureCount;
}

/** `title` names pending checks before anything else. `detail` counts the other pending changes. */
export function formatSyncSummary(
  summary: SyncSummary,
  { isPaused = false, isRestoring = false } = {},
): { title: string; detail?: string } {
  if (isPaused) return { title: "Sync is paused" };
  if (isRestoring) return { title: "Download not finished" };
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
