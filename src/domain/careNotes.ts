import { minutesInHour } from "date-fns/constants";

import { areLabelsEqual } from "./garden";
import { countCalendarDays, setMinuteOfDay } from "./localTime";
import { isPastPlant } from "./pastPlants";
import type { CareNote, CareNoteKind, Plant, Timestamp } from "./records";
import { cleanMultilineText } from "./text";
import {
  careNoteSchema,
  getValidationMessage,
  optionalCareNoteSchema,
  type FormErrors,
} from "./validation";

/** The kinds that a user can choose. */
export type CareKind = Exclude<CareNoteKind, "conflict">;

export const CARE_KINDS: readonly CareKind[] = ["treatment", "pruning", "feeding", "watering"];

export const CARE_NOTE_KIND_LABELS: Record<CareNoteKind, string> = {
  treatment: "Treated",
  pruning: "Pruned",
  feeding: "Fed",
  watering: "Watered",
  conflict: "Kept from a note that was changed on two phones",
};

export interface CareNoteValues {
  text: string;
  kind: CareKind | null;
  /** Any time in the local day on which the care was given. */
  day: Timestamp;
}

export function getCareNoteErrors({ text, kind }: CareNoteValues): FormErrors<CareNoteValues> {
  const schema = kind === null ? careNoteSchema : optionalCareNoteSchema;
  return { text: getValidationMessage(schema, text) };
}

export function getCareKind({ kind }: Pick<CareNote, "kind">): CareKind | null {
  return kind === "conflict" ? null : kind;
}

/** Returns the text to store: what was typed, or else the label of the kind. */
export function resolveCareNoteText({ text, kind }: Omit<CareNoteValues, "day">): string {
  return cleanMultilineText(text) || (kind === null ? "" : CARE_NOTE_KIND_LABELS[kind]);
}

/** The inverse of `resolveCareNoteText`: "" for a note that holds only the label of its kind. */
export function getTypedText(careNote: Pick<CareNote, "text" | "kind">): string {
  const kind = getCareKind(careNote);
  return kind !== null && careNote.text === CARE_NOTE_KIND_LABELS[kind] ? "" : careNote.text;
}

/** Returns the fields of `values` that differ from `careNote`, with the text as it is stored. */
export function pickCareNoteChanges(
  careNote: CareNote,
  values: CareNoteValues,
): Partial<CareNoteValues> {
  const text = resolveCareNoteText(values);
  return {
    ...(text !== careNote.text && { text }),
    ...(values.kind !== getCareKind(careNote) && { kind: values.kind }),
    ...(countCalendarDays(careNote.performedAt, values.day) !== 0 && { day: values.day }),
  };
}

/** Returns the middle of the local day of `time`, which has the same date in most time zones. */
export function getMidday(time: Timestamp): Timestamp {
  return setMinuteOfDay(time, 12 * minutesInHour);
}

/** A note for another day than the one of its writing has no time of day that the user gave. */
export function hasTimeOfDay({ performedAt, createdAt }: CareNote): boolean {
  return performedAt === createdAt;
}

/** Returns `plant` and the current plants with its location label, for "Add to all". */
export function listPlantsAtLocation(plants: readonly Plant[], plant: Plant): Plant[] {
  const { locationLabel } = plant;
  if (locationLabel === null) return [plant];
  return plants.filter(
    (other) =>
      other.id === plant.id ||
      (!isPastPlant(other) && areLabelsEqual(other.locationLabel ?? "", locationLabel)),
  );
}
