import writeXlsxFile, { type Cell } from "write-excel-file/universal-single-thread";

import { COLORS } from "@/constants/colors";
import { SHEET_COLUMNS, type SheetColumn, type SheetRow } from "@/domain/journalSheet";

const HEADER_STYLE = {
  fontWeight: "bold",
  backgroundColor: COLORS.light.primaryContainer,
} as const;

const CELL_STYLES: Partial<Record<SheetColumn, { format?: string; wrap?: boolean }>> = {
  Date: { format: "yyyy-mm-dd" },
  Time: { format: "hh:mm" },
  Note: { wrap: true },
};

function createCell(row: SheetRow, column: SheetColumn): Cell {
  const value = row[column] ?? null;
  const style = CELL_STYLES[column];
  return value === null || style === undefined ? value : { value, ...style };
}

/** Returns an XLSX file. A string becomes a text cell, which no spreadsheet parses or evaluates. */
export async function createJournalWorkbook(rows: SheetRow[]): Promise<Uint8Array<ArrayBuffer>> {
  const workbook = writeXlsxFile(
    [
      SHEET_COLUMNS.map(([column]) => ({ value: column, ...HEADER_STYLE })),
      ...rows.map((row) => SHEET_COLUMNS.map(([column]) => createCell(row, column))),
    ],
    {
      sheet: "Journal",
      columns: SHEET_COLUMNS.map(([, width]) => ({ width })),
      stickyRowsCount: 1,
      autoFilter: {
        from: { row: 1, column: 1 },
        to: { row: rows.length + 1, column: SHEET_COLUMNS.length },
      },
    },
  );
  // React Native's Blob refuses binary parts, so `toBlob` works in a browser but not on a phone.
  return new Uint8Array(await workbook.toArrayBuffer());
}
