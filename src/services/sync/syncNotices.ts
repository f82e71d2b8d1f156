import { and, eq, isNull } from "drizzle-orm";

import type { DismissibleNoticeType, SyncNotice } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { notices, plants } from "@/services/database/schema";

import { readCheckpoint } from "./checkpoint";
import { countServerRecords } from "./restore";
import { deleteNotices } from "./storedNotices";
import type { SyncEngine } from "./syncEngine";
import type { SyncDependencies } from "./syncRun";

export interface SyncNotices {
  /** What the user has to know or decide, the most urgent first. */
  listNotices: () => Promise<SyncNotice[]>;
  dismissNotice: (type: DismissibleNoticeType) => Promise<void>;
  /** Settles an unknown result. If the server did delete the journal, sync uploads it again. */
  keepJournal: () => Promise<void>;
}

async function selectNotices(session: Session): Promise<SyncNotice[]> {
  const results: SyncNotice[] = [];
  if ((await readCheckpoint(session))?.isRestoring) {
    results.push({ type: "unfinishedRestore", counts: await countServerRecords(session) });
  }

  const rows = await session
    .select({ type: notices.type, plantName: plants.name })
    .from(notices)
    .leftJoin(plants, and(eq(plants.id, notices.plantId), isNull(plants.deletedAt)))
    .orderBy(notices.type, plants.name);
  for (const { type } of rows) if (type !== "plantRevived") results.push({ type });
  const plantNames = rows.flatMap(({ plantName }) => plantName ?? []);
  if (plantNames.length > 0) results.push({ type: "plantRevived", plantNames });
  return results;
}

export function createSyncNotices(
  { authenticator, database }: SyncDependencies,
  sync: SyncEngine,
): SyncNotices {
  return {
    listNotices: async () => {
      const intent = await authenticator.getIntent();
      const storedNotices = await database.read(selectNotices);
      return intent
        ? [{ type: "unknownResult", operation: intent.operation }, ...storedNotices]
        : storedNotices;
    },

    dismissNotice: async (type) => {
      await database.write((session) => deleteNotices(session, type));
      sync.notifyChange();
    },

    keepJournal: async () => {
      await authenticator.updateCredentials({ intent: null });
      sync.notifyChange();
      sync.requestSync();
    },
  };
}
