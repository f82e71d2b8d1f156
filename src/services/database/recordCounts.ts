import type { SQL } from "drizzle-orm";

import type { RecordCounts } from "@/domain/syncSummary";

import type { Session } from "./database";
import { careNotes, checks, plants } from "./schema";
import type { SyncedTable } from "./syncedRows";

export async function countRecords(
  session: Session,
  getCondition: (table: SyncedTable) => SQL | undefined,
): Promise<RecordCounts> {
  return {
    plant: await session.$count(plants, getCondition(plants)),
    check: await session.$count(checks, getCondition(checks)),
    careNote: await session.$count(careNotes, getCondition(careNotes)),
  };
}
