import { formatJournalFileName, formatReportFileName } from "./exportFileName";

const TIME = new Date(2026, 5, 20, 0, 30).getTime();

test("the journal's file name has the local date", () => {
  expect(formatJournalFileName(TIME)).toBe("Trefoil journal 2026-06-20.xlsx");
});

test.each([
  ["Roma tomato", "Roma tomato report 2026-06-20.pdf"],
  ["तुलसी 紫蘇", "तुलसी 紫蘇 report 2026-06-20.pdf"],
  ['../Bed 2: "50%"?', "Bed 2 50 report 2026-06-20.pdf"],
  ["🌶️", "Plant report 2026-06-20.pdf"],
])("the report of %s is named %s", (plantName, expectedFileName) => {
  expect(formatReportFileName(plantName, TIME)).toBe(expectedFileName);
});

test("the longest plant name stays below the 255-byte limit of a file name", () => {
  expect(Buffer.byteLength(formatReportFileName("𠮷".repeat(60), TIME))).toBe(182);
});
