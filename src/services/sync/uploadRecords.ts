import { getSizeAfterSuccess } from "@/domain/transferSize";
import type { Endpoints } from "@/services/api/endpoints";
import type { Session } from "@/services/database/database";
import { checkpoints } from "@/services/database/schema";
import { SYNCED } from "@/services/database/syncedRows";

import { queueMissingLocations, readUploadGeneration } from "./locationBackup";
import { mergeRecords } from "./mergeRecords";
import { matchUnchanged, type QueuedRecord } from "./queue";
import {
  BATCH_KEYS,
  createEmptyBatch,
  RECORD_KINDS,
  type BatchKey,
  type InputBatch,
  type StoredBatch,
} from "./recordKinds";
import { runTransaction, sendRequest, type SyncRun } from "./syncRun";

/** Resolves with the server's version of, at least, each record that it did not store. */
type SendBatch = (endpoints: Endpoints, batch: InputBatch) => Promise<StoredBatch>;

export const postBatch: SendBatch = (endpoints, batch) => endpoints.postBatch(batch);

export const putRecords: SendBatch = async (endpoints, batch) => {
  const storedBatch: StoredBatch = createEmptyBatch();
  async function putKind<Key extends BatchKey>(key: Key): Promise<void> {
    for (const input of batch[key]) {
      storedBatch[key].push(await RECORD_KINDS[key].putRecord(endpoints, input));
    }
  }
  for (const key of BATCH_KEYS) await putKind(key);
  return storedBatch;
};

function listKeys(records: QueuedRecord[]): Set<BatchKey> {
  return new Set(records.map(({ key }) => key));
}

/** A row edited since `records` was listed is left out; the next listing has its new version. */
async function readBatch(
  run: SyncRun,
  session: Session,
  records: QueuedRecord[],
): Promise<InputBatch> {
  const batch: InputBatch = createEmptyBatch();
  const locationGeneration = await readUploadGeneration(run, session);
  async function readKind<Key extends BatchKey>(key: Key): Promise<void> {
    const { selectRows, formatRow } = RECORD_KINDS[key];
    for (const row of await selectRows(session, matchUnchanged(key, records))) {
      batch[key].push(formatRow(row, locationGeneration));
    }
  }
  for (const key of listKeys(records)) await readKind(key);
  return batch;
}

async function markSynced(session: Session, records: QueuedRecord[]): Promise<void> {
  for (const key of listKeys(records)) {
    const { table } = RECORD_KINDS[key];
    await session
      .update(table)
      .set({ ...SYNCED, serverUpdatedAt: table.updatedAt })
      .where(matchUnchanged(key, records));
  }
}

/**
 * Sends `records` and merges the response. A record whose `baseUpdatedAt` was out of date, and that
 * still wins the merge, stays pending with the right one.
 */
export function uploadRecords(
  run: SyncRun,
  records: QueuedRecord[],
  sendBatch: SendBatch,
): Promise<void> {
  return sendRequest(run, async (endpoints, checkpoint) => {
    const batch = await run.database.read((session) => readBatch(run, session, records));
    const requestTime = run.clock.getTime();
    const storedBatch = await sendBatch(endpoints, batch);
    const batchSize = getSizeAfterSuccess(checkpoint.batchSize, {
      recordCount: records.length,
      durationMs: run.clock.getTime() - requestTime,
    });

    const returnedIds = new Set(BATCH_KEYS.flatMap((key) => storedBatch[key].map(({ id }) => id)));
    const { photoPaths } = await runTransaction(run, async (session) => {
      await session.update(checkpoints).set({ batchSize });
      await markSynced(
        session,
        records.filter(({ id }) => !returnedIds.has(id)),
      );
      const result = await mergeRecords(run, session, storedBatch);
      // The backup may have been turned on while the request was in flight.
      await queueMissingLocations(run, session, batch.checks);
      return result;
    });
    run.notifyChange();
    await run.photoFiles.deleteFiles(photoPaths);
  });
}
