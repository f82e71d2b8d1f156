import type { CareNoteKind } from "@/domain/records";

/** Ionicons has each of these filled, and with the suffix "-outline". */
export const CARE_NOTE_ICONS = {
  treatment: "medkit",
  pruning: "cut",
  feeding: "flask",
  watering: "water",
  conflict: "git-merge",
} as const satisfies Record<CareNoteKind, string>;
