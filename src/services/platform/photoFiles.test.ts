import { Directory, File, Paths } from "expo-file-system";

import { expoPhotoFiles } from "./photoFiles";

function writeCacheFile(directoryName: string, name: string) {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true });
  file.write("pixels");
  return file.uri;
}

function savePhoto(path: string) {
  return expoPhotoFiles.saveFile(writeCacheFile("ImageManipulator", "1.jpg"), path);
}

function clearDirectory(directory: Directory) {
  for (const entry of directory.list()) entry.delete();
}

afterEach(() => {
  jest.restoreAllMocks();
  clearDirectory(Paths.cache);
  clearDirectory(Paths.document);
});

test("saving moves a file from the cache to documents", async () => {
  await savePhoto("leaf.jpg");

  expect(expoPhotoFiles.getUri("leaf.jpg")).toBe("file:///mock/document/photos/leaf.jpg");
  expect(await expoPhotoFiles.listPaths()).toEqual(["leaf.jpg"]);
  expect(await expoPhotoFiles.listTemporaryUris()).toEqual([]);
});

test("one temporary file can be copied twice", async () => {
  const uri = writeCacheFile("ImageManipulator", "1.jpg");

  await expoPhotoFiles.copyFile(uri, "first.jpg");
  await expoPhotoFiles.copyFile(uri, "second.jpg");

  expect(await expoPhotoFiles.listPaths()).toEqual(["first.jpg", "second.jpg"]);
});

test("a photo loads after the app's directory has moved", async () => {
  await savePhoto("leaf.jpg");
  const movedDocuments = new Directory(Paths.document, "container-after-update");
  movedDocuments.create();
  await new Directory(Paths.document, "photos").move(movedDocuments);
  jest.spyOn(Paths, "document", "get").mockReturnValue(movedDocuments);

  expect(await new File(expoPhotoFiles.getUri("leaf.jpg")).text()).toBe("pixels");
});

test("a photo loads after the system has cleared the cache", async () => {
  await savePhoto("leaf.jpg");

  clearDirectory(Paths.cache);

  expect(await new File(expoPhotoFiles.getUri("leaf.jpg")).text()).toBe("pixels");
});

test("saving rejects when the source file is gone", async () => {
  await expect(
    expoPhotoFiles.saveFile("file:///mock/cache/gone.jpg", "leaf.jpg"),
  ).rejects.toThrow();
});

test("a photo is read as base64", async () => {
  await savePhoto("leaf.jpg");

  expect(await expoPhotoFiles.readBase64("leaf.jpg")).toBe("cGl4ZWxz");
});

test("a missing photo is read as null", async () => {
  expect(await expoPhotoFiles.readBase64("missing.jpg")).toBeNull();
});

test("a photo is read as bytes, and a missing one as null", async () => {
  await savePhoto("leaf.jpg");

  expect(await expoPhotoFiles.readBytes("leaf.jpg")).toHaveLength(6);
  expect(await expoPhotoFiles.readBytes("missing.jpg")).toBeNull();
});

test("the total size grows from 0 with each photo", async () => {
  expect(await expoPhotoFiles.getTotalByteCount()).toBe(0);

  await savePhoto("leaf.jpg");

  expect(await expoPhotoFiles.getTotalByteCount()).toBe(6);
});

test("no path is listed before the photo directory exists", async () => {
  expect(await expoPhotoFiles.listPaths()).toEqual([]);
});

test("deleting continues past a missing file", async () => {
  await savePhoto("leaf.jpg");

  await expoPhotoFiles.deleteFiles(["missing.jpg", "leaf.jpg"]);

  expect(await expoPhotoFiles.listPaths()).toEqual([]);
});

test("the temporary files are the camera's and the manipulator's only", async () => {
  writeCacheFile("Camera", "1.jpg");
  writeCacheFile("ImageManipulator", "2.jpg");
  writeCacheFile("Print", "3.pdf");

  expect(await expoPhotoFiles.listTemporaryUris()).toEqual([
    "file:///mock/cache/Camera/1.jpg",
    "file:///mock/cache/ImageManipulator/2.jpg",
  ]);
});

test("a temporary file can be deleted twice", async () => {
  const uri = writeCacheFile("Camera", "1.jpg");

  await expoPhotoFiles.deleteTemporaryFile(uri);
  await expoPhotoFiles.deleteTemporaryFile(uri);

  expect(await expoPhotoFiles.listTemporaryUris()).toEqual([]);
});

test.each([
  [1_000_000, true],
  [500_000_000, false],
])("with %d free bytes, isStorageFull is %s", (byteCount, expected) => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(byteCount);

  expect(expoPhotoFiles.isStorageFull()).toBe(expected);
});
