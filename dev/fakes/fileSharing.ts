import type { FileSharing } from "@/services/platform/fileSharing";

const PRINT_FRAME_ID = "print-frame";

async function removePrintFrame(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** A PDF opens in the browser's print dialog, and a workbook downloads. */
export const browserFileSharing: FileSharing = {
  sharePdf: async (fileName, html) => {
    await removePrintFrame();
    const frame = Object.assign(document.createElement("iframe"), {
      id: PRINT_FRAME_ID,
      title: fileName,
      hidden: true,
      srcdoc: html,
      onload: () => frame.contentWindow?.print(),
    });
    document.body.append(frame);
  },
  shareXlsx: async (fileName, workbook) => {
    const href = URL.createObjectURL(new Blob([workbook]));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
  deleteFiles: removePrintFrame,
};
