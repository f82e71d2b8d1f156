import fc from "fast-check";

import { createHttpTransport } from "@/services/api/transport";
import { scheduleArbitrary } from "@test/sync/schedule";
import { listVersions, readLocalVersions, Simulation, type Version } from "@test/sync/simulation";
import { createFakeTransport, readServerRecords } from "@test/sync/testPhone";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const API_URL = String(process.env.SYNC_API_URL ?? "");
const SCHEDULE_TIMEOUT_MS = 10_000;

function expectLastWrite(record: Version, writes: Version[]) {
  const ownWrites = writes.filter(({ id }) => id === record.id);
  expect(ownWrites.filter(({ updatedAt }) => updatedAt > record.updatedAt)).toEqual([]);

  const isFromPlantDeletion = writes.some(
    ({ id, deletedAt }) => id === record.plantId && deletedAt && deletedAt === record.deletedAt,
  );
  if (!isFromPlantDeletion) expect(ownWrites).toContainEqual(record);
}

test(
  "once faults stop, both phones and the server hold the last write of every record",
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const server = API_URL ? createHttpTransport(API_URL) : createFakeTransport();
      const simulation = await Simulation.start(server);
      for (const { phoneIndex, event } of schedule) await simulation.applyEvent(phoneIndex, event);
      await simulation.settle();

      const { phones, writes } = simulation;
      const records = listVersions(await readServerRecords(phones[0]));
      expect(new Set(records.map(({ id }) => id))).toEqual(new Set(writes.map(({ id }) => id)));
      for (const record of records) expectLastWrite(record, writes);
      for (const phone of phones) {
        expect(await readLocalVersions(phone)).toEqual(records);
        expect(await phone.sync.getSummary()).toEqual({
          pendingCheckCount: 0,
          otherPendingCount: 0,
          failureCount: 0,
          failures: [],
        });
      }
    });
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
  },
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
