import type { BackupFiles } from "@/services/platform/backupFiles";

import { createMemoryArchive } from "./memoryArchive";

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept: ".zip" });
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

function createObjectUrl(chunks: Uint8Array[], type: string): string {
  const parts = chunks.map((chunk) => new Uint8Array(chunk));
  return URL.createObjectURL(new Blob(parts, { type }));
}

/** A backup downloads, and one to open comes from the browser's file dialog. Both are in memory. */
export const browserBackupFiles: BackupFiles = {
  getFreeByteCount: () => Infinity,
  createOutputFile: (fileName) => {
    const chunks: Uint8Array[] = [];
    return {
      write: (bytes) => chunks.push(bytes),
      close: () => {},
      share: async () => {
        const href = createObjectUrl(chunks, "application/zip");
        Object.assign(document.createElement("a"), { href, download: fileName }).click();
      },
      delete: () => {},
    };
  },
  pickArchive: async () => {
    const file = await pickFile();
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return createMemoryArchive(bytes, (content) => createObjectUrl([content], "image/jpeg"));
  },
  deleteFiles: async () => {},
};
