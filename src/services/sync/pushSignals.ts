import { eq, lt } from "drizzle-orm";

import { getWindowStartDay } from "@/domain/signal";
import { signals } from "@/services/database/schema";

import { matchDue } from "./queue";
import { getBackoffValues, type Uploader } from "./uploader";

async function pushSignal(run: Uploader, signal: typeof signals.$inferSelect): Promise<void> {
  const { id, geohash5, status, day, syncAttempts } = signal;
  const isSignal = eq(signals.id, id);
  const error = await run.upload(async (endpoints) => {
    const queuedCount = await run.database.read(async (session) =>
      session.$count(signals, isSignal),
    );
    if (queuedCount > 0 && run.settings.getState().shareSignals) {
      await endpoints.postSignal({ id, geohash5, status, day });
    }
  });
  await run.write(async (session) => {
    if (error === null || error.status === 422) {
      await session.delete(signals).where(isSignal);
    } else {
      await session
        .update(signals)
        .set(getBackoffValues(run, syncAttempts, error))
        .where(isSignal);
    }
  });
}

/** A signal never becomes failed: it is retried until the server takes or refuses it, or it expires. */
export async function pushSignals(run: Uploader): Promise<void> {
  const dueSignals = await run.write(async (session) => {
    await session.delete(signals).where(lt(signals.day, getWindowStartDay(run.startTime)));
    return session.select().from(signals).where(matchDue(signals, run.startTime));
  });
  for (const signal of dueSignals) await pushSignal(run, signal);
}
