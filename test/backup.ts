import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { Severity } from "@/domain/severity";
import type { AppServices } from "@/services/appServices";
import { selectBackupJournal } from "@/services/backup/backupSelection";
import type { BackupTask } from "@/services/backup/backupTask";
import { importBackup } from "@/services/backup/importBackup";
import { makeBackup } from "@/services/backup/makeBackup";
import { openBackup, type OpenedBackup } from "@/services/backup/openBackup";

import { createCareNote, createCheck, createPlant } from "./factories";
import type { FakePlatform } from "./fakes/fakePlatform";

type Phone = AppServices & { platform: FakePlatform };

const NAME_LENGTH_OFFSET = 26;
const LOCAL_HEADER_LENGTH = 30;

export function createTask(overrides: Partial<BackupTask> = {}): BackupTask {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

/** Creates a plant with a cover photo, a located check with two photos, and a care note. */
export async function createPhotoGarden(services: AppServices) {
  const plantId = await createPlant(services, { name: "Tomato", locationLabel: "Bed 1" });
  await services.plants.updatePlant(plantId, { photoUri: "file:///cache/cover.jpg" });
  const checkId = await createCheck(services, plantId, {
    leaves: [Severity.Healthy, Severity.Watch, Severity.Treat],
    coordinates: { lat: 57.64911, lon: 10.40744 },
    accuracyMeters: 8,
    symptoms: ["spots"],
    note: "Brown rings",
    photos: [
      { leafIndex: 1, path: "low.jpg" },
      { leafIndex: 3, path: "top.jpg" },
    ],
  });
  return { plantId, checkId, careNoteId: await createCareNote(services, plantId) };
}

export async function makeBackupFile(phone: Phone): Promise<Uint8Array> {
  const outcome = await makeBackup(phone, createTask());
  if (outcome.type !== "made") throw new Error(`makeBackup returned ${outcome.type}`);
  await outcome.share();
  const sharedFile = phone.platform.backupFiles.sharedFiles.at(-1);
  if (!sharedFile) throw new Error("sharedFiles is empty");
  return sharedFile.bytes;
}

export function pickFile(phone: Phone, file: Uint8Array): ReturnType<typeof openBackup> {
  phone.platform.backupFiles.pickedFile = file;
  return openBackup(phone, createTask());
}

export async function openFile(phone: Phone, file: Uint8Array): Promise<OpenedBackup> {
  const outcome = await pickFile(phone, file);
  if (outcome.type !== "opened") throw new Error(`openBackup returned ${JSON.stringify(outcome)}`);
  return outcome;
}

/** Imports `file`, waits for the sync that follows, and returns the summary. */
export async function importFile(phone: Phone, file: Uint8Array) {
  const outcome = await importBackup(phone, await openFile(phone, file), createTask());
  if (outcome.type !== "imported") throw new Error(`importBackup returned ${outcome.type}`);
  await phone.sync.waitUntilIdle();
  return outcome.summary;
}

/** Returns the live records without their sync state, and each photo's content in place of its path. */
export async function readJournal({ database, photoFiles }: AppServices) {
  const journal = await database.read((session) => selectBackupJournal(session, 0));
  const localColumns = [
    ...["syncStatus", "serverUpdatedAt", "syncAttempts", "nextAttemptAt", "lastError"],
    ...["replacedTexts", "coverPhotoPath", "deletedAt"],
  ];
  const omitLocalColumns = (row: object) =>
    Object.fromEntries(Object.entries(row).filter(([name]) => !localColumns.includes(name)));
  const photos: Record<string, string | null> = {};
  for (const { recordId, leafIndex, path } of journal.photos) {
    photos[`${recordId} ${leafIndex ?? "cover"}`] = await photoFiles.readBase64(path);
  }
  return {
    plants: journal.plants.map(omitLocalColumns),
    checks: journal.checks.map(omitLocalColumns),
    careNotes: journal.careNotes.map(omitLocalColumns),
    photos,
  };
}

export type Entries = Record<string, Uint8Array>;

/** Unzips `file`, and zips the entries that `editEntries` returns, with compression. */
export function rezipFile(
  file: Uint8Array,
  editEntries: (entries: Entries) => Entries,
): Uint8Array {
  return zipSync(editEntries(unzipSync(file)));
}

/** Compresses `file`, and gives its first entry's data a block type that DEFLATE does not have. */
export function damageFirstPhoto(file: Uint8Array): Uint8Array {
  const bytes = Buffer.from(rezipFile(file, (entries) => entries));
  const nameLength = bytes.readUInt16LE(NAME_LENGTH_OFFSET);
  bytes[LOCAL_HEADER_LENGTH + nameLength] = 0b111;
  return new Uint8Array(bytes);
}

export function readDocument(file: Uint8Array): string {
  return strFromU8(unzipSync(file)["journal.json"] ?? new Uint8Array());
}

export function replaceInDocument(file: Uint8Array, pattern: string | RegExp, text: string) {
  const document = strToU8(readDocument(file).replace(pattern, text));
  return rezipFile(file, (entries) => ({ ...entries, "journal.json": document }));
}

export async function expectEmptyPhone(phone: AppServices): Promise<void> {
  expect(await phone.plants.listGardenPlants()).toEqual([]);
  expect(await phone.photoFiles.listPaths()).toEqual([]);
}
