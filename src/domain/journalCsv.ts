import { unparse } from "papaparse";

import { formatCheckArea } from "./checkLocationText";
import { getConfidenceLabel } from "./checkResult";
import { formatIsoDate, formatIsoTime } from "./localTime";
import type { CareNote, Check, Plant, Timestamp } from "./records";
import { SEVERITY_LABELS } from "./severity";
import { formatSymptoms } from "./symptomLabels";

export interface Journal {
  plants: Plant[];
  checks: Check[];
  careNotes: CareNote[];
}

const COLUMNS = [
  "Plant",
  "Species",
  "Where it grows",
  "Entry",
  "Date",
  "Time",
  "Status",
  "Confidence",
  "Leaf 1",
  "Leaf 2",
  "Leaf 3",
  "Symptoms",
  "Area",
  "Note",
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], string | null>>;

interface Entry {
  plantId: string;
  time: Timestamp;
  cells: Cells;
}

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

// papaparse's default pattern misses text with a line break, and the full-width operators.
const FORMULA_PATTERN = /^[\s\p{Cf}]*[=+\-@＝＋－＠]/u;

/** Spreadsheets split on a semicolon in locales that write decimals with a comma. */
export function getCsvDelimiter(locale?: string): string {
  return (1.5).toLocaleString(locale).includes(",") ? ";" : ",";
}

function getCheckCells(check: Check): Cells {
  const area = formatCheckArea(check);
  return {
    Entry: "Check",
    Status: SEVERITY_LABELS[check.status],
    Confidence: getConfidenceLabel(check.confidence),
    "Leaf 1": SEVERITY_LABELS[check.leaf1],
    "Leaf 2": SEVERITY_LABELS[check.leaf2],
    "Leaf 3": SEVERITY_LABELS[check.leaf3],
    Symptoms: formatSymptoms(check.symptoms),
    // A spreadsheet would read a bare geohash such as 6e312 or 9dec1 as a number or a date.
    Area: area && `Geohash ${area}`,
    Note: check.note,
  };
}

function listEntries({ plants, checks, careNotes }: Journal): Entry[] {
  return [
    ...plants.map(({ id, createdAt }) => ({
      plantId: id,
      time: createdAt,
      cells: { Entry: "Plant added" },
    })),
    ...checks.map((check) => ({
      plantId: check.plantId,
      time: check.checkedAt,
      cells: getCheckCells(check),
    })),
    ...careNotes.map(({ plantId, createdAt, text }) => ({
      plantId,
      time: createdAt,
      cells: { Entry: "Care note", Note: text },
    })),
  ];
}

function createRow(plant: Plant, { time, cells }: Entry): Cells {
  return {
    Plant: plant.name,
    Species: plant.species,
    "Where it grows": plant.locationLabel,
    Date: formatIsoDate(time),
    Time: formatIsoTime(time),
    ...cells,
  };
}

/** One row for each plant, check and care note: plant by plant, oldest first, in local time. */
export function formatJournalCsv(journal: Journal, delimiter: string): string {
  const entriesByPlantId = new Map<string, Entry[]>(journal.plants.map(({ id }) => [id, []]));
  for (const entry of listEntries(journal).sort((first, second) => first.time - second.time)) {
    entriesByPlantId.get(entry.plantId)?.push(entry);
  }
  const rows = journal.plants.flatMap((plant) =>
    (entriesByPlantId.get(plant.id) ?? []).map((entry) => createRow(plant, entry)),
  );
  const csv = unparse(
    { fields: [...COLUMNS], data: rows },
    // Quoting every cell keeps it whole in a spreadsheet that splits on several delimiters.
    { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + csv;
}
