import { formatAge } from "./dates";
import { isPlantDue, needsAttention } from "./garden";
import { formatDueDate } from "./nextCheck";
import { formatArchival } from "./pastPlants";
import { formatPlantDetails, formatPlantName } from "./plantLabel";
import type { PlantMatch } from "./plantSearch";
import type { SyncStatus, Timestamp } from "./records";
import { SEVERITY_LABELS } from "./severity";

const SYNC_LABELS: Record<SyncStatus, string | null> = {
  pending: "Waiting to sync",
  failed: "Sync failed",
  synced: null,
};

export interface PlantRowText {
  /** The species, or else the latest care note. */
  description: string | null;
  /** When the plant was last checked, or when it became a past plant. */
  dateText: string;
  /** Set only while the plant needs attention. */
  dueText: string | null;
  isDue: boolean;
  /** The whole row, for screen readers. */
  label: string;
}

export function describePlantRow(
  { plant, noteExcerpt }: PlantMatch,
  today: Timestamp,
): PlantRowText {
  const archivalText = formatArchival(plant, today);
  const check = archivalText === null ? plant.latestCheck : null;
  const description = plant.species ?? plant.latestNote;
  const ageText = check && formatAge(check.checkedAt, today);
  const dueText = check && formatDueDate(check, today);
  const historyText = archivalText ?? (ageText ? `Checked ${ageText}` : "Not checked yet");
  const labelParts = [
    formatPlantName(plant),
    formatPlantDetails({ ...plant, species: description }),
    check && SEVERITY_LABELS[check.status],
    historyText,
    dueText,
    SYNC_LABELS[plant.overallSyncStatus],
    noteExcerpt && `Note: ${noteExcerpt}`,
  ];
  return {
    description,
    // After a note, a bare date would read as the date of that note.
    dateText: plant.species !== null && ageText ? ageText : historyText,
    dueText: needsAttention(plant, today) ? dueText : null,
    isDue: isPlantDue(plant, today),
    label: labelParts.filter(Boolean).join(", "),
  };
}
