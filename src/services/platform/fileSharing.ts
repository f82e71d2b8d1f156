import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { PAGE_MARGIN, PAGE_SIZE } from "@/constants/print";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Each share function resolves when the share sheet closes. `fileName` includes the extension. */
export interface FileSharing {
  sharePdf: (fileName: string, html: string) => Promise<void>;
  shareXlsx: (fileName: string, workbook: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteFiles: () => Promise<void>;
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

async function deleteFiles(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

/**
 * On Android the receiving app can read a file after the share sheet has closed, so each file is
 * kept until the next export.
 */
async function replaceFile(fileName: string): Promise<File> {
  await deleteFiles();
  getDirectory().create();
  return new File(getDirectory(), fileName);
}

export const expoFileSharing: FileSharing = {
  sharePdf: async (fileName, html) => {
    const file = await replaceFile(fileName);
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZE,
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      // Android would otherwise apply the phone's text size to the page.
      textZoom: 100,
    });
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },
  shareXlsx: async (fileName, workbook) => {
    const file = await replaceFile(fileName);
    file.write(workbook);
    await shareAsync(file.uri, { mimeType: XLSX_MIME_TYPE });
  },
  deleteFiles,
};
