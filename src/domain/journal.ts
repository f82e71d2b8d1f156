import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import { isSameMonth } from "./localTime";
import type { Check, CheckWithPhotos, LeafPhoto, Timestamp } from "./records";
import type { Severity } from "./severity";

export type JournalItem =
  | { type: "month"; key: string; time: Timestamp }
  | { type: "check"; key: string; check: CheckWithPhotos };

/** Inserts a heading before the first check of each local month. `checks` is newest first. */
export function listJournalItems(checks: readonly CheckWithPhotos[]): JournalItem[] {
  return checks.flatMap((check, index): JournalItem[] => {
    const row: JournalItem = { type: "check", key: check.id, check };
    const newerCheck = checks[index - 1];
    if (newerCheck && isSameMonth(newerCheck.checkedAt, check.checkedAt)) return [row];
    return [{ type: "month", key: `month-${check.id}`, time: check.checkedAt }, row];
  });
}

export function getLeafSeverity(check: Check, leafIndex: LeafIndex): Severity {
  return check[`leaf${leafIndex}`];
}

/** Returns the first leaf whose severity is the status of `check`. */
export function getWorstLeafIndex(check: Check): LeafIndex {
  return LEAF_INDEXES.find((leafIndex) => getLeafSeverity(check, leafIndex) === check.status) ?? 1;
}

export function getLeafPhotoPath(check: CheckWithPhotos, leafIndex: LeafIndex): string | null {
  return check.photos.find((photo) => photo.leafIndex === leafIndex)?.path ?? null;
}

/** Returns the photo of the most severe leaf that has one. */
export function findWorstLeafPhoto(check: CheckWithPhotos): LeafPhoto | undefined {
  return [...check.photos].sort(
    (first, second) =>
      getLeafSeverity(check, second.leafIndex) - getLeafSeverity(check, first.leafIndex),
  )[0];
}
