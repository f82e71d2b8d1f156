import type { SheetRow } from "@/domain/journalSheet";
import { listWorkbookTexts, readWorkbookPart } from "@test/spreadsheet";

import { createJournalWorkbook } from "./journalWorkbook";

const SHEET_PATH = "xl/worksheets/sheet1.xml";

/** Returns the cell's text if its type is text, and otherwise its number. */
async function readCell(row: SheetRow, address: string) {
  const workbook = await createJournalWorkbook([row]);
  const pattern = new RegExp(`<c r="${address}"([^>]*)><v>([^<]*)</v></c>`);
  const [, attributes = "", value] = pattern.exec(readWorkbookPart(workbook, SHEET_PATH)) ?? [];
  return attributes.includes('t="s"') ? listWorkbookTexts(workbook)[Number(value)] : Number(value);
}

afterEach(() => jest.restoreAllMocks());

test.each(["007", "12E3", "1/2", "- water", "=1+1", "constructor", "__proto__", "🌿", "a\nb"])(
  "%j is a text cell, as typed",
  async (text) => {
    expect(await readCell({ Plant: text }, "A2")).toBe(text);
  },
);

test("a text that reads as an XLSX escape sequence is itself escaped", async () => {
  expect(await readCell({ Plant: "_x0041_" }, "A2")).toBe("_x005F_x0041_");
});

test("a date is a serial number", async () => {
  expect(await readCell({ Date: new Date("2026-06-20") }, "E2")).toBe(46193);
});

test("the header is frozen", async () => {
  expect(readWorkbookPart(await createJournalWorkbook([]), SHEET_PATH)).toMatch(
    /<pane ySplit="1"[^>]* state="frozen"/,
  );
});

test("no Blob is created, because React Native's refuses binary parts", async () => {
  const blobSpy = jest.spyOn(globalThis, "Blob");

  await createJournalWorkbook([{ Plant: "Basil" }]);

  expect(blobSpy).not.toHaveBeenCalled();
});
