import { createPhotoGarden, importFile, makeBackupFile, readJournal } from "@test/backup";
import { createCheck, createPlant } from "@test/factories";
import { createTestClock } from "@test/sync/testClock";
import { createTestPhone, readServerRecords, type TestPhone } from "@test/sync/testPhone";

import { readBackupContents } from "./makeBackup";

afterEach(() => jest.restoreAllMocks());

describe.each([1970, 2150])("a backup from a phone whose clock says %d", (year) => {
  const time = Date.UTC(year, 0, 2);
  let source: TestPhone;
  let phone: TestPhone;
  let garden: Awaited<ReturnType<typeof createPhotoGarden>>;
  let file: Uint8Array;

  beforeEach(async () => {
    const systemTime = jest.spyOn(Date, "now").mockReturnValue(time);
    source = await createTestPhone(undefined, undefined, createTestClock(time));
    source.platform.isOnline.setValue(false);
    garden = await createPhotoGarden(source);
    file = await makeBackupFile(source);
    systemTime.mockRestore();
    phone = await createTestPhone();
    await importFile(phone, file);
  });

  test("arrives unchanged", async () => {
    expect(await readJournal(phone)).toEqual(await readJournal(source));
  });

  test("reaches the server", async () => {
    expect((await readServerRecords(phone)).checks).toMatchObject([
      { updatedAt: new Date(time).toISOString() },
    ]);
  });

  test("does not undo a later edit when it is opened again", async () => {
    await phone.checks.updateCheckNote(garden.checkId, "Edited");
    await phone.runSync();

    await importFile(phone, file);

    expect(await phone.checks.getCheck(garden.checkId)).toMatchObject({ note: "Edited" });
  });

  test("does not undo a synced deletion when it is opened again", async () => {
    await phone.plants.deletePlant(garden.plantId);
    await phone.runSync();

    const summary = await importFile(phone, file);

    expect(summary.deletedCount).toBe(3);
    expect(await phone.plants.listGardenPlants()).toEqual([]);
  });
});

test("the photo of a check dated in the future is not newer than the backup that holds it", async () => {
  const phone = await createTestPhone();
  await createCheck(phone, await createPlant(phone), {
    checkedAt: Date.UTC(2150, 0),
    photos: [{ leafIndex: 1, path: "a.jpg" }],
  });

  await makeBackupFile(phone);

  expect(await readBackupContents(phone)).toMatchObject({ newerPhotoCount: 0 });
});
