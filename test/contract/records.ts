import { randomUUID } from "node:crypto";

import type { CareNoteInput, CheckInput, PlantInput } from "@/services/api/apiTypes";

export const EARLIER = "2026-05-01T08:00:00.001Z";
export const LATER = "2026-05-01T08:00:00.002Z";
export const COORDINATES = { lat: 57.64911, lon: 10.40744 };
export const NO_COORDINATES = { lat: null, lon: null };
export const EMPTY_BATCH = { plants: [], checks: [], careNotes: [] };

// These build records as version 1.0.0 of the app sends them.
// `overrides` is untyped, because tests also build records that the API refuses.

function buildVersion() {
  return { id: randomUUID(), updatedAt: EARLIER, deletedAt: null };
}

export function buildPlant(overrides = {}): PlantInput {
  const fields = { name: "Basil", species: null, locationLabel: null, createdAt: EARLIER };
  return { ...buildVersion(), ...fields, ...overrides };
}

export function buildCheck(plantId: string, overrides = {}): CheckInput {
  const result = { leaf1: 0, leaf2: 2, leaf3: 1, status: 2, confidence: 0.33 } as const;
  return { ...buildVersion(), ...result, plantId, checkedAt: EARLIER, note: null, ...overrides };
}

export function buildCareNote(plantId: string, overrides = {}): CareNoteInput {
  return { ...buildVersion(), plantId, text: "Repot", createdAt: EARLIER, ...overrides };
}
