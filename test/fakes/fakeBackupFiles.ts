import type { BackupFiles, PickedArchive } from "@/services/platform/backupFiles";
import { createMemoryArchive } from "@dev/fakes/memoryArchive";

export interface FakeBackupFiles extends BackupFiles {
  freeByteCount: number;
  /** What the picker returns. Null closes it. */
  pickedFile: Uint8Array | null;
  /** Replaces parts of the next picked archives. */
  archiveOverrides: Partial<PickedArchive>;
  /** Every file that was handed to the share sheet. */
  sharedFiles: { fileName: string; bytes: Uint8Array }[];
  /** The output files and picked archives that have not been deleted. */
  temporaryFiles: Set<object>;
}

/** The fake photo store takes a file's URI as its content, one byte a character. */
function createContentUri(content: Uint8Array): string {
  return Buffer.from(content).toString("latin1");
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const temporaryFiles = new Set<object>();
  const backupFiles: FakeBackupFiles = {
    freeByteCount: Infinity,
    pickedFile: null,
    archiveOverrides: {},
    sharedFiles: [],
    temporaryFiles,
    getFreeByteCount: () => backupFiles.freeByteCount,
    createOutputFile: (fileName) => {
      const chunks: Uint8Array[] = [];
      temporaryFiles.add(chunks);
      return {
        write: (bytes) => chunks.push(bytes),
        close: () => {},
        share: async () => {
          backupFiles.sharedFiles.push({ fileName, bytes: new Uint8Array(Buffer.concat(chunks)) });
        },
        delete: () => temporaryFiles.delete(chunks),
      };
    },
    pickArchive: async () => {
      if (!backupFiles.pickedFile) return null;
      const archive: PickedArchive = {
        ...createMemoryArchive(backupFiles.pickedFile, createContentUri),
        close: async () => void temporaryFiles.delete(archive),
        ...backupFiles.archiveOverrides,
      };
      temporaryFiles.add(archive);
      return archive;
    },
    deleteFiles: async () => temporaryFiles.clear(),
  };
  return backupFiles;
}
