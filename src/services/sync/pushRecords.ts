import { MAX_ATTEMPT_COUNT } from "@/domain/backoff";
import type { ApiError } from "@/services/api/apiError";
import type { RecordBatch, RecordBatchInput } from "@/services/api/apiTypes";
import { MAX_BATCH_SIZE, type Endpoints } from "@/services/api/endpoints";
import { careNotes, checks, plants } from "@/services/database/schema";
import { SYNCED } from "@/services/database/syncedRows";

import { mergeRecords } from "./mergeRecords";
import {
  countDueRecords,
  listDueRecords,
  matchUnchanged,
  RECORD_TABLES,
  type QueuedRecord,
} from "./queue";
import { formatCareNote, formatCheck, formatPlant } from "./recordMapping";
import { getBackoffValues, type Uploader } from "./uploader";

/** More due records than this are sent in batches. */
const MAX_PUT_COUNT = 20;

type SendRecords = (endpoints: Endpoints, batch: RecordBatchInput) => Promise<RecordBatch>;

const postBatch: SendRecords = (endpoints, batch) => endpoints.postBatch(batch);

const putRecords: SendRecords = async (endpoints, batch) => ({
  plants: await Promise.all(batch.plants.map(endpoints.putPlant)),
  checks: await Promise.all(batch.checks.map(endpoints.putCheck)),
  careNotes: await Promise.all(batch.careNotes.map(endpoints.putCareNote)),
});

/** A row edited since `records` was listed is left out; the next listing has its new version. */
function readBatch(run: Uploader, records: QueuedRecord[]): Promise<RecordBatchInput> {
  return run.database.read(async (session) => {
    const plantRows = await session.select().from(plants).where(matchUnchanged("plant", records));
    const checkRows = await session.select().from(checks).where(matchUnchanged("check", records));
    const noteRows = await session
      .select()
      .from(careNotes)
      .where(matchUnchanged("careNote", records));
    const { backUpLocations } = run.settings.getState();
    return {
      plants: plantRows.map(formatPlant),
      checks: checkRows.map((row) => formatCheck(row, backUpLocations)),
      careNotes: noteRows.map(formatCareNote),
    };
  });
}

function uploadRecords(
  run: Uploader,
  records: QueuedRecord[],
  sendRecords: SendRecords,
): Promise<ApiError | null> {
  return run.upload(async (endpoints) => {
    const storedRecords = await sendRecords(endpoints, await readBatch(run, records));
    const { photoPaths } = await run.write(async (session) => {
      for (const kind of new Set(records.map((record) => record.kind))) {
        await session.update(RECORD_TABLES[kind]).set(SYNCED).where(matchUnchanged(kind, records));
      }
      return mergeRecords(session, storedRecords, "push");
    });
    run.notifyChange();
    await run.photoFiles.deleteFiles(photoPaths);
  });
}

async function recordFailure(
  run: Uploader,
  records: QueuedRecord[],
  error: ApiError,
): Promise<void> {
  const lastError = error.failureCause;
  await run.write(async (session) => {
    for (const syncAttempts of new Set(records.map((record) => record.syncAttempts))) {
      const group = records.filter((record) => record.syncAttempts === syncAttempts);
      const backoff = getBackoffValues(run, syncAttempts, error);
      const isFailed = lastError === "rejected" || backoff.syncAttempts >= MAX_ATTEMPT_COUNT;
      for (const kind of new Set(group.map((record) => record.kind))) {
        await session
          .update(RECORD_TABLES[kind])
          .set({ ...backoff, lastError, syncStatus: isFailed ? "failed" : "pending" })
          .where(matchUnchanged(kind, group));
      }
    }
  });
  run.notifyChange();
}

async function pushOneByOne(run: Uploader, records: QueuedRecord[]): Promise<void> {
  for (const record of records) {
    const error = await uploadRecords(run, [record], putRecords);
    if (error) await recordFailure(run, [record], error);
  }
}

async function pushBatch(run: Uploader, records: QueuedRecord[]): Promise<void> {
  const error = await uploadRecords(run, records, postBatch);
  // A batch is refused as a whole, so only single requests can isolate the bad record.
  if (error?.failureCause === "rejected") await pushOneByOne(run, records);
  else if (error) await recordFailure(run, records, error);
}

/** Pushes plants, then checks and care notes, until none is due. */
export async function pushRecords(run: Uploader): Promise<void> {
  const dueCount = await run.database.read((session) => countDueRecords(session, run.startTime));
  if (dueCount === 0) return;

  let completedCount = 0;
  for (;;) {
    const records = await run.database.read((session) =>
      listDueRecords(session, run.startTime, MAX_BATCH_SIZE),
    );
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
