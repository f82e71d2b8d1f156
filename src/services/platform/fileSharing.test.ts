import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { expoFileSharing } from "./fileSharing";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-print");
jest.mock("expo-sharing");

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

test("a CSV file is shared with its type", async () => {
  await expoFileSharing.shareCsv("journal.csv", "Plant");

  expect(shareAsync).toHaveBeenCalledWith("file:///mock/cache/exports/journal.csv", {
    mimeType: "text/csv",
  });
});

test("a CSV file stays readable, as UTF-8, after the share sheet closes", async () => {
  await expoFileSharing.shareCsv("journal.csv", "\uFEFFé");

  const bytes = await new File(Paths.cache, "exports", "journal.csv").bytes();
  expect(Array.from(bytes)).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test("only the latest export stays in the cache", async () => {
  await expoFileSharing.shareCsv("journal.csv", "Plant");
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
