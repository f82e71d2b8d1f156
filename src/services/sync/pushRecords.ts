import { MAX_TRANSFER_SIZE } from "@/domain/transferSize";
import { catchRefusal } from "@/services/api/apiError";

import { readCheckpoint } from "./checkpoint";
import { recordRefusal } from "./failedAttempts";
import { countDueRecords, listSendableRecords, type QueuedRecord } from "./queue";
import type { SyncRun } from "./syncRun";
import { postBatch, putRecords, uploadRecords } from "./uploadRecords";

/** More due records than this are sent in batches. */
const MAX_PUT_COUNT = 20;

async function pushOneByOne(run: SyncRun, records: QueuedRecord[]): Promise<void> {
  for (const record of records) {
    const refusal = await catchRefusal(uploadRecords(run, [record], putRecords));
    if (!refusal) continue;
    await recordRefusal(run, record, refusal);
    // It has failed other records too, so `records` is out of date.
    if (refusal.failureCause === "recordLimit") return;
  }
}

async function pushBatch(run: SyncRun, records: QueuedRecord[]): Promise<void> {
  // A batch is refused as a whole, so only single requests can isolate the bad record.
  if (await catchRefusal(uploadRecords(run, records, postBatch))) await pushOneByOne(run, records);
}

function listNextRecords({ database, startTime }: SyncRun): Promise<QueuedRecord[]> {
  return database.read(async (session) => {
    const checkpoint = await readCheckpoint(session);
    return listSendableRecords(session, startTime, checkpoint?.batchSize ?? MAX_TRANSFER_SIZE);
  });
}

/** Pushes records until none can be sent. Any error but a refusal ends the push. */
export async function pushRecords(run: SyncRun): Promise<void> {
  const dueCount = await run.database.read((session) => countDueRecords(session, run.startTime));
  if (dueCount === 0) return;

  let completedCount = 0;
  for (;;) {
    const records = await listNextRecords(run);
    if (records.length === 0) return;

    const totalCount = Math.max(dueCount, completedCount + records.length);
    if (totalCount > MAX_PUT_COUNT) {
      run.state.setState({ progress: { phase: "upload", completedCount, totalCount } });
      await pushBatch(run, records);
    } else {
      await pushOneByOne(run, records);
    }
    completedCount += records.length;
  }
}
