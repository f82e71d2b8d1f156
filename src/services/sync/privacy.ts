import type { RepositoryContext } from "@/services/database/repositoryContext";
import { coordinateDeletions, signals } from "@/services/database/schema";
import { saveSettings } from "@/services/settings";

export interface Privacy {
  /** Turning sharing off drops the signals that are not yet sent. */
  setShareSignals: (isEnabled: boolean) => Promise<void>;
  /** Turning the backup off queues the deletion of the server's coordinates. */
  setBackUpLocations: (isEnabled: boolean) => Promise<void>;
}

export function createPrivacy(
  { database, settings }: RepositoryContext,
  requestSync: () => void,
): Privacy {
  return {
    setShareSignals: async (shareSignals) => {
      await saveSettings(settings, { shareSignals });
      if (!shareSignals) await database.write((session) => session.delete(signals));
    },

    setBackUpLocations: async (backUpLocations) => {
      await database.write(async (session) => {
        // A deletion left in the queue would remove coordinates that are uploaded from now on.
        await session.delete(coordinateDeletions);
        if (!backUpLocations) await session.insert(coordinateDeletions).values({ id: 1 });
        await saveSettings(settings, { backUpLocations });
      });
      requestSync();
    },
  };
}
