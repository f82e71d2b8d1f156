import type {
  CareNoteInput,
  CareNoteRecord,
  CheckInput,
  CheckRecord,
  PlantInput,
  PlantRecord,
} from "@/services/api/apiTypes";

// Each function builds the record that a write stores. A default value in a destructuring applies
// to an omitted field only, so an omitted field keeps its stored value and null clears it.

const TOMBSTONE_TEXT = "Deleted";

export function buildStoredPlant(input: PlantInput, stored?: PlantRecord): PlantRecord {
  const { id, updatedAt, deletedAt, createdAt, name, species, locationLabel } = input;
  const { archivedAt = stored?.archivedAt ?? null, archiveReason = stored?.archiveReason ?? null } =
    input;
  const tombstone = {
    id,
    updatedAt,
    deletedAt,
    createdAt,
    name: TOMBSTONE_TEXT,
    species: null,
    locationLabel: null,
    archivedAt: null,
    archiveReason: null,
  };
  if (deletedAt !== null) return tombstone;
  return { ...tombstone, name, species, locationLabel, archivedAt, archiveReason };
}

export function buildStoredCheck(input: CheckInput, stored?: CheckRecord): CheckRecord {
  const { id, updatedAt, deletedAt, plantId, checkedAt, note, symptoms = stored?.symptoms } = input;
  const { leaf1, leaf2, leaf3, status, confidence } = input;
  const tombstone = {
    id,
    updatedAt,
    deletedAt,
    plantId,
    checkedAt,
    leaf1,
    leaf2,
    leaf3,
    status,
    confidence,
    note: null,
    symptoms: [],
    lat: null,
    lon: null,
  };
  if (deletedAt !== null) return tombstone;
  return {
    ...tombstone,
    note,
    symptoms: symptoms ?? [],
    lat: input.lat ?? stored?.lat ?? null,
    lon: input.lon ?? stored?.lon ?? null,
  };
}

export function buildStoredCareNote(input: CareNoteInput, stored?: CareNoteRecord): CareNoteRecord {
  const { id, updatedAt, deletedAt, plantId, createdAt, text } = input;
  const { kind = stored?.kind ?? null, performedAt = stored?.performedAt } = input;
  const tombstone = {
    id,
    updatedAt,
    deletedAt,
    plantId,
    createdAt,
    text: TOMBSTONE_TEXT,
    kind: null,
    performedAt: createdAt,
  };
  if (deletedAt !== null) return tombstone;
  return { ...tombstone, text, kind, performedAt: performedAt ?? createdAt };
}
