import { BackupRefusalError, type BackupProgress, type BackupRefusal } from "@/domain/backup";
import type { ReportError } from "@/services/platform/errorLog";

export interface BackupTask {
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

/** After either, the journal is as it was. */
export type StoppedTask = { type: "cancelled" } | { type: "refused"; refusal: BackupRefusal };

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled({ signal }: Pick<BackupTask, "signal">): void {
  if (signal.aborted) throw new Error("the backup task was cancelled");
}

/** Resolves with the result of `operation`, or with the cancellation or refusal that stopped it. */
export async function catchStop<Result>(
  { signal }: Pick<BackupTask, "signal">,
  reportError: ReportError,
  operation: () => Promise<Result>,
): Promise<Result | StoppedTask> {
  try {
    return await operation();
  } catch (error) {
    if (signal.aborted) return { type: "cancelled" };
    if (!(error instanceof BackupRefusalError)) throw error;
    if (error.cause !== undefined) reportError("readBackup", error);
    return { type: "refused", refusal: error.refusal };
  }
}
