import fc from "fast-check";

import { createHttpTransport } from "@/services/api/transport";
import { scheduleArbitrary } from "@test/sync/schedule";
import { Simulation, type Write } from "@test/sync/simulation";
import { createFakeTransport, type TestPhone } from "@test/sync/testPhone";
import { readLocalVersions, readServerVersions, type Version } from "@test/sync/versions";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const API_URL = String(process.env.SYNC_API_URL ?? "");
const SCHEDULE_TIMEOUT_MS = 10_000;

async function expectConvergence(phone: TestPhone, records: Version[]) {
  expect(await readLocalVersions(phone)).toEqual(records);
  expect(await phone.sync.getSummary()).toEqual({
    pendingCheckCount: 0,
    otherPendingCount: 0,
    failureCount: 0,
    failures: [],
  });
}

/** Sync itself writes only conflict notes, and the revival of a plant 1 ms after its deletion. */
function expectLastWrites(records: Version[], writes: Write[]) {
  const ids = records.map(({ id }) => id);
  expect(writes.filter(({ version }) => !ids.includes(version.id))).toEqual([]);

  for (const record of records) {
    const versions = writes.map(({ version }) => version).filter(({ id }) => id === record.id);
    expect(versions.filter(({ updatedAt }) => updatedAt > record.updatedAt)).toEqual([]);

    const isRevival =
      record.plantId === null &&
      record.text !== null &&
      versions.some(({ text, updatedAt }) => text === null && updatedAt + 1 === record.updatedAt);
    const isNewConflictNote = record.isConflictNote && versions.length === 0;
    if (!isRevival && !isNewConflictNote) expect(versions).toContainEqual(record);
  }
}

function expectLiveChildrenToHaveLivePlants(records: Version[]) {
  const liveRecords = records.filter(({ text }) => text !== null);
  const liveIds = liveRecords.map(({ id }) => id);
  expect(liveRecords.filter(({ plantId }) => plantId && !liveIds.includes(plantId))).toEqual([]);
}

/** A note's text may disappear only through an edit or a deletion on a phone that showed it. */
function expectNoLostText(records: Version[], writes: Write[]) {
  const knownTexts = new Set([
    ...records.map(({ text }) => text),
    ...writes.map(({ previousVersion }) => previousVersion?.text),
  ]);
  const notes = writes.map(({ version }) => version).filter(({ plantId, text }) => plantId && text);
  expect(notes.filter(({ text }) => !knownTexts.has(text))).toEqual([]);
}

/** A text is copied at most once, and only from a record that both phones have edited. */
function expectNoNeedlessCopy(records: Version[], writes: Write[]) {
  const copiedTexts = records
    .filter(
      ({ id, isConflictNote }) =>
        isConflictNote && !writes.some(({ version }) => version.id === id),
    )
    .map(({ text }) => text);
  expect(copiedTexts).toEqual([...new Set(copiedTexts)]);

  for (const text of copiedTexts) {
    const sourceId = writes.find(({ version }) => version.text === text)?.version.id;
    const edits = writes.filter(({ previousVersion }) => previousVersion?.id === sourceId);
    expect(new Set(edits.map(({ phoneIndex }) => phoneIndex))).toEqual(new Set([0, 1]));
  }
}

test(
  "once faults stop, both phones and the server hold the same journal with all its field work",
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const server = API_URL ? createHttpTransport(API_URL) : createFakeTransport();
      const simulation = await Simulation.start(server);
      for (const { phoneIndex, event } of schedule) await simulation.applyEvent(phoneIndex, event);
      await simulation.settle();

      const { phones, writes } = simulation;
      const records = await readServerVersions(phones[0]);
      for (const phone of phones) await expectConvergence(phone, records);
      expectLastWrites(records, writes);
      expectLiveChildrenToHaveLivePlants(records);
      expectNoLostText(records, writes);
      expectNoNeedlessCopy(records, writes);
    });
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
  },
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
