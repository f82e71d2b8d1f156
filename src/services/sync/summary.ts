import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";

import type { FailureCause, RecordKind, SyncFailure, SyncSummary } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { checks, coordinateDeletions, plants } from "@/services/database/schema";

import { RECORD_KINDS, RECORD_TABLES } from "./queue";

const MAX_LISTED_FAILURE_COUNT = 50;

async function selectFailures(
  session: Session,
  kind: RecordKind,
  limit: number,
): Promise<SyncFailure[]> {
  const table = RECORD_TABLES[kind];
  const name =
    "plantId" in table
      ? session.select({ name: plants.name }).from(plants).where(eq(plants.id, table.plantId))
      : table.name;
  const rows = await session
    .select({
      id: table.id,
      name: sql<string>`${name}`,
      isDeletion: isNotNull(table.deletedAt).mapWith(Boolean),
      cause: sql<FailureCause>`${table.lastError}`,
    })
    .from(table)
    .where(eq(table.syncStatus, "failed"))
    .limit(limit);
  return rows.map((row) => ({ kind, ...row }));
}

export async function readSummary(session: Session): Promise<SyncSummary> {
  let pendingCount = await session.$count(coordinateDeletions);
  let failureCount = 0;
  const failures: SyncFailure[] = [];
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    pendingCount += await session.$count(table, eq(table.syncStatus, "pending"));
    failureCount += await session.$count(table, eq(table.syncStatus, "failed"));
    const limit = MAX_LISTED_FAILURE_COUNT - failures.length;
    failures.push(...(await selectFailures(session, kind, limit)));
  }
  const pendingCheckCount = await session.$count(
    checks,
    and(eq(checks.syncStatus, "pending"), isNull(checks.deletedAt)),
  );
  return {
    pendingCheckCount,
    otherPendingCount: pendingCount - pendingCheckCount,
    failureCount,
    failures,
  };
}
