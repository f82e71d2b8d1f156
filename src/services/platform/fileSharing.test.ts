import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { expoFileSharing } from "./fileSharing";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-print");
jest.mock("expo-sharing");

const WORKBOOK = Uint8Array.of(0x50, 0x4b, 0x00, 0xff);

/** Like expo-print on iOS and Android, writes a file with a generated name to the cache's Print directory. */
async function printToFile({ html = "" } = {}) {
  new Directory(Paths.cache, "Print").create({ idempotent: true });
  const file = new File(Paths.cache, "Print", "generated.pdf");
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

function listFileNames(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(printToFile);
  jest.mocked(shareAsync).mockClear();
});

afterEach(() => expoFileSharing.deleteFiles());

test("a PDF is shared under its own name", async () => {
  await expoFileSharing.sharePdf("紫蘇 report.pdf", "<p>Report</p>");

  expect(shareAsync).toHaveBeenCalledWith(
    "file:///mock/cache/exports/%E7%B4%AB%E8%98%87%20report.pdf",
    { mimeType: "application/pdf" },
  );
});

test("a workbook is shared with its type", async () => {
  await expoFileSharing.shareXlsx("journal.xlsx", WORKBOOK);

  expect(shareAsync).toHaveBeenCalledWith("file:///mock/cache/exports/journal.xlsx", {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  });
});

test("a workbook stays readable, byte for byte, after the share sheet closes", async () => {
  await expoFileSharing.shareXlsx("journal.xlsx", WORKBOOK);

  const bytes = await new File(Paths.cache, "exports", "journal.xlsx").bytes();
  expect(Array.from(bytes)).toEqual([0x50, 0x4b, 0x00, 0xff]);
});

test("only the latest export stays in the cache", async () => {
  await expoFileSharing.shareXlsx("journal.xlsx", WORKBOOK);
  await expoFileSharing.sharePdf("report.pdf", "<p>First</p>");
  await expoFileSharing.sharePdf("report.pdf", "<p>Second</p>");

  expect(listFileNames()).toEqual(["report.pdf"]);
});

test("deleteFiles leaves no export in the cache", async () => {
  await expoFileSharing.sharePdf("report.pdf", "<p>Report</p>");

  await expoFileSharing.deleteFiles();

  expect(listFileNames()).toEqual([]);
});

test("a failed print rejects and opens no share sheet", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("disk full"));

  await expect(expoFileSharing.sharePdf("report.pdf", "")).rejects.toThrow("disk full");
  expect(shareAsync).not.toHaveBeenCalled();
});
