import { strFromU8, unzipSync } from "fflate";

export function readWorkbookPart(workbook: Uint8Array, path: string): string {
  return strFromU8(unzipSync(workbook)[path] ?? new Uint8Array());
}

/** Returns each distinct text of an XLSX file, escaped as XML. */
export function listWorkbookTexts(workbook: Uint8Array): string[] {
  const xml = readWorkbookPart(workbook, "xl/sharedStrings.xml");
  return Array.from(xml.matchAll(/<t[^>]*>([^<]*)<\/t>/g), ([, text = ""]) => text);
}
