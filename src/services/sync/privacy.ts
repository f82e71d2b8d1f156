import type { FailureCause } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { checkpoints, coordinateDeletions, signals } from "@/services/database/schema";
import { saveSettings } from "@/services/settings";

import { queueLocatedChecks } from "./locationBackup";
import { deleteNotices } from "./storedNotices";
import type { SyncEngine } from "./syncEngine";
import type { SyncDependencies } from "./syncRun";

/** A removal of the server's coordinates that the server has not confirmed. */
export interface LocationRemoval {
  lastError: FailureCause | null;
}

export interface Privacy {
  /** Turning sharing off drops the signals that are not yet sent. */
  setShareSignals: (isEnabled: boolean) => Promise<void>;
  /** On queues every located check. Off queues the removal of the server's coordinates. */
  setBackUpLocations: (isEnabled: boolean) => Promise<void>;
  getLocationRemoval: () => Promise<LocationRemoval | null>;
}

async function queueLocationBackup(session: Session): Promise<void> {
  const canceledDeletions = await session.delete(coordinateDeletions).returning();
  // The deletion may have reached the server and raised the generation.
  if (canceledDeletions.length > 0)
    await session.update(checkpoints).set({ locationGeneration: null });
  await queueLocatedChecks(session);
}

async function queueLocationRemoval(session: Session): Promise<void> {
  await session.delete(coordinateDeletions);
  await session.insert(coordinateDeletions).values({ id: 1 });
}

export function createPrivacy({ database, settings }: SyncDependencies, sync: SyncEngine): Privacy {
  return {
    setShareSignals: async (shareSignals) => {
      await saveSettings(settings, { shareSignals });
      if (!shareSignals) await database.write((session) => session.delete(signals));
    },

    setBackUpLocations: async (backUpLocations) => {
      await database.write(async (session) => {
        await (backUpLocations ? queueLocationBackup(session) : queueLocationRemoval(session));
        await deleteNotices(session, "serverLocations", "locationBackupOff");
        await saveSettings(settings, { backUpLocations });
      });
      sync.notifyChange();
      sync.requestSync();
    },

    getLocationRemoval: () =>
      database.read(async (session) => {
        const [deletion] = await session
          .select({ lastError: coordinateDeletions.lastError })
          .from(coordinateDeletions);
        return deletion ?? null;
      }),
  };
}
