import {
  createPhotoGarden,
  createTask,
  expectEmptyPhone,
  importFile,
  makeBackupFile,
  openFile,
} from "@test/backup";
import { createCheck } from "@test/factories";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

import { importBackup } from "./importBackup";

let source: TestPhone;
let phone: TestPhone;
let garden: Awaited<ReturnType<typeof createPhotoGarden>>;
let file: Uint8Array;

beforeEach(async () => {
  source = await createTestPhone();
  phone = await createTestPhone();
  phone.platform.isOnline.setValue(false);
  garden = await createPhotoGarden(source);
  file = await makeBackupFile(source);
});

async function editCheckNote(targetPhone: TestPhone, note: string, delayMs: number): Promise<void> {
  targetPhone.clock.shift(delayMs);
  await targetPhone.checks.updateCheckNote(garden.checkId, note);
}

async function readCheckNote(): Promise<string | null | undefined> {
  return (await phone.checks.getCheck(garden.checkId))?.note;
}

describe("a record that exists on both", () => {
  beforeEach(() => importFile(phone, file));

  test("takes the backup's newer version", async () => {
    await editCheckNote(source, "Newer", 1000);

    const summary = await importFile(phone, await makeBackupFile(source));

    expect([summary.updatedCount, await readCheckNote()]).toEqual([1, "Newer"]);
  });

  test("keeps this phone's newer version", async () => {
    await editCheckNote(phone, "Newer here", 1000);

    await importFile(phone, file);

    expect(await readCheckNote()).toBe("Newer here");
  });

  test("keeps an unsent text against the backup's newer version", async () => {
    await editCheckNote(phone, "Only here", 1000);
    await editCheckNote(source, "Newer", 60_000);

    const summary = await importFile(phone, await makeBackupFile(source));

    expect([summary.keptEditCount, await readCheckNote()]).toEqual([1, "Only here"]);
  });

  test("stays deleted, without its photos, although the backup's version is newer", async () => {
    await phone.checks.deleteCheck(garden.checkId);
    await editCheckNote(source, "Newer", 60_000);

    const summary = await importFile(phone, await makeBackupFile(source));

    expect(summary).toMatchObject({ deletedCount: 1, photoCount: 0, missingPhotoCount: 0 });
    expect(await phone.checks.getCheck(garden.checkId)).toBeNull();
  });

  test("a deleted plant takes no check, not even one that this phone never had", async () => {
    await phone.plants.deletePlant(garden.plantId);
    await createCheck(source, garden.plantId);

    const summary = await importFile(phone, await makeBackupFile(source));

    expect(summary).toMatchObject({ deletedCount: 4, addedCounts: { check: 0 } });
    await expectEmptyPhone(phone);
  });

  test("stays deleted if that happened after the preview", async () => {
    await source.checks.updateCheckNote(garden.checkId, "Newer");
    const backup = await openFile(phone, await makeBackupFile(source));
    await phone.plants.deletePlant(garden.plantId);

    await importBackup(phone, backup, createTask());

    await expectEmptyPhone(phone);
  });
});
