import { strToU8, zipSync } from "fflate";
import { readFileSync } from "node:fs";

import type { ArchiveEntry } from "@/domain/backupEntries";
import {
  createPhotoGarden,
  createTask,
  importFile,
  makeBackupFile,
  openFile,
  pickFile,
  readJournal,
  replaceInDocument,
  rezipFile,
  type Entries,
} from "@test/backup";
import format1Journal from "@test/fixtures/backup-format-1.json";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

import { openBackup } from "./openBackup";

const EMPTY_JOURNAL = { plants: [], checks: [], careNotes: [], photos: {} };
const OTHER_BYTES = strToU8("other");

let source: TestPhone;
let phone: TestPhone;
let file: Uint8Array;

beforeAll(async () => {
  source = await createTestPhone();
  await createPhotoGarden(source);
  file = await makeBackupFile(source);
});

beforeEach(async () => {
  phone = await createTestPhone();
});

function addEntry(path: string, original = file): Uint8Array {
  return rezipFile(original, (entries) => ({ ...entries, [path]: OTHER_BYTES }));
}

function prefixPaths(entries: Entries, prefix: string): Entries {
  return Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [prefix + path, bytes]));
}

/** Makes the archive declare these entries beside journal.json, without holding their bytes. */
function declareEntries(entries: Partial<ArchiveEntry>[], journal?: Partial<ArchiveEntry>): void {
  const defaults = { path: "photos/a.jpg", size: 1, isDirectory: false, isEncrypted: false };
  phone.platform.backupFiles.archiveOverrides.listEntries = async () =>
    [{ path: "journal.json", ...journal }, ...entries].map((entry) => ({ ...defaults, ...entry }));
}

async function expectRefusal(pickedFile: Uint8Array, refusal: object): Promise<void> {
  expect(await pickFile(phone, pickedFile)).toEqual({ type: "refused", refusal });
  expect(await readJournal(phone)).toEqual(EMPTY_JOURNAL);
  expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0);
}

test("the preview counts what an import would add, and adds nothing", async () => {
  const { preview } = await openFile(phone, file);

  expect(preview).toMatchObject({
    addedCounts: { plant: 1, check: 1, careNote: 1 },
    photoCount: 3,
  });
  expect(await readJournal(phone)).toEqual(EMPTY_JOURNAL);
});

test("closing the picker cancels", async () => {
  expect(await openBackup(phone, createTask())).toEqual({ type: "cancelled" });
});

test("a file that is read after its screen has closed is deleted", async () => {
  const controller = new AbortController();
  phone.platform.backupFiles.pickedFile = file;
  phone.platform.backupFiles.archiveOverrides.load = async () => controller.abort();

  expect(await openBackup(phone, controller)).toEqual({ type: "cancelled" });
  expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0);
});

// Never regenerate the fixture: every later version must open it.
test("a backup of format 1 opens whole", async () => {
  await importFile(phone, readFileSync("test/fixtures/backup-format-1.zip"));

  expect(await readJournal(phone)).toMatchObject(format1Journal);
});

describe("a backup that was unzipped and zipped again", () => {
  test.each<[string, (entries: Entries) => Entries]>([
    [
      "by Finder",
      (entries) => ({
        ...prefixPaths({ ...entries, ".DS_Store": OTHER_BYTES }, "Trefoil backup 2/"),
        "Trefoil backup 2/": new Uint8Array(),
        "Trefoil backup 2/photos/.DS_Store": OTHER_BYTES,
        "__MACOSX/Trefoil backup 2/._journal.json": OTHER_BYTES,
      }),
    ],
    [
      "by Explorer",
      (entries) =>
        prefixPaths(
          { ...entries, "desktop.ini": OTHER_BYTES, "photos/Thumbs.db": OTHER_BYTES },
          "Jardín/Trefoil backup/",
        ),
    ],
    ["without its directory", (entries) => ({ "photos/": new Uint8Array(), ...entries })],
  ])("%s opens the same", async (_name, editEntries) => {
    await importFile(phone, rezipFile(file, editEntries));

    expect(await readJournal(phone)).toEqual(await readJournal(source));
  });
});

test("a document with a byte order mark opens", async () => {
  const { preview } = await openFile(phone, replaceInDocument(file, /^/, "\uFEFF"));

  expect(preview.addedCounts.plant).toBe(1);
});

describe("a refusal names its cause and changes nothing", () => {
  test("a truncated file", () => expectRefusal(file.slice(0, -200), { type: "invalidArchive" }));

  test("an empty file", () => expectRefusal(new Uint8Array(), { type: "invalidArchive" }));

  test("a file that is no ZIP", () =>
    expectRefusal(strToU8("%PDF-1.7 ".repeat(9)), { type: "invalidArchive" }));

  test("another app's ZIP", () =>
    expectRefusal(zipSync({ "notes.txt": OTHER_BYTES }), { type: "foreignArchive" }));

  test("another app's ZIP with a journal.json", () =>
    expectRefusal(zipSync({ "journal.json": strToU8('{"entries":[]}') }), {
      type: "foreignArchive",
    }));

  test("a truncated document", () =>
    expectRefusal(replaceInDocument(file, /"careNotes".*/s, ""), { type: "damagedArchive" }));

  test("a document without its lists", () =>
    expectRefusal(replaceInDocument(file, '"checks"', '"other"'), { type: "damagedArchive" }));

  test("a newer format, even with entries that format 1 lacks", () => {
    const newerFile = replaceInDocument(file, '"formatVersion": 1', '"formatVersion": 2');
    return expectRefusal(addEntry("videos/a.mp4", newerFile), { type: "newerFormat" });
  });

  test("a ZIP with a password", () => {
    declareEntries([], { isEncrypted: true });
    return expectRefusal(file, { type: "encryptedArchive" });
  });

  test.each([
    "../trefoil.db",
    "photos/../../SQLite/trefoil.db",
    "/photos/a.jpg",
    "photos\\..\\a.jpg",
    "photos/nested/a.jpg",
    "notes.txt",
  ])("the entry %s", (path) => expectRefusal(addEntry(path), { type: "unexpectedPath", path }));

  test("a photo reference outside photos/", () =>
    expectRefusal(replaceInDocument(file, /photos\/[^"]+/, "../SQLite/trefoil.db"), {
      type: "unexpectedPath",
      path: "../SQLite/trefoil.db",
    }));

  test("a file past the total limit", () => {
    phone.platform.backupFiles.archiveOverrides.byteCount = 50e9 + 1;
    return expectRefusal(file, { type: "limitExceeded", limit: "totalByteCount" });
  });

  test("entries that expand past the total limit", () => {
    declareEntries(Array.from({ length: 1001 }, () => ({ size: 50e6 })));
    return expectRefusal(file, { type: "limitExceeded", limit: "totalByteCount" });
  });

  test("a document past its limit", () => {
    declareEntries([], { size: 100e6 + 1 });
    return expectRefusal(file, { type: "limitExceeded", limit: "journalByteCount" });
  });

  test("a photo past its limit", () => {
    declareEntries([{ size: 50e6 + 1 }]);
    return expectRefusal(file, { type: "limitExceeded", limit: "photoByteCount" });
  });

  test("more photos than the limit", () => {
    declareEntries(Array.from({ length: 100_001 }, () => ({})));
    return expectRefusal(file, { type: "limitExceeded", limit: "photoCount" });
  });

  test("too little storage for the copy and its photos", () => {
    phone.platform.backupFiles.freeByteCount = 200e6;
    phone.platform.backupFiles.archiveOverrides = { byteCount: 96e6, copyByteCount: 96e6 };
    return expectRefusal(file, { type: "lowStorage", missingByteCount: 42e6 });
  });
});

describe("a record that the server would refuse is counted and left out", () => {
  test.each<[string, string | RegExp, string, number]>([
    ["an empty name, with the plant's records", '"Tomato"', '""', 3],
    ["a name of 61 characters", "Tomato", "x".repeat(61), 3],
    ["an unknown reason", '"archived":null', '"archived":{"at":"2027-01-01T00:00:00Z"}', 3],
    ["a NUL", "Brown rings", "\\u0000", 1],
    ["an unpaired surrogate", "Brown rings", "\\ud83c", 1],
    ["an unknown severity", '"watch"', '"constructor"', 1],
    ["a repeated symptom", '"spots"', '"spots","spots"', 1],
    ["a latitude of 91", "57.64911", "91", 1],
    ["a time before 1970", /"checkedAt":"\d{4}/, '"checkedAt":"1969', 1],
    ["a time without an offset", /("performedAt":"[^"]+)Z/, "$1", 1],
    ["an unknown kind", '"kind":null', '"kind":"singing"', 1],
    ["an id that is no UUID", /("careNotes": \[\n\{"id":")/, "$1x", 1],
    ["a repeated id", /("careNotes": \[\n)(.*)/, "$1$2,$2", 1],
  ])("%s", async (_name, pattern, text, invalidCount) => {
    const summary = await importFile(phone, replaceInDocument(file, pattern, text));

    expect(summary.invalidCount).toBe(invalidCount);
    expect(await phone.sync.getSummary()).toMatchObject({
      failureCount: 0,
      pendingCheckCount: 0,
      otherPendingCount: 0,
    });
  });
});
