import type { CareNoteValues } from "@/domain/careNotes";
import { Severity } from "@/domain/severity";
import type { PlantFormValues } from "@/domain/validation";
import type { AppServices } from "@/services/appServices";
import type { NewCheck } from "@/services/database/checkRepository";

// Each factory writes through the repositories and returns the new record's id.

export function createPlant(
  services: AppServices,
  overrides: Partial<PlantFormValues> = {},
): Promise<string> {
  return services.plants.createPlant({
    name: "Basil",
    species: "",
    locationLabel: "",
    ...overrides,
  });
}

/** Also stores a file for each of `overrides.photos`. */
export async function createCheck(
  services: AppServices,
  plantId: string,
  overrides: Partial<NewCheck> = {},
): Promise<string> {
  const check: NewCheck = {
    id: services.createId(),
    plantId,
    leaves: [Severity.Healthy, Severity.Healthy, Severity.Healthy],
    checkedAt: Date.now(),
    coordinates: null,
    accuracyMeters: null,
    symptoms: [],
    note: "",
    photos: [],
    ...overrides,
  };
  for (const { path } of check.photos) {
    await services.photoFiles.saveFile(`file:///cache/${path}`, path);
  }
  await services.checks.saveCheck(check);
  return check.id;
}

export async function createCareNote(
  services: AppServices,
  plantId: string,
  text = "Water in the morning",
  overrides: Partial<CareNoteValues> = {},
): Promise<string> {
  const values = { text, kind: null, day: services.clock.getTime(), ...overrides };
  const [id = ""] = await services.careNotes.createCareNotes([plantId], values);
  return id;
}
