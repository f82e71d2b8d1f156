import { unzipSync } from "fflate";

import type { BackupProgress } from "@/domain/backup";
import { createPhotoGarden, createTask, makeBackupFile, readDocument } from "@test/backup";
import { createCheck, createPlant } from "@test/factories";
import { createTestClock } from "@test/sync/testClock";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

import { makeBackup, readBackupContents } from "./makeBackup";

const NOON = new Date(2027, 4, 2, 12).getTime();

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone(undefined, undefined, createTestClock(NOON));
  phone.platform.isOnline.setValue(false);
});

async function listEntryPaths(): Promise<string[]> {
  return Object.keys(unzipSync(await makeBackupFile(phone)));
}

test("the archive holds journal.json and photos that are named by plant, day and leaf", async () => {
  const plantId = await createPlant(phone, { name: "Jalapeño #2" });
  const photos = [{ leafIndex: 2, path: "a.jpg" }] as const;
  const checkId = await createCheck(phone, plantId, { checkedAt: NOON, photos: [...photos] });

  expect(await listEntryPaths()).toEqual([
    `photos/jalapeno_2_2027-05-02_${checkId}_leaf2.jpg`,
    "journal.json",
  ]);
});

test("a name without Latin letters gives an ASCII entry name", async () => {
  const plantId = await createPlant(phone, { name: "紫蘇" });
  await createCheck(phone, plantId, { photos: [{ leafIndex: 1, path: "a.jpg" }] });

  expect((await listEntryPaths())[0]).toMatch(/^photos\/plant_[\w-]+\.jpg$/);
});

test("the file is named after its day", async () => {
  await createPlant(phone);

  await makeBackupFile(phone);

  expect(phone.platform.backupFiles.sharedFiles[0]?.fileName).toBe("Trefoil backup 2027-05-02.zip");
});

test("the document holds no credential", async () => {
  await createPhotoGarden(phone);
  phone.platform.isOnline.setValue(true);
  await phone.runSync();
  const credentials = (await phone.secureStore.getItem("credentials")) ?? "";
  const secrets = credentials.match(/(?<=:")[^"]+/g) ?? [];

  const document = readDocument(await makeBackupFile(phone));

  expect(secrets).toHaveLength(3);
  expect(secrets.filter((secret) => document.includes(secret))).toEqual([]);
});

test("a deleted plant and its records are left out", async () => {
  const { plantId } = await createPhotoGarden(phone);
  await phone.plants.deletePlant(plantId);

  expect(JSON.parse(readDocument(await makeBackupFile(phone)))).toMatchObject({
    plants: [],
    checks: [],
    careNotes: [],
  });
});

test("each photo is written before the next is read", async () => {
  await createPhotoGarden(phone);
  const events: string[] = [];
  const file = phone.backupFiles.createOutputFile("backup.zip");
  const photoBytes = new Uint8Array(7);
  jest.spyOn(phone.photoFiles, "readBytes").mockImplementation(async () => {
    events.push("read");
    return photoBytes;
  });
  jest.spyOn(phone.backupFiles, "createOutputFile").mockReturnValue({
    ...file,
    write: (bytes) => bytes === photoBytes && events.push("write"),
  });

  await makeBackup(phone, createTask());

  expect(events).toEqual(["read", "write", "read", "write", "read", "write"]);
});

test("progress counts the photos", async () => {
  await createPhotoGarden(phone);
  const reports: BackupProgress[] = [];

  await makeBackup(phone, createTask({ onProgress: (progress) => reports.push(progress) }));

  expect(reports.at(-1)).toEqual({ phase: "pack", completedCount: 2, totalCount: 3 });
});

test("a photo whose file is gone is counted, and the document does not name it", async () => {
  await createPhotoGarden(phone);
  await phone.photoFiles.deleteFiles(["low.jpg"]);

  expect(await makeBackup(phone, createTask())).toMatchObject({ missingPhotoCount: 1 });
  expect(readDocument(await makeBackupFile(phone))).not.toContain("leaf1.jpg");
});

test("a cancelled backup leaves no file and no date", async () => {
  await createPhotoGarden(phone);
  const controller = new AbortController();
  const task = createTask({ signal: controller.signal, onProgress: () => controller.abort() });

  expect(await makeBackup(phone, task)).toEqual({ type: "cancelled" });
  expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0);
  expect(phone.settings.getState().lastBackupAt).toBeNull();
});

test("a failure rejects, and leaves no file", async () => {
  await createPhotoGarden(phone);
  jest.spyOn(phone.photoFiles, "readBytes").mockRejectedValue(new Error("I/O error"));

  await expect(makeBackup(phone, createTask())).rejects.toThrow("I/O error");
  expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0);
});

test("without enough storage, the refusal has the missing amount", async () => {
  jest.spyOn(phone.photoFiles, "getTotalByteCount").mockResolvedValue(96e6);
  phone.platform.backupFiles.freeByteCount = 100e6;

  expect(await makeBackup(phone, createTask())).toEqual({
    type: "refused",
    refusal: { type: "lowStorage", missingByteCount: 46e6 },
  });
});

test("a backup that could not be opened for its size is not made", async () => {
  jest.spyOn(phone.photoFiles, "getTotalByteCount").mockResolvedValue(51e9);

  expect(await makeBackup(phone, createTask())).toEqual({
    type: "refused",
    refusal: { type: "limitExceeded", limit: "totalByteCount" },
  });
});

test("only the latest file is kept", async () => {
  await makeBackupFile(phone);
  await makeBackupFile(phone);

  expect(phone.platform.backupFiles.temporaryFiles.size).toBe(1);
});

test("erasing all data deletes the file", async () => {
  await makeBackupFile(phone);
  phone.platform.isOnline.setValue(true);

  await phone.erase.eraseAllData();

  expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0);
});

test("the photos of checks after the last backup count as newer", async () => {
  const plantId = await createPlant(phone);
  const createPhotoCheck = (checkedAt: number) =>
    createCheck(phone, plantId, {
      checkedAt,
      photos: [{ leafIndex: 1, path: `${checkedAt}.jpg` }],
    });
  await createPhotoCheck(NOON - 1);
  await makeBackupFile(phone);
  await createPhotoCheck(NOON + 1);
  phone.clock.shift(1);

  expect(await readBackupContents(phone)).toMatchObject({ photoCount: 2, newerPhotoCount: 1 });
});
