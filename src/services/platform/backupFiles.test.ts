import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { cancel, listContents, subscribe, unzip } from "react-native-zip-archive";

import { createDeferred } from "@test/deferred";

import { expoBackupFiles, type PickedArchive } from "./backupFiles";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-crypto", () => ({ randomUUID: () => "work" }));
jest.mock("expo-sharing");
jest.mock("react-native-zip-archive");

const WORK_URI = "file:///mock/cache/backup/work";
const removeSubscription = jest.fn();

function writeFile(file: File, content: string): File {
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function listFileNames(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}

async function pickArchive(
  result = writeFile(new File(Paths.cache, "Inbox", "picked.zip"), "zip"),
): Promise<PickedArchive> {
  const pickSingleFile: { pickFileAsync: () => Promise<unknown> } = File;
  jest.spyOn(pickSingleFile, "pickFileAsync").mockResolvedValue({ result, canceled: false });
  const archive = await expoBackupFiles.pickArchive();
  if (!archive) throw new Error("pickArchive returned null");
  await archive.load();
  return archive;
}

/** Like the native module, writes the entry at its own path below the target directory. */
function mockExtraction(path: string, content: string): void {
  jest.mocked(unzip).mockImplementation(async (_source, target) => {
    writeFile(new File(target, path), content);
    return target;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

test("an output file holds its chunks in order", async () => {
  const file = expoBackupFiles.createOutputFile("backup.zip");

  file.write(Uint8Array.of(1, 2));
  file.write(Uint8Array.of(3));
  file.close();

  expect(Array.from(await new File(WORK_URI, "backup.zip").bytes())).toEqual([1, 2, 3]);
});

test("an output file is shared as a ZIP under its own name", async () => {
  await expoBackupFiles.createOutputFile("Trefoil backup.zip").share();

  expect(shareAsync).toHaveBeenCalledWith(`${WORK_URI}/Trefoil%20backup.zip`, {
    mimeType: "application/zip",
  });
});

test("deleteFiles deletes what an interrupted launch left", async () => {
  writeFile(new File(Paths.cache, "backup", "earlier", "entries", "photos", "a.jpg"), "pixels");

  await expoBackupFiles.deleteFiles();

  expect(listFileNames()).toEqual([]);
});

test("closing deletes the copy that the iOS picker made", async () => {
  const archive = await pickArchive();

  await archive.close();

  expect(listFileNames()).toEqual([]);
});

test("Android's content URI is copied, and the user's file is kept", async () => {
  const original = writeFile(new File("content://downloads/document/7"), "zip");
  const archive = await pickArchive(original);

  await archive.listEntries();
  await archive.close();

  expect(listContents).toHaveBeenCalledWith(`${WORK_URI}/archive.zip`);
  expect([original.uri, original.exists]).toEqual(["content://downloads/document/7", true]);
});

test("an entry is read from a directory whose name needs escaping", async () => {
  const path = "100% #1 Jardín/journal.json";
  mockExtraction(path, "{}");

  expect(await (await pickArchive()).readText({ path, size: 2 })).toBe("{}");
});

test("an entry that exceeds its declared size is not read", async () => {
  mockExtraction("journal.json", "x".repeat(100));

  await expect((await pickArchive()).readText({ path: "journal.json", size: 2 })).rejects.toThrow(
    "the entry has 100 bytes, not 2",
  );
});

test("a file is extracted alone", async () => {
  mockExtraction("photos/a.jpg", "pixels");

  const uri = await (await pickArchive()).extractFile({ path: "photos/a.jpg", size: 6 });

  expect(uri).toBe(`${WORK_URI}/entries/photos/a.jpg`);
  expect(unzip).toHaveBeenCalledWith(`${WORK_URI}/archive.zip`, `${WORK_URI}/entries`, {
    entries: ["photos/a.jpg"],
  });
});

test("an extraction returns the URI of each file by its name", async () => {
  mockExtraction("photos/leaf 1.jpg", "pixels");
  const options = { signal: new AbortController().signal, onProgress: () => {} };

  const urisByName = await (await pickArchive()).extractDirectory("photos", options);

  expect([...urisByName]).toEqual([["leaf 1.jpg", `${WORK_URI}/entries/photos/leaf%201.jpg`]]);
});

test("an abort cancels the native extraction, and rejects with its error", async () => {
  const cancellation = createDeferred<void>();
  jest.mocked(cancel).mockImplementation(async () => cancellation.resolve());
  jest.mocked(unzip).mockImplementation(async () => {
    await cancellation.promise;
    throw new Error("Operation cancelled");
  });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => {} };
  const extraction = (await pickArchive()).extractDirectory("photos", options);

  controller.abort();

  await expect(extraction).rejects.toThrow("Operation cancelled");
  expect(removeSubscription).toHaveBeenCalled();
});
