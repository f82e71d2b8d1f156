import { and, isNotNull, isNull, sql, type SQL } from "drizzle-orm";

import { getBackoffDelay, MAX_ATTEMPT_COUNT } from "@/domain/backoff";
import type { FailureCause } from "@/domain/syncSummary";
import type { ApiError } from "@/services/api/apiError";
import type { Session } from "@/services/database/database";
import { SYNCED } from "@/services/database/syncedRows";

import {
  matchDue,
  matchSendable,
  matchUnchanged,
  matchUnsynced,
  REQUEST_TABLES,
  type QueuedRecord,
  type QueueTable,
} from "./queue";
import { RECORD_KINDS, RECORD_TABLES } from "./recordKinds";
import { runTransaction, type SyncRun } from "./syncRun";

/** The wait after each failed attempt, as a JSON array. Its last entry applies to all later ones. */
const BACKOFF_DELAYS = JSON.stringify(
  Array.from({ length: MAX_ATTEMPT_COUNT }, (_, index) => getBackoffDelay(index + 1)),
);

/** Returns the backoff columns of a row of `table` that got `error`. A 429 spends no attempt. */
export function getBackoffValues(
  run: SyncRun,
  table: QueueTable,
  { failureCause, retryAfterMs }: ApiError,
): { syncAttempts: SQL; nextAttemptAt: SQL; lastError: FailureCause } {
  const time = Math.max(run.clock.getTime(), run.startTime);
  const backoffDelay = sql`(${BACKOFF_DELAYS} ->> cast(min(${table.syncAttempts}, ${MAX_ATTEMPT_COUNT - 1}) as integer))`;
  return {
    syncAttempts: sql`${table.syncAttempts} + ${retryAfterMs === null ? 1 : 0}`,
    nextAttemptAt: sql`${time} + ${retryAfterMs ?? backoffDelay}`,
    lastError: failureCause,
  };
}

/** Charges `error`, which stopped the run, to everything that the run would have sent next. */
export async function postponeDueWork(run: SyncRun, error: ApiError): Promise<void> {
  await runTransaction(run, async (session) => {
    for (const table of RECORD_TABLES) {
      const values = getBackoffValues(run, table, error);
      const syncStatus = sql`iif(${values.syncAttempts} >= ${MAX_ATTEMPT_COUNT}, 'failed', 'pending')`;
      await session
        .update(table)
        .set({ ...values, syncStatus })
        .where(matchSendable(table, run.startTime));
    }
    for (const table of REQUEST_TABLES) {
      await session
        .update(table)
        .set(getBackoffValues(run, table, error))
        .where(matchDue(table, run.startTime));
    }
  });
  run.notifyChange();
}

/** A full journal takes no record that the server lacks, and needs no tombstone of one. */
async function failNewRecords(session: Session): Promise<void> {
  for (const table of RECORD_TABLES) {
    const isNew = and(matchUnsynced(table), isNull(table.serverUpdatedAt));
    await session
      .update(table)
      .set(SYNCED)
      .where(and(isNew, isNotNull(table.deletedAt)));
    await session
      .update(table)
      .set({ syncStatus: "failed", lastError: "recordLimit" })
      .where(isNew);
  }
}

/** Marks `record` failed at once, unless it has been edited since it was sent. */
export async function recordRefusal(
  run: SyncRun,
  record: QueuedRecord,
  refusal: ApiError,
): Promise<void> {
  const { table } = RECORD_KINDS[record.key];
  await runTransaction(run, async (session) => {
    await session
      .update(table)
      .set({ ...getBackoffValues(run, table, refusal), syncStatus: "failed" })
      .where(matchUnchanged(record.key, [record]));
    if (refusal.failureCause === "recordLimit") await failNewRecords(session);
  });
  run.notifyChange();
}
