import type { GardenPlant } from "@/domain/records";
import type { Severity } from "@/domain/severity";

// Builders of garden rows, for the tests of pure rules.

/** 20 June 2027. */
export const TODAY = new Date(2027, 5, 20).getTime();

export function buildPlant(name: string, overrides: Partial<GardenPlant> = {}): GardenPlant {
  return {
    id: name,
    name,
    species: null,
    locationLabel: null,
    archivedAt: null,
    archiveReason: null,
    coverPhotoPath: null,
    createdAt: 0,
    updatedAt: 0,
    syncStatus: "synced",
    overallSyncStatus: "synced",
    latestCheck: null,
    latestPhotoPath: null,
    latestNote: null,
    ...overrides,
  };
}

export function buildCheckedPlant(
  name: string,
  status: Severity,
  dayInJune: number,
  overrides: Partial<GardenPlant> = {},
): GardenPlant {
  const checkedAt = new Date(2027, 5, dayInJune, 12).getTime();
  const leaves = { leaf1: status, leaf2: status, leaf3: status };
  return buildPlant(name, {
    latestCheck: { ...leaves, status, checkedAt, symptoms: [] },
    ...overrides,
  });
}

export function buildPastPlant(name: string, overrides: Partial<GardenPlant> = {}): GardenPlant {
  return buildPlant(name, { archivedAt: TODAY, archiveReason: "harvested", ...overrides });
}

export function getNames(plants: readonly GardenPlant[]): string[] {
  return plants.map(({ name }) => name);
}
