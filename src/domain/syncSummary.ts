export type RecordKind = "plant" | "check" | "careNote";

/**
 * - `unreachable`: no response, or one that did not come from the API, such as a captive portal's
 * - `serverError`: a 5xx response, or a 401 that signing in again did not resolve
 * - `rejected`: any other 4xx response, except 429
 */
export type FailureCause = "unreachable" | "serverError" | "rejected";

export interface SyncFailure {
  kind: RecordKind;
  id: string;
  /** The plant's name; for a check or a care note, the name of its plant. */
  name: string;
  isDeletion: boolean;
  cause: FailureCause;
}

export interface SyncSummary {
  pendingCheckCount: number;
  /** Pending plants, care notes and deletions. */
  otherPendingCount: number;
  failureCount: number;
  /** A bounded sample of the `failureCount` failed records, plants first. */
  failures: SyncFailure[];
}

/** A download has no `totalCount`, because the server reports only whether more pages follow. */
export type SyncProgress =
  | { phase: "download"; completedCount: number }
  | { phase: "upload"; completedCount: number; totalCount: number };

export type RestoreOutcome =
  | { type: "restored"; recordCount: number; hasEnabledLocationBackup: boolean }
  /** The code was accepted and the download stopped early. The next run resumes it. */
  | { type: "interrupted" }
  | { type: "ownCode" | "invalidCode" | "unknownCode" | "offline" | "serverError" };

export type EraseOutcome = { type: "erased" | "offline" | "serverError" };
