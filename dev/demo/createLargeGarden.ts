import { millisecondsInDay } from "date-fns/constants";

import { LEAF_INDEXES, type LeafSeverities } from "@/domain/checkResult";
import { Severity } from "@/domain/severity";
import type { AppServices } from "@/services/appServices";
import { toCheckRow } from "@/services/database/checkRepository";
import { careNotes, checks, leafPhotos, plants } from "@/services/database/schema";

export interface LargeGardenOptions {
  plantCount: number;
  checksPerPlant: number;
  careNotesPerPlant?: number;
  /** Returns the text of a care note or a field note. By default, they are all the same. */
  generateNote?: () => string;
  /** Adds three photo rows to each check. Their files do not exist. */
  hasPhotoRows?: boolean;
}

const CROPS = ["Tomato", "Basil", "Pepper", "Rose", "Cucumber", "Lemon", "Kale", "Strawberry"];
const PLANTS_PER_BED = 25;
const CHECK_INTERVAL_MS = 3 * millisecondsInDay;

/** Varies with `seed`, and is mostly Healthy. */
function pickSeverity(seed: number): Severity {
  const bucket = (seed * 7919) % 23;
  if (bucket < 15) return Severity.Healthy;
  if (bucket < 20) return Severity.Watch;
  return bucket < 22 ? Severity.Treat : Severity.Critical;
}

/** Inserts pending rows in bulk, one transaction per plant. Returns the plants' ids. */
export async function createLargeGarden(
  { database, createId }: AppServices,
  options: LargeGardenOptions = { plantCount: 500, checksPerPlant: 100 },
): Promise<string[]> {
  const { plantCount, checksPerPlant, careNotesPerPlant = 1, hasPhotoRows } = options;
  const { generateNote = () => "Small brown spots on the lower leaves." } = options;
  const now = Date.now();
  const createdAt = now - (checksPerPlant + 1) * CHECK_INTERVAL_MS;
  const plantIds = Array.from({ length: plantCount }, () => createId());

  for (const [plantIndex, plantId] of plantIds.entries()) {
    const checkRows = Array.from({ length: checksPerPlant }, (_, checkIndex) => {
      const seed = plantIndex + checkIndex * plantCount;
      const leaves: LeafSeverities = [
        pickSeverity(seed),
        pickSeverity(seed * 3),
        pickSeverity(seed + 5),
      ];
      const checkedAt = now - checkIndex * CHECK_INTERVAL_MS - plantIndex * 60_000;
      const note = checkIndex % 4 === 0 ? generateNote() : "";
      const check = { id: createId(), plantId, leaves, checkedAt, note };
      return toCheckRow({ ...check, coordinates: null, photos: [] }, checkedAt);
    });
    const photoRows = checkRows.flatMap((check) =>
      LEAF_INDEXES.map((leafIndex) => ({
        checkId: check.id,
        leafIndex,
        path: `${check.id}-${leafIndex}.jpg`,
        plantId,
        checkedAt: check.checkedAt,
        severity: check[`leaf${leafIndex}`],
      })),
    );

    await database.write(async (session) => {
      const times = { createdAt, updatedAt: createdAt };
      await session.insert(plants).values({
        id: plantId,
        name: `${CROPS[plantIndex % CROPS.length]} ${plantIndex + 1}`,
        locationLabel: `Bed ${Math.floor(plantIndex / PLANTS_PER_BED) + 1}`,
        ...times,
      });
      await session.insert(careNotes).values(
        Array.from({ length: careNotesPerPlant }, (_, noteIndex) => ({
          id: createId(),
          plantId,
          text: generateNote(),
          performedAt: createdAt + Math.floor(((now - createdAt) * noteIndex) / careNotesPerPlant),
          ...times,
        })),
      );
      await session.insert(checks).values(checkRows);
      if (hasPhotoRows) await session.insert(leafPhotos).values(photoRows);
    });
  }
  return plantIds;
}
