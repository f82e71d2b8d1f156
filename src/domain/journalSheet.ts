import { millisecondsInDay } from "date-fns/constants";

import { CARE_NOTE_KIND_LABELS, hasTimeOfDay } from "./careNotes";
import { formatCheckArea } from "./checkLocationText";
import { getConfidenceLabel } from "./checkResult";
import { toLocalFields } from "./localTime";
import { ARCHIVE_REASON_LABELS } from "./pastPlants";
import type { CareNote, Check, Plant, Timestamp } from "./records";
import { SEVERITY_LABELS } from "./severity";
import { formatSymptoms } from "./symptomLabels";

export interface Journal {
  plants: Plant[];
  checks: Check[];
  careNotes: CareNote[];
}

/** The headings, with each column's width in characters. */
export const SHEET_COLUMNS = [
  ["Plant", 22],
  ["Species", 22],
  ["Where it grows", 18],
  ["Entry", 20],
  ["Date", 12],
  ["Time", 8],
  ["Status", 10],
  ["Confidence", 14],
  ["Low leaf", 12],
  ["Middle leaf", 14],
  ["Top leaf", 12],
  ["Symptoms", 24],
  ["Care", 10],
  ["Note", 60],
  ["Area (geohash)", 20],
  ["Accuracy (m)", 16],
  ["Past plant", 13],
  ["Plant id", 38],
] as const;

export type SheetColumn = (typeof SHEET_COLUMNS)[number][0];

/** Date holds UTC midnight of the local date, and Time the local time as a fraction of a day. */
export type SheetRow = Partial<Record<SheetColumn, string | number | Date | null>>;

interface Entry {
  plantId: string;
  time: Timestamp;
  cells: SheetRow;
}

function listPlantEntries({ id: plantId, createdAt, archivedAt }: Plant): Entry[] {
  const added = { plantId, time: createdAt, cells: { Entry: "Plant added" } };
  if (archivedAt === null) return [added];
  return [added, { plantId, time: archivedAt, cells: { Entry: "Moved to past plants" } }];
}

function toCheckEntry(check: Check): Entry {
  const cells = {
    Entry: "Check",
    Status: SEVERITY_LABELS[check.status],
    Confidence: getConfidenceLabel(check.confidence),
    "Low leaf": SEVERITY_LABELS[check.leaf1],
    "Middle leaf": SEVERITY_LABELS[check.leaf2],
    "Top leaf": SEVERITY_LABELS[check.leaf3],
    Symptoms: formatSymptoms(check.symptoms),
    Note: check.note,
    "Area (geohash)": formatCheckArea(check),
    "Accuracy (m)": check.accuracyMeters === null ? null : Math.ceil(check.accuracyMeters),
  } satisfies SheetRow;
  return { plantId: check.plantId, time: check.checkedAt, cells };
}

function toCareNoteEntry(careNote: CareNote): Entry {
  const cells = {
    Entry: "Care note",
    Care: careNote.kind && CARE_NOTE_KIND_LABELS[careNote.kind],
    Note: careNote.text,
    ...(!hasTimeOfDay(careNote) && { Time: null }),
  } satisfies SheetRow;
  return { plantId: careNote.plantId, time: careNote.performedAt, cells };
}

function createRow(plant: Plant, { time, cells }: Entry): SheetRow {
  const localTime = toLocalFields(time).setUTCSeconds(0, 0);
  const date = new Date(new Date(localTime).setUTCHours(0, 0));
  return {
    Plant: plant.name,
    Species: plant.species,
    "Where it grows": plant.locationLabel,
    Date: date,
    Time: (localTime - date.getTime()) / millisecondsInDay,
    "Past plant": plant.archiveReason && ARCHIVE_REASON_LABELS[plant.archiveReason],
    "Plant id": plant.id,
    ...cells,
  };
}

/** One row for each event: plant by plant, oldest first. */
export function listSheetRows({ plants, checks, careNotes }: Journal): SheetRow[] {
  const entries = [
    ...plants.flatMap(listPlantEntries),
    ...checks.map(toCheckEntry),
    ...careNotes.map(toCareNoteEntry),
  ].sort((first, second) => first.time - second.time);

  const entriesByPlantId = new Map<string, Entry[]>(plants.map(({ id }) => [id, []]));
  for (const entry of entries) entriesByPlantId.get(entry.plantId)?.push(entry);
  return plants.flatMap((plant) =>
    (entriesByPlantId.get(plant.id) ?? []).map((entry) => createRow(plant, entry)),
  );
}
