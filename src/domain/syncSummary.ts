export type RecordKind = "plant" | "check" | "careNote";

export type RecordCounts = Record<RecordKind, number>;

/**
 * - `unreachable`: the connection failed
 * - `timeout`: no complete response within the timeout, or a 408
 * - `unexpectedResponse`: a response that is not the API's, such as a captive portal's or a proxy's
 * - `serverError`: a 5xx response, or a 401 that signing in again did not resolve
 * - `rateLimit`: a 429 response
 * - `recordLimit`: the journal holds as many records as the server allows
 * - `rejected`: any other 4xx response
 */
export type FailureCause =
  | "unreachable"
  | "timeout"
  | "unexpectedResponse"
  | "serverError"
  | "rateLimit"
  | "recordLimit"
  | "rejected";

/** `storageFull` and `appError` arise on the phone, so no record stores them. */
export type RunFailureCause = FailureCause | "storageFull" | "appError";

export interface SyncFailure {
  kind: RecordKind;
  id: string;
  /** The plant's name; for a check or a care note, the name of its plant. Empty if unknown. */
  name: string;
  locationLabel: string | null;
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

/** The operations that delete this phone's journal from the server. */
export type JournalOperation = "erase" | "restore";

/**
 * - `plantRevived`: a deleted plant is live again, because another phone changed or added to it
 * - `credentialsLost`: the secure store was empty, so the journal has a new recovery code
 * - `serverLocations`: the server holds coordinates although the backup is off on this phone
 * - `locationBackupOff`: the server's coordinates were removed, which turned the backup off here
 */
export type StoredNoticeType =
  "plantRevived" | "credentialsLost" | "serverLocations" | "locationBackupOff";

/** `serverLocations` is a question, which only an answer removes. */
export type DismissibleNoticeType = Exclude<StoredNoticeType, "serverLocations">;

export type SyncNotice =
  | { type: "unknownResult"; operation: JournalOperation }
  | { type: "unfinishedRestore"; counts: RecordCounts }
  | { type: "plantRevived"; plantNames: string[] }
  | { type: Exclude<StoredNoticeType, "plantRevived"> };

/** `failed` changed nothing. After `unknown` the server may have deleted this phone's journal. */
export interface OperationFailure {
  type: "failed" | "unknown";
  cause: FailureCause | "offline";
}

/** After these, this phone uses the journal of the code that was entered. */
export type AcceptedRestore =
  | { type: "restored"; counts: RecordCounts }
  /** The code was accepted and the download stopped early. The next run resumes it. */
  | { type: "interrupted" };

export type RefusedRestore = { type: "ownCode" | "invalidCode" | "unknownCode" } | OperationFailure;

/** The restore would merge this phone's records, and has not started because the user must agree. */
export interface UnconfirmedMerge {
  type: "unconfirmedMerge";
  counts: RecordCounts;
}

export type RestoreOutcome = AcceptedRestore | RefusedRestore | UnconfirmedMerge;

export type EraseOutcome = { type: "erased" } | OperationFailure;
