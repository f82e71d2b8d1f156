import type { LeafIndex } from "@/domain/checkResult";
import type { JournalPosition } from "@/domain/journal";
import type { LeafHistory } from "@/domain/leafHistory";
import type { CareNote, Check, CheckWithPhotos, GardenPlant, Timestamp } from "@/domain/records";
import type { AppServices } from "@/services/appServices";

export interface ReportPhotos {
  check: Check;
  /** JPEG data. iOS loads no local file into a printed page. */
  base64ByLeafIndex: Map<LeafIndex, string>;
}

export interface PlantReport {
  plant: GardenPlant;
  /** Newest first, as are `careNotes`. */
  checks: Check[];
  careNotes: CareNote[];
  leafHistory: LeafHistory | null;
  /** From the latest check that has a photo on this phone. */
  photos: ReportPhotos | null;
  createdAt: Timestamp;
}

async function readPhotos(services: AppServices, check: CheckWithPhotos): Promise<ReportPhotos> {
  const base64ByLeafIndex = new Map<LeafIndex, string>();
  for (const { leafIndex, path } of check.photos) {
    const base64 = await services.photoFiles.readBase64(path);
    if (base64 !== null) base64ByLeafIndex.set(leafIndex, base64);
  }
  return { check, base64ByLeafIndex };
}

async function findLatestPhotos(
  services: AppServices,
  plantId: string,
): Promise<ReportPhotos | null> {
  let cursor: JournalPosition | null = null;
  do {
    const page = await services.journal.getPage(plantId, cursor);
    for (const { check } of page.entries.filter((entry) => entry.type === "check")) {
      const photos = await readPhotos(services, check);
      if (photos.base64ByLeafIndex.size > 0) return photos;
    }
    cursor = page.nextCursor;
  } while (cursor !== null);
  return null;
}

export async function readPlantReport(
  services: AppServices,
  plantId: string,
): Promise<PlantReport> {
  // Only the garden's rows have the `duplicateNumber` that tells two plants of one name apart.
  const plant = (await services.plants.listGardenPlants()).find(({ id }) => id === plantId);
  if (plant === undefined) throw new Error(`No plant has plantId ${plantId}`);
  return {
    plant,
    checks: await services.checks.listAllChecks(plantId),
    careNotes: await services.careNotes.listCareNotes(plantId),
    leafHistory: await services.journal.getLeafHistory(plantId),
    photos: await findLatestPhotos(services, plantId),
    createdAt: services.clock.getTime(),
  };
}
