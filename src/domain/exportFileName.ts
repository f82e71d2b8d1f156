import { formatIsoDate } from "./localTime";
import type { Timestamp } from "./records";

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

/** In code points of up to 4 bytes each. File systems limit a name to 255 bytes. */
const MAX_NAME_LENGTH = 40;

export function formatReportFileName(plantName: string, time: Timestamp): string {
  const characters = Array.from(plantName.replace(UNSAFE_CHARACTERS, " ").trim());
  const name = characters.slice(0, MAX_NAME_LENGTH).join("").trim();
  const hasLetterOrDigit = /[\p{L}\p{N}]/u.test(name);
  return `${hasLetterOrDigit ? name : "Plant"} report ${formatIsoDate(time)}.pdf`;
}

export function formatJournalFileName(time: Timestamp): string {
  return `Trefoil journal ${formatIsoDate(time)}.xlsx`;
}
