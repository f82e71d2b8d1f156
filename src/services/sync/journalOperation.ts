import type { JournalOperation, OperationFailure } from "@/domain/syncSummary";
import { ApiError, REFUSAL_CAUSES } from "@/services/api/apiError";
import type { Intent } from "@/services/api/credentialStore";
import { createEndpoints } from "@/services/api/endpoints";

import type { SyncEngine } from "./syncEngine";
import type { SyncRun } from "./syncRun";

/**
 * Deletes this phone's journal from the server. `intent` is stored first, and stays unless the
 * server is known to have refused; the caller clears it together with the device id.
 */
export async function deleteServerJournal(run: SyncRun, intent: Intent): Promise<void> {
  const { authenticator, transport } = run;
  const previousIntent = await authenticator.getIntent();
  await authenticator.updateCredentials({ intent });
  try {
    await authenticator.authorize(({ accessToken }) =>
      createEndpoints(transport, { accessToken }).deleteDevice(),
    );
  } catch (error) {
    if (
      error instanceof ApiError &&
      [...REFUSAL_CAUSES, "rateLimit"].includes(error.failureCause)
    ) {
      await authenticator.updateCredentials({ intent: previousIntent });
    }
    throw error;
  }
}

async function getFailure(
  run: SyncRun,
  operation: JournalOperation,
  cause: OperationFailure["cause"],
): Promise<OperationFailure> {
  const intent = await run.authenticator.getIntent();
  return { type: intent?.operation === operation ? "unknown" : "failed", cause };
}

/** Calls `execute` with sync stopped and the app blocked. An `ApiError` becomes the outcome. */
export async function runJournalOperation<Outcome>(
  sync: SyncEngine,
  operation: JournalOperation,
  execute: (run: SyncRun) => Promise<Outcome>,
): Promise<Outcome | OperationFailure> {
  sync.state.setState({ blockingOperation: operation });
  try {
    return await sync.runExclusive(async (run) => {
      if (!run.isOnline.getValue()) return getFailure(run, operation, "offline");
      try {
        return await execute(run);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        run.reportError(operation, error);
        return getFailure(run, operation, error.failureCause);
      }
    });
  } finally {
    sync.state.setState({ blockingOperation: null });
    sync.notifyChange();
  }
}
