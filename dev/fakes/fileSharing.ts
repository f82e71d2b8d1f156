import type { FileSharing } from "@/services/platform/fileSharing";

const PRINT_FRAME_ID = "print-frame";

async function removePrintFrame(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** A PDF opens in the browser's print dialog, and a CSV file downloads. */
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
  shareCsv: async (fileName, csv) => {
    const href = URL.createObjectURL(new Blob([csv], { type: "text/csv" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
  deleteFiles: removePrintFrame,
};
