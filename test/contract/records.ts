import { randomUUID } from "node:crypto";

import type { CareNoteRecord, CheckInput, PlantRecord } from "@/services/api/apiTypes";

export const EARLIER = "2026-05-01T08:00:00.001Z";
export const LATER = "2026-05-01T08:00:00.002Z";
export const EMPTY_BATCH = { plants: [], checks: [], careNotes: [] };

// `overrides` is untyped, because tests also build records that the API refuses.

function buildVersion() {
  return { id: randomUUID(), updatedAt: EARLIER, deletedAt: null };
}

export function buildPlant(overrides = {}): PlantRecord {
  const fields = { name: "Basil", species: null, locationLabel: null, createdAt: EARLIER };
  return { ...buildVersion(), ...fields, ...overrides };
}

export function buildCheck(plantId: string, overrides = {}): CheckInput {
  const result = { leaf1: 0, leaf2: 2, leaf3: 1, status: 2, confidence: 0.33 } as const;
  return { ...buildVersion(), ...result, plantId, checkedAt: EARLIER, note: null, ...overrides };
}

export function buildCareNote(plantId: string, overrides = {}): CareNoteRecord {
  return { ...buildVersion(), plantId, text: "Repot", createdAt: EARLIER, ...overrides };
}
