import { recoverPhotos } from "@/services/check/recoverPhotos";
import {
  createPhotoGarden,
  createTask,
  damageFirstPhoto,
  expectEmptyPhone,
  importFile,
  makeBackupFile,
  openFile,
  readJournal,
  rezipFile,
} from "@test/backup";
import { createDeferred } from "@test/deferred";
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

test("every record and photo arrives unchanged", async () => {
  await importFile(phone, file);

  expect(await readJournal(phone)).toEqual(await readJournal(source));
});

test("the garden shows the worst leaf's imported photo", async () => {
  await importFile(phone, file);

  const [plant] = await phone.plants.listGardenPlants();
  expect(await phone.photoFiles.readBase64(plant?.latestPhotoPath ?? "")).toBe(
    btoa("file:///cache/top.jpg"),
  );
});

test("the next launch keeps the imported photos", async () => {
  await importFile(phone, file);

  await recoverPhotos(phone);

  expect(await phone.photoFiles.listPaths()).toHaveLength(3);
});

test("a photo that awaited compression is compressed at the next launch", async () => {
  await createCheck(source, garden.plantId, { photos: [{ leafIndex: 1, path: "capture-1.jpg" }] });
  await importFile(phone, await makeBackupFile(source));

  expect(await recoverPhotos(phone)).toBe(true);
});

test("a second import adds nothing", async () => {
  await importFile(phone, file);

  expect(await importFile(phone, file)).toMatchObject({
    addedCounts: { plant: 0, check: 0, careNote: 0 },
    photoCount: 0,
    unchangedCount: 3,
  });
  expect(await phone.photoFiles.listPaths()).toHaveLength(3);
});

test("a photo whose file this phone has lost is restored", async () => {
  await source.photoFiles.deleteFiles(await source.photoFiles.listPaths());

  await importFile(source, file);

  expect(Object.values((await readJournal(source)).photos)).not.toContain(null);
});

test("a damaged photo is counted, and the rest is kept", async () => {
  const summary = await importFile(phone, damageFirstPhoto(file));

  expect(summary).toMatchObject({ photoCount: 2, missingPhotoCount: 1 });
  expect(Object.keys((await readJournal(phone)).photos)).toEqual([
    `${garden.checkId} 1`,
    `${garden.checkId} 3`,
  ]);
});

test("a photo that the archive lacks is counted, and the rest is kept", async () => {
  const incompleteFile = rezipFile(file, (entries) =>
    Object.fromEntries(Object.entries(entries).filter(([path]) => !path.endsWith("leaf1.jpg"))),
  );

  expect(await importFile(phone, incompleteFile)).toMatchObject({
    addedCounts: { plant: 1, check: 1, careNote: 1 },
    photoCount: 2,
    missingPhotoCount: 1,
  });
});

describe("an import that stops changes nothing", () => {
  test.each(["unpack", "add"])("cancelled in the phase %s", async (cancelledPhase) => {
    const controller = new AbortController();
    const task = createTask({
      signal: controller.signal,
      onProgress: ({ phase, completedCount }) => {
        if (phase === cancelledPhase && completedCount > 0) controller.abort();
      },
    });

    const outcome = await importBackup(phone, await openFile(phone, file), task);

    expect(outcome).toEqual({ type: "cancelled" });
    await expectEmptyPhone(phone);
  });

  test("cancelled while it looks for the damaged photo", async () => {
    const backup = await openFile(phone, damageFirstPhoto(file));
    const extractFile = jest.spyOn(backup.archive, "extractFile");
    const controller = new AbortController();
    const task = createTask({
      signal: controller.signal,
      onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
    });

    await importBackup(phone, backup, task);

    expect(extractFile).toHaveBeenCalledTimes(1);
    await expectEmptyPhone(phone);
  });

  test("at storage that fills up during the extraction", async () => {
    phone.platform.backupFiles.archiveOverrides.extractDirectory = () =>
      Promise.reject(new Error("failed to write extracted file"));
    jest.spyOn(phone.photoFiles, "isStorageFull").mockReturnValue(true);

    await expect(importFile(phone, file)).rejects.toThrow("failed to write extracted file");
    await expectEmptyPhone(phone);
  });

  test("at storage that has filled up since the preview", async () => {
    const backup = await openFile(phone, file);
    phone.platform.backupFiles.freeByteCount = 0;

    const outcome = await importBackup(phone, backup, createTask());

    expect(outcome).toMatchObject({ refusal: { type: "lowStorage" } });
    await expectEmptyPhone(phone);
  });

  test("at a failed write of the last rows", async () => {
    await phone.database.write((session) =>
      session.run(
        "create trigger fail before insert on leaf_photos begin select raise(fail, 'full'); end",
      ),
    );

    await expect(importFile(phone, file)).rejects.toThrow();
    await expectEmptyPhone(phone);
  });
});

test.each([1, 2, 3])(
  "after a kill with %d photos moved, the same file completes the journal once",
  async (movedCount) => {
    const { saveFile } = phone.photoFiles;
    const kill = createDeferred<void>();
    jest.spyOn(phone.photoFiles, "saveFile").mockImplementation(async (uri, path) => {
      await saveFile(uri, path);
      if ((await phone.photoFiles.listPaths()).length !== movedCount) return;
      kill.resolve();
      await createDeferred().promise;
    });
    void importFile(phone, file);
    await kill.promise;
    // SQLite rolls back the open transaction of a process that has ended.
    await (await phone.platform.openConnection()).executeScript("ROLLBACK");
    phone.photoFiles.saveFile = saveFile;

    const relaunchedPhone = await createTestPhone(phone.server, phone.platform);
    await recoverPhotos(relaunchedPhone);
    await importFile(relaunchedPhone, file);

    expect(await readJournal(relaunchedPhone)).toEqual(await readJournal(source));
    expect(await relaunchedPhone.photoFiles.listPaths()).toHaveLength(3);
  },
);
