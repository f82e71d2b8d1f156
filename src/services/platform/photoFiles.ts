import { Directory, File, Paths } from "expo-file-system";

/** Every `path` is relative to the photo directory. */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` to `path`. Rejects if it cannot be written. */
  saveFile: (sourceUri: string, path: string) => Promise<void>;
  /** Like `saveFile`, but keeps the source. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  getUri: (path: string) => string;
  /** Returns null if the file is missing. */
  readBase64: (path: string) => Promise<string | null>;
  /** Returns null if the file is missing. */
  readBytes: (path: string) => Promise<Uint8Array | null>;
  getTotalByteCount: () => Promise<number>;
  listPaths: () => Promise<string[]>;
  /** Ignores missing files. */
  deleteFiles: (paths: string[]) => Promise<void>;
  /** Deletes a file that the camera or the compressor wrote. Ignores a missing file. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** The URIs of the files that the camera and the compressor have written. */
  listTemporaryUris: () => Promise<string[]>;
  /** No library reports a full disk by an error code, so this explains a failed write. */
  isStorageFull: () => boolean;
}

/** The cache directories to which expo-camera and expo-image-manipulator write. */
const TEMPORARY_DIRECTORY_NAMES = ["Camera", "ImageManipulator"];
const MIN_FREE_BYTES = 50 * 1024 * 1024;

function getDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

function getFile(path: string): File {
  return new File(getDirectory(), path);
}

function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export const expoPhotoFiles: PhotoFiles = {
  saveFile: async (sourceUri, path) => {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(path));
  },
  copyFile: async (sourceUri, path) => {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(path));
  },
  getUri: (path) => getFile(path).uri,
  readBase64: async (path) => {
    const file = getFile(path);
    return file.exists ? file.base64() : null;
  },
  readBytes: async (path) => {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  getTotalByteCount: async () => (getDirectory().exists && getDirectory().size) || 0,
  listPaths: async () => listEntries(getDirectory()).map((file) => file.name),
  deleteFiles: async (paths) => paths.map(getFile).forEach(deleteFile),
  deleteTemporaryFile: async (uri) => deleteFile(new File(uri)),
  listTemporaryUris: async () =>
    TEMPORARY_DIRECTORY_NAMES.flatMap((name) => listEntries(new Directory(Paths.cache, name))).map(
      (file) => file.uri,
    ),
  isStorageFull: () => Paths.availableDiskSpace < MIN_FREE_BYTES,
};
