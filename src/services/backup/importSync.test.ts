import { readCheckpoint } from "@/services/sync/checkpoint";
import {
  createPhotoGarden,
  createTask,
  importFile,
  makeBackupFile,
  openFile,
  readJournal,
} from "@test/backup";
import { createDeferred } from "@test/deferred";
import { createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { startStalledRestore } from "@test/sync/stalledRestore";
import {
  countUnsentSignals,
  createTestPhone,
  pairPhone,
  readServerRecords,
  syncPhones,
  type TestPhone,
} from "@test/sync/testPhone";

import { importBackup } from "./importBackup";

let source: TestPhone;
let garden: Awaited<ReturnType<typeof createPhotoGarden>>;
let file: Uint8Array;

beforeEach(async () => {
  source = await createTestPhone();
  garden = await createPhotoGarden(source);
  file = await makeBackupFile(source);
});

test("imported records reach the server with their own times", async () => {
  const phone = await createTestPhone();

  await importFile(phone, file);
  await source.runSync();

  expect(await readServerRecords(phone)).toEqual(await readServerRecords(source));
});

test("an import queues no signal while sharing is on", async () => {
  const phone = await createTestPhone();
  phone.platform.isOnline.setValue(false);
  await phone.privacy.setShareSignals(true);

  await importFile(phone, file);

  expect(await countUnsentSignals(phone)).toBe(0);
});

test("no request carries an imported location while the location backup is off", async () => {
  const phone = await createTestPhone();

  await importFile(phone, file);

  const requestText = JSON.stringify(phone.network.requests);
  expect(requestText).toContain(garden.checkId);
  expect(requestText).not.toMatch(/57\.649|10\.407|u4pru/);
});

test("an imported location is uploaded while the location backup is on", async () => {
  const phone = await createTestPhone();
  await phone.privacy.setBackUpLocations(true);

  await importFile(phone, file);

  expect((await readServerRecords(phone)).checks).toMatchObject([{ lat: 57.64911 }]);
});

describe("an import during a stalled download by recovery code", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    await createPlant(source, { name: "Mint" });
    await source.runSync();
    phone = await createTestPhone(source.server);
    await startStalledRestore(phone, await source.restore.getRecoveryCode());
  });

  test("does not wait for it", async () => {
    expect(await importFile(phone, file)).toMatchObject({ photoCount: 3 });
  });

  test("is followed by the rest of the download", async () => {
    await importFile(phone, file);

    expect(await readJournal(phone)).toEqual(await readJournal(source));
  });
});

describe("a journal that came by recovery code", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await pairPhone(source);
  });

  test("gets its photos and locations", async () => {
    const summary = await importFile(phone, file);

    expect(summary).toMatchObject({ photoCount: 3, locationCount: 1, unchangedCount: 3 });
    expect(await readJournal(phone)).toEqual(await readJournal(source));
  });

  test("gets them for a check that was edited since the backup", async () => {
    await phone.checks.updateCheckNote(garden.checkId, "Edited");

    expect(await importFile(phone, file)).toMatchObject({ photoCount: 3, locationCount: 1 });
  });

  test("keeps its cursor, and has nothing to send", async () => {
    phone.platform.isOnline.setValue(false);
    const checkpoint = await phone.database.read(readCheckpoint);

    await importFile(phone, file);

    expect(await phone.database.read(readCheckpoint)).toEqual(checkpoint);
    expect(await phone.sync.getSummary()).toMatchObject({ pendingCheckCount: 0 });
  });

  test.each([
    [false, null],
    [true, 57.64911],
  ])("with backUpLocations %s, the server's latitude becomes %s", async (isEnabled, lat) => {
    if (isEnabled) await phone.privacy.setBackUpLocations(true);
    await phone.runSync();

    await importFile(phone, file);

    expect((await readServerRecords(phone)).checks).toMatchObject([{ lat }]);
  });

  test("gets the accuracy of a location that the server brought", async () => {
    await source.privacy.setBackUpLocations(true);
    await syncPhones(source, phone);

    await importFile(phone, file);

    expect(await phone.checks.getCheck(garden.checkId)).toMatchObject({ accuracyMeters: 8 });
  });

  test("sends an imported edit without a conflict note", async () => {
    await source.checks.updateCheckNote(garden.checkId, "Edited offline");

    await importFile(phone, await makeBackupFile(source));

    expect(await readServerRecords(phone)).toMatchObject({
      checks: [{ note: "Edited offline" }],
      careNotes: [{ id: garden.careNoteId }],
    });
  });
});

test("a plant that the server holds as deleted is deleted again by a restore", async () => {
  await source.runSync();
  await source.plants.deletePlant(garden.plantId);
  await source.runSync();
  const phone = await createTestPhone(source.server);
  await importFile(phone, file);

  await phone.restore.restoreJournal(await source.restore.getRecoveryCode(), { allowsMerge: true });
  await phone.sync.waitUntilIdle();

  expect(await phone.plants.listGardenPlants()).toEqual([]);
});

test("an import during an erase waits for it, and so keeps its photos", async () => {
  const phone = await createTestPhone();
  const backup = await openFile(phone, file);
  const rowDeletion = createDeferred<void>();
  const importStart = createDeferred<void>();
  const { listPaths } = phone.photoFiles;
  jest.spyOn(phone.photoFiles, "listPaths").mockImplementationOnce(async () => {
    rowDeletion.resolve();
    await importStart.promise;
    // An import that did not wait would finish during this turn of the event loop.
    await new Promise(setImmediate);
    return listPaths();
  });
  const erasing = phone.erase.eraseAllData();
  await rowDeletion.promise;

  await importBackup(phone, backup, createTask({ onProgress: () => importStart.resolve() }));
  await erasing;

  expect(await readJournal(phone)).toEqual(await readJournal(source));
});

describe("a database that Android transferred without the secure store or the settings", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    await source.runSync();
    await source.close();
    const { openConnection, photoFiles } = source.platform;
    phone = await createTestPhone(source.server, {
      ...createFakePlatform(),
      openConnection,
      photoFiles,
    });
    await phone.runSync();
  });

  test("syncs under a new code, and says so", async () => {
    expect((await readServerRecords(phone)).checks).toMatchObject([{ id: garden.checkId }]);
    expect(await phone.syncNotices.listNotices()).toEqual([{ type: "credentialsLost" }]);
  });

  test("returns to the old code with its photos, and without duplicates", async () => {
    const journal = await readJournal(phone);
    const code = await source.restore.getRecoveryCode();

    await phone.restore.restoreJournal(code, { allowsMerge: true });
    await phone.sync.waitUntilIdle();

    expect(await readJournal(phone)).toEqual(journal);
    expect(await phone.restore.getRecoveryCode()).toBe(code);
  });
});
