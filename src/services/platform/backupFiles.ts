import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { cancel, listContents, subscribe, unzip } from "react-native-zip-archive";

import type { ArchiveEntry } from "@/domain/backupEntries";

export interface OutputFile {
  write: (bytes: Uint8Array) => void;
  close: () => void;
  /** Resolves when the share sheet closes, which does not tell whether the file was kept. */
  share: () => Promise<void>;
  delete: () => void;
}

export interface ExtractOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

type FileEntry = Pick<ArchiveEntry, "path" | "size">;

/** A file that the user picked. Every `path` is that of an entry. */
export interface PickedArchive {
  byteCount: number;
  /** The storage that `load` takes. */
  copyByteCount: number;
  /** Call it before reading any entry. */
  load: () => Promise<void>;
  listEntries: () => Promise<ArchiveEntry[]>;
  readText: (entry: FileEntry) => Promise<string>;
  /** Returns the URI of the extracted file. */
  extractFile: (entry: FileEntry) => Promise<string>;
  /** Returns the URI of each extracted file, by its name. Rejects if any is damaged. */
  extractDirectory: (path: string, options: ExtractOptions) => Promise<Map<string, string>>;
  /** Deletes the app's copy and the extracted files. The user's file is never changed. */
  close: () => Promise<void>;
}

export interface BackupFiles {
  getFreeByteCount: () => number;
  createOutputFile: (fileName: string) => OutputFile;
  /** Returns null if the user closes the picker. */
  pickArchive: () => Promise<PickedArchive | null>;
  /** Deletes every temporary file, including those that the end of the app left. */
  deleteFiles: () => Promise<void>;
}

const MIME_TYPE = "application/zip";
/** Android's providers also give a ZIP these types, if it came from Windows or by mail. */
const OTHER_MIME_TYPES = ["application/x-zip-compressed", "application/octet-stream"];

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, "backup");
}

function createWorkDirectory(): Directory {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** react-native-zip-archive removes the scheme of a URI, but does not decode the rest. */
function getNativePath({ uri }: File | Directory): string {
  return decodeURIComponent(uri);
}

function createOutputFile(fileName: string): OutputFile {
  const directory = createWorkDirectory();
  const file = new File(directory, fileName);
  file.create();
  const handle = file.open();
  return {
    write: (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
    share: () => shareAsync(file.uri, { mimeType: MIME_TYPE }),
    delete: () => deleteDirectory(directory),
  };
}

async function pickArchive(): Promise<PickedArchive | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: [MIME_TYPE, ...OTHER_MIME_TYPES] });
  if (!result) return null;
  const byteCount = result.size;
  const directory = createWorkDirectory();
  const archive = new File(directory, "archive.zip");
  const output = new Directory(directory, "entries");
  // Android returns the user's own file, which the ZIP library cannot open. iOS returns a copy.
  const isOriginal = result.uri.startsWith("content:");
  if (!isOriginal) await result.move(archive);

  const extractPath = (path: string): Promise<string> =>
    unzip(getNativePath(archive), getNativePath(output), { entries: [path] });

  async function extractEntry({ path, size }: FileEntry): Promise<File> {
    await extractPath(path);
    const file = new File(output, path);
    // The library does not hold an entry to its declared size, on which the limits rely.
    if (file.size !== size) throw new Error(`the entry has ${file.size} bytes, not ${size}`);
    return file;
  }

  return {
    byteCount,
    copyByteCount: isOriginal ? byteCount : 0,
    load: async () => {
      if (isOriginal) await result.copy(archive);
    },
    listEntries: () => listContents(getNativePath(archive)),
    readText: async (entry) => (await extractEntry(entry)).text(),
    extractFile: async (entry) => (await extractEntry(entry)).uri,
    extractDirectory: async (path, { signal, onProgress }) => {
      const subscription = subscribe(({ progress }) => onProgress(progress));
      // With its own `signal` option, `unzip` rejects while the native thread is still writing.
      const cancelExtraction = (): void => void cancel();
      signal.addEventListener("abort", cancelExtraction);
      try {
        await extractPath(path);
      } finally {
        signal.removeEventListener("abort", cancelExtraction);
        subscription.remove();
      }
      return new Map(new Directory(output, path).list().map(({ name, uri }) => [name, uri]));
    },
    close: async () => deleteDirectory(directory),
  };
}

export const expoBackupFiles: BackupFiles = {
  getFreeByteCount: () => Paths.availableDiskSpace,
  createOutputFile,
  pickArchive,
  deleteFiles: async () => deleteDirectory(getRootDirectory()),
};
