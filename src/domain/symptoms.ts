/** What a user can report seeing on a leaf, in display order. The server accepts these values only. */
export const SYMPTOMS = [
  "spots",
  "yellowing",
  "coating",
  "edges",
  "holes",
  "insects",
  "webbing",
  "wilting",
] as const;

export type Symptom = (typeof SYMPTOMS)[number];
