import { formatDayPhrase } from "./dates";
import type { ArchiveReason, Plant, Timestamp } from "./records";

export const ARCHIVE_REASON_LABELS: Record<ArchiveReason, string> = {
  died: "Died",
  harvested: "Harvested",
  removed: "Removed",
};

/** A past plant keeps its history, and is left out of the counts, rounds and reminders. */
export function isPastPlant({ archivedAt }: Pick<Plant, "archivedAt">): boolean {
  return archivedAt !== null;
}

export function listCurrentPlants<Item extends Plant>(plants: readonly Item[]): Item[] {
  return plants.filter((plant) => !isPastPlant(plant));
}

/** Returns "Harvested on 28 September" or "Died today", and null for a current plant. */
export function formatArchival(
  { archivedAt, archiveReason }: Plant,
  today: Timestamp,
): string | null {
  if (archivedAt === null || archiveReason === null) return null;
  return `${ARCHIVE_REASON_LABELS[archiveReason]} ${formatDayPhrase(archivedAt, today)}`;
}
