import { strFromU8, unzipSync } from "fflate";

import type { ArchiveEntry } from "@/domain/backupEntries";
import { getFileName } from "@/domain/draftPhotos";
import type { PickedArchive } from "@/services/platform/backupFiles";

/** Stands in for the native ZIP reader. `createUri` stands in for writing an extracted file. */
export function createMemoryArchive(
  bytes: Uint8Array,
  createUri: (content: Uint8Array) => string,
): PickedArchive {
  const extractFiles = (isSelected: (path: string) => boolean) =>
    Object.entries(unzipSync(bytes, { filter: ({ name }) => isSelected(name) }));

  function readEntry(entryPath: string): Uint8Array {
    const [file] = extractFiles((path) => path === entryPath);
    if (!file) throw new Error(`the archive has no entry ${entryPath}`);
    return file[1];
  }

  return {
    byteCount: bytes.length,
    copyByteCount: 0,
    load: async () => {},
    listEntries: async () => {
      const entries: ArchiveEntry[] = [];
      unzipSync(bytes, {
        filter: ({ name: path, originalSize: size }) => {
          entries.push({ path, size, isDirectory: path.endsWith("/"), isEncrypted: false });
          return false;
        },
      });
      return entries;
    },
    readText: async ({ path }) => strFromU8(readEntry(path)),
    extractFile: async ({ path }) => createUri(readEntry(path)),
    extractDirectory: async (directoryPath, { onProgress }) => {
      const files = extractFiles((path) => path.startsWith(`${directoryPath}/`));
      onProgress(1);
      return new Map(files.map(([path, content]) => [getFileName(path), createUri(content)]));
    },
    close: async () => {},
  };
}
