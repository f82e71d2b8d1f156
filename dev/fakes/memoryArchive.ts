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
    readText: async (entry) =>
      extractFiles((path) => path === entry.path)
        .map(([, content]) => strFromU8(content))
        .join(""),
    extractDirectory: async (directoryPath, { onProgress }) => {
      const files = extractFiles((path) => path.startsWith(`${directoryPath}/`));
      onProgress(1);
      return new Map(files.map(([path, content]) => [getFileName(path), createUri(content)]));
    },
    close: async () => {},
  };
}
