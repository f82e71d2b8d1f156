import { parseRecoveryCode } from "@/domain/recoveryCode";
import type { RestoreOutcome } from "@/domain/syncSummary";
import { ApiError, hasStatus } from "@/services/api/apiError";
import type { DeviceToken } from "@/services/api/apiTypes";
import { createEndpoints } from "@/services/api/endpoints";
import { coordinateDeletions } from "@/services/database/schema";

import { resetCheckpoint } from "./checkpoint";
import { getFailureOutcome } from "./failureOutcome";
import { pullChanges } from "./pullChanges";
import type { Scheduler } from "./scheduler";
import type { SyncContext } from "./syncContext";
import { createRun, restartOnEpochChange, type SyncRun } from "./syncRun";

/** The previous journal may hold records from another phone, so it is pulled before it is deleted. */
function closePreviousJournal(run: SyncRun): Promise<void> {
  return restartOnEpochChange(async () => {
    await pullChanges(run);
    await run.send((endpoints) => endpoints.deleteDevice());
  });
}

async function switchJournal(run: SyncRun, deviceId: string, token: DeviceToken): Promise<void> {
  await run.authenticator.replaceCredentials({ deviceId, token });
  await run.write(async (session) => {
    await resetCheckpoint(session, { syncEpoch: token.syncEpoch, isRestoring: true });
    // A queued deletion was meant for the previous journal.
    await session.delete(coordinateDeletions);
  });
  run.state.setState({ progress: null, hasEnabledLocationBackup: false });
  run.notifyChange();
}

async function downloadJournal(run: SyncRun): Promise<RestoreOutcome> {
  try {
    const recordCount = await restartOnEpochChange(() => pullChanges(run));
    const { hasEnabledLocationBackup } = run.state.getState();
    return { type: "restored", recordCount, hasEnabledLocationBackup };
  } catch (error) {
    if (error instanceof ApiError) return { type: "interrupted" };
    throw error;
  }
}

async function restoreDevice(run: SyncRun, deviceId: string): Promise<RestoreOutcome> {
  let token: DeviceToken;
  try {
    token = await createEndpoints(run.transport).restoreDevice(deviceId);
    await closePreviousJournal(run);
  } catch (error) {
    return hasStatus(error, 404) ? { type: "unknownCode" } : getFailureOutcome(error);
  }
  await switchJournal(run, deviceId, token);
  return downloadJournal(run);
}

/** Switches to the journal that `code` names. The next run uploads this phone's records into it. */
export async function restoreJournal(
  context: SyncContext,
  scheduler: Scheduler,
  code: string,
): Promise<RestoreOutcome> {
  const deviceId = parseRecoveryCode(code);
  if (deviceId === null) return { type: "invalidCode" };

  return scheduler.interruptRun(async () => {
    if (deviceId === (await context.authenticator.getDeviceId())) return { type: "ownCode" };
    if (!context.isOnline.getValue()) return { type: "offline" };
    return restoreDevice(createRun(context), deviceId);
  });
}
