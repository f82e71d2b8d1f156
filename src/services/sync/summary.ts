import { and, eq, isNotNull, isNull, sql, type SQL } from "drizzle-orm";

import type { SyncStatus } from "@/domain/records";
import type { FailureCause, SyncFailure, SyncSummary } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { checks, coordinateDeletions, plants } from "@/services/database/schema";
import { selectSyncStatus, type SyncedTable } from "@/services/database/syncedRows";

import { matchUnsynced } from "./queue";
import { RECORD_KINDS } from "./recordKinds";

const MAX_LISTED_FAILURE_COUNT = 50;

/** Evaluates `value` on the plant of a row of `table`, which for a plant is the row itself. */
function selectFromPlant<Value>(table: SyncedTable, value: SQL): SQL<Value> {
  return "plantId" in table
    ? sql`(select ${value} from ${plants} where ${eq(plants.id, table.plantId)})`
    : sql`${value}`;
}

/** Matches by the status that the journal shows, in which a child can fail with its plant. */
function matchShownStatus(table: SyncedTable, status: SyncStatus): SQL | undefined {
  const shownStatus = "plantId" in table ? selectSyncStatus(table) : sql`${table.syncStatus}`;
  return and(matchUnsynced(table), eq(selectFromPlant(table, shownStatus), status));
}

function selectFailures(
  session: Session,
  table: SyncedTable,
  limit: number,
): Promise<Omit<SyncFailure, "kind">[]> {
  const cause = sql`iif(${table.syncStatus} = 'failed', ${table.lastError}, ${plants.lastError})`;
  return session
    .select({
      id: table.id,
      name: selectFromPlant<string>(table, sql`${plants.name}`),
      locationLabel: selectFromPlant<string | null>(table, sql`${plants.locationLabel}`),
      isDeletion: isNotNull(table.deletedAt).mapWith(Boolean),
      cause: selectFromPlant<FailureCause>(table, cause),
    })
    .from(table)
    .where(matchShownStatus(table, "failed"))
    .limit(limit);
}

export async function readSummary(session: Session): Promise<SyncSummary> {
  let pendingCount = await session.$count(coordinateDeletions);
  let failureCount = 0;
  const failures: SyncFailure[] = [];
  for (const { kind, table } of Object.values(RECORD_KINDS)) {
    pendingCount += await session.$count(table, matchShownStatus(table, "pending"));
    failureCount += await session.$count(table, matchShownStatus(table, "failed"));
    const rows = await selectFailures(session, table, MAX_LISTED_FAILURE_COUNT - failures.length);
    failures.push(...rows.map((row) => ({ kind, ...row })));
  }
  const pendingCheckCount = await session.$count(
    checks,
    and(matchShownStatus(checks, "pending"), isNull(checks.deletedAt)),
  );
  return {
    pendingCheckCount,
    otherPendingCount: pendingCount - pendingCheckCount,
    failureCount,
    failures,
  };
}
