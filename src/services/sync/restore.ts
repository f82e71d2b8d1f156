import { and, isNotNull, isNull } from "drizzle-orm";

import { formatRecoveryCode, parseRecoveryCode } from "@/domain/recoveryCode";
import type { RecordCounts, RestoreOutcome, UnconfirmedMerge } from "@/domain/syncSummary";
import { ApiError } from "@/services/api/apiError";
import type { DeviceToken } from "@/services/api/apiTypes";
import { createEndpoints } from "@/services/api/endpoints";
import type { Database, Session } from "@/services/database/database";
import { countRecords } from "@/services/database/recordCounts";
import { coordinateDeletions } from "@/services/database/schema";
import { saveSettings } from "@/services/settings";

import { readCheckpoint, resetCheckpoint } from "./checkpoint";
import { deleteServerJournal, runJournalOperation } from "./journalOperation";
import { pullChanges } from "./pullChanges";
import { deleteNotices } from "./storedNotices";
import type { SyncEngine } from "./syncEngine";
import { restartOnEpochChange, type SyncDependencies, type SyncRun } from "./syncRun";

export interface RestoreOptions {
  allowsMerge: boolean;
}

export interface Restore {
  getRecoveryCode: () => Promise<string>;
  /** Counts the live records that the server is known to hold. */
  getServerCounts: () => Promise<RecordCounts>;
  /**
   * Switches to the journal that `code` names. The next run uploads this phone's records into it,
   * so a phone that has any needs `allowsMerge`.
   */
  restoreJournal: (code: string, options?: RestoreOptions) => Promise<RestoreOutcome>;
  /** Repeats the restore whose result is unknown. */
  retryRestore: () => Promise<RestoreOutcome>;
}

export function countServerRecords(session: Session): Promise<RecordCounts> {
  return countRecords(session, (table) =>
    and(isNull(table.deletedAt), isNotNull(table.serverUpdatedAt)),
  );
}

async function findToken({ transport }: SyncRun, deviceId: string): Promise<DeviceToken | null> {
  try {
    return await createEndpoints(transport).restoreDevice(deviceId);
  } catch (error) {
    if (error instanceof ApiError && error.hasCode("unknown_device")) return null;
    throw error;
  }
}

async function findUnconfirmedMerge(
  database: Database,
  { allowsMerge }: RestoreOptions,
): Promise<UnconfirmedMerge | null> {
  if (allowsMerge) return null;
  const counts = await database.read((session) =>
    countRecords(session, (table) => isNull(table.deletedAt)),
  );
  return counts.plant > 0 ? { type: "unconfirmedMerge", counts } : null;
}

async function switchJournal(
  run: SyncRun,
  deviceId: string,
  options: RestoreOptions,
): Promise<{ type: "switched" } | { type: "unknownCode" } | UnconfirmedMerge> {
  const token = await findToken(run, deviceId);
  if (!token) return { type: "unknownCode" };

  // The previous journal may hold records from another phone, so it is pulled before it is deleted.
  await restartOnEpochChange(() => pullChanges(run));
  const unconfirmedMerge = await findUnconfirmedMerge(run.database, options);
  if (unconfirmedMerge) return unconfirmedMerge;

  await deleteServerJournal(run, { operation: "restore", nextDeviceId: deviceId });
  await run.database.write(async (session) => {
    await resetCheckpoint(session, { syncEpoch: token.syncEpoch, isRestoring: true });
    // These concerned the previous journal.
    await session.delete(coordinateDeletions);
    await deleteNotices(session, "credentialsLost", "locationBackupOff");
  });
  await saveSettings(run.settings, { lastSyncAt: null, hasOfferedRecoveryCode: true });
  await run.authenticator.updateCredentials({ deviceId, token, intent: null });
  return { type: "switched" };
}

/** The next run finishes a download that was interrupted. */
async function downloadJournal(run: SyncRun): Promise<RestoreOutcome> {
  try {
    await restartOnEpochChange(() => pullChanges(run));
    return { type: "restored", counts: await run.database.read(countServerRecords) };
  } catch (error) {
    if (run.signal?.aborted) return { type: "interrupted" };
    if (!(error instanceof ApiError)) throw error;
    run.reportError("restore", error);
    return { type: "interrupted" };
  }
}

export function createRestore(
  { authenticator, database }: SyncDependencies,
  sync: SyncEngine,
): Restore {
  async function restoreDevice(deviceId: string, options: RestoreOptions): Promise<RestoreOutcome> {
    try {
      if (deviceId !== (await authenticator.getDeviceId())) {
        const outcome =
          (await findUnconfirmedMerge(database, options)) ??
          (await runJournalOperation(sync, "restore", (run) =>
            switchJournal(run, deviceId, options),
          ));
        if (outcome.type !== "switched") return outcome;
      } else if (!(await database.read(readCheckpoint))?.isRestoring) {
        return { type: "ownCode" };
      }
      return await sync.runAbortable(downloadJournal);
    } finally {
      sync.requestSync();
    }
  }

  return {
    getRecoveryCode: async () => formatRecoveryCode(await authenticator.getDeviceId()),

    getServerCounts: () => database.read(countServerRecords),

    restoreJournal: async (code, options = { allowsMerge: false }) => {
      const deviceId = parseRecoveryCode(code);
      return deviceId === null ? { type: "invalidCode" } : restoreDevice(deviceId, options);
    },

    retryRestore: async () => {
      const intent = await authenticator.getIntent();
      if (intent?.operation !== "restore") throw new Error("no restore intent is stored");
      return restoreDevice(intent.nextDeviceId, { allowsMerge: true });
    },
  };
}
