import { requireNativeModule } from "expo";
import { Directory, File, Paths } from "expo-file-system";

import { expoFileSharing } from "./fileSharing";

// The libraries' own JavaScript runs here. Only their native modules are replaced.
const printModule = requireNativeModule<{ printToFileAsync: jest.Mock }>("ExpoPrint");
const sharingModule = requireNativeModule<{ shareAsync: jest.Mock }>("ExpoSharing");

/** Like both native modules, writes a file with a generated name to the cache's Print directory. */
async function printToFile({ html }: { html: string }) {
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
  printModule.printToFileAsync.mockImplementation(printToFile);
  sharingModule.shareAsync.mockClear();
});

afterEach(() => expoFileSharing.deleteFiles());

test("a PDF is shared under its own name", async () => {
  await expoFileSharing.sharePdf("紫蘇 report.pdf", "<p>Report</p>");

  expect(sharingModule.shareAsync).toHaveBeenCalledWith(
    "file:///mock/cache/exports/%E7%B4%AB%E8%98%87%20report.pdf",
    { mimeType: "application/pdf" },
  );
});

test("a CSV file is shared with its type", async () => {
  await expoFileSharing.shareCsv("journal.csv", "Plant");

  expect(sharingModule.shareAsync).toHaveBeenCalledWith("file:///mock/cache/exports/journal.csv", {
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
  printModule.printToFileAsync.mockRejectedValue(new Error("disk full"));

  await expect(expoFileSharing.sharePdf("report.pdf", "")).rejects.toThrow("disk full");
  expect(sharingModule.shareAsync).not.toHaveBeenCalled();
});
