import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import { isSameMonth } from "./localTime";
import type { CareNote, Check, CheckWithPhotos, LeafPhoto, Timestamp } from "./records";
import type { Severity } from "./severity";
import { formatSymptoms } from "./symptomLabels";

/** A journal is ordered by `time` and then by `id`. */
export interface JournalPosition {
  time: Timestamp;
  id: string;
}

export type JournalEntry = JournalPosition &
  ({ type: "check"; check: CheckWithPhotos } | { type: "careNote"; careNote: CareNote });

export type JournalItem = JournalEntry | (JournalPosition & { type: "month" });

/**
 * Inserts a heading wherever the local month changes, counting from `today`, so that the current
 * month has none. `entries` is newest first.
 */
export function listJournalItems(
  entries: readonly JournalEntry[],
  today: Timestamp,
): JournalItem[] {
  return entries.flatMap((entry, index): JournalItem[] => {
    if (isSameMonth(entries[index - 1]?.time ?? today, entry.time)) return [entry];
    return [{ type: "month", id: `month-${entry.id}`, time: entry.time }, entry];
  });
}

/** Returns the symptoms and the first line of the note, as "Spots · New growth is clean", or "". */
export function summarizeObservations({
  symptoms,
  note,
}: Pick<Check, "symptoms" | "note">): string {
  return [formatSymptoms(symptoms), note?.split("\n")[0]].filter(Boolean).join(" · ");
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
