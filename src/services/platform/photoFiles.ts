import { Directory, File, Paths } from "expo-file-system";

/** Every `path` is relative to the photo directory. */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` to `path`. Rejects if it cannot be written. */
  saveFile: (sourceUri: string, path: string) => Promise<void>;
  getUri: (path: string) => string;
  /** Returns null if the file is missing. */
  readBase64: (path: string) => Promise<string | null>;
  listPaths: () => Promise<string[]>;
  /** Ignores missing files. */
  deleteFiles: (paths: string[]) => Promise<void>;
}

function getDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

function getFile(path: string): File {
  return new File(getDirectory(), path);
}

export const expoPhotoFiles: PhotoFiles = {
  saveFile: async (sourceUri, path) => {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(path));
  },
  getUri: (path) => getFile(path).uri,
  readBase64: async (path) => {
    const file = getFile(path);
    return file.exists ? file.base64() : null;
  },
  listPaths: async () => {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  deleteFiles: async (paths) => {
    for (const file of paths.map(getFile)) {
      if (file.exists) file.delete();
    }
  },
};
