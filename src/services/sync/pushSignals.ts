import { eq, lt } from "drizzle-orm";

import { getWindowStartDay } from "@/domain/signal";
import { catchRefusal } from "@/services/api/apiError";
import { signals } from "@/services/database/schema";

import { getBackoffValues } from "./failedAttempts";
import { matchDue } from "./queue";
import { runTransaction, sendRequest, type SyncRun } from "./syncRun";

async function pushSignal(run: SyncRun, signal: typeof signals.$inferSelect): Promise<void> {
  const { id, geohash5, status, day } = signal;
  const isSignal = eq(signals.id, id);
  const refusal = await catchRefusal(
    sendRequest(run, async (endpoints) => {
      const queuedCount = await run.database.read(async (session) =>
        session.$count(signals, isSignal),
      );
      if (queuedCount > 0 && run.settings.getState().shareSignals) {
        await endpoints.postSignal({ id, geohash5, status, day });
      }
    }),
  );
  await runTransaction(run, async (session) => {
    if (refusal === null || refusal.status === 422) await session.delete(signals).where(isSignal);
    else
      await session
        .update(signals)
        .set(getBackoffValues(run, signals, refusal))
        .where(isSignal);
  });
}

/** A signal never becomes failed: it is retried until the server takes or refuses it, or it expires. */
export async function pushSignals(run: SyncRun): Promise<void> {
  const dueSignals = await runTransaction(run, async (session) => {
    await session.delete(signals).where(lt(signals.day, getWindowStartDay(run.startTime)));
    return session.select().from(signals).where(matchDue(signals, run.startTime));
  });
  for (const signal of dueSignals) await pushSignal(run, signal);
}
