import type { Symptom } from "./symptoms";

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  spots: "Spots",
  yellowing: "Yellowing",
  coating: "Powder or mould",
  edges: "Brown edges",
  holes: "Holes",
  insects: "Insects",
  webbing: "Webbing",
  wilting: "Wilting or curling",
};

/** Returns "Spots, Yellowing", or "" for an empty list. */
export function formatSymptoms(symptoms: readonly Symptom[]): string {
  return symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(", ");
}
