import { sql } from "drizzle-orm";

import type { EraseOutcome } from "@/domain/syncSummary";
import { createEndpoints } from "@/services/api/endpoints";
import * as schema from "@/services/database/schema";
import type { PlatformServices } from "@/services/platform/platformServices";
import type { RegionCache } from "@/services/regionCache";
import { DEFAULT_SETTINGS, saveSettings } from "@/services/settings";

import { deleteServerJournal, runJournalOperation } from "./journalOperation";
import type { SyncEngine } from "./syncEngine";
import type { SyncRun } from "./syncRun";

export interface Erase {
  /** Deletes the server's copy first. Unless that is confirmed, nothing on the phone is deleted. */
  eraseAllData: () => Promise<EraseOutcome>;
}

interface EraseDependencies extends Pick<
  PlatformServices,
  "backupFiles" | "createId" | "fileSharing"
> {
  regionCache: RegionCache;
}

async function erasePhone(run: SyncRun, dependencies: EraseDependencies): Promise<void> {
  const { database, photoFiles } = run;
  await database.write(async (session) => {
    await session.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const table of Object.values(schema)) await session.delete(table);
  });
  await photoFiles.deleteFiles(await photoFiles.listPaths());
  await Promise.all((await photoFiles.listTemporaryUris()).map(photoFiles.deleteTemporaryFile));
  await dependencies.fileSharing.deleteFiles();
  await dependencies.backupFiles.deleteFiles();
  await dependencies.regionCache.clear();
  await saveSettings(run.settings, DEFAULT_SETTINGS);
  await database.compact();
}

async function eraseJournal(run: SyncRun, dependencies: EraseDependencies): Promise<EraseOutcome> {
  const { authenticator, transport } = run;
  // A read-only request goes first, so that a server that is down leaves no unknown result.
  await authenticator.authorize(({ accessToken }) =>
    createEndpoints(transport, { accessToken }).getChanges(0, 1),
  );
  const nextDeviceId = dependencies.createId();
  await deleteServerJournal(run, { operation: "erase", nextDeviceId });
  await erasePhone(run, dependencies);
  await authenticator.updateCredentials({ deviceId: nextDeviceId, token: null, intent: null });
  run.state.setState({ lastRunFailure: null });
  return { type: "erased" };
}

export function createErase(dependencies: EraseDependencies, sync: SyncEngine): Erase {
  return {
    eraseAllData: async () => {
      const outcome = await runJournalOperation(sync, "erase", (run) =>
        eraseJournal(run, dependencies),
      );
      // After a failure the aborted run's work is still to be done.
      if (outcome.type !== "erased") sync.requestSync();
      return outcome;
    },
  };
}
