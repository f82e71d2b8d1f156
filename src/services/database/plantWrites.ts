import { and, eq, isNotNull, isNull } from "drizzle-orm";

import { listNewPlantNames, MAX_NEW_PLANT_COUNT } from "@/domain/plantNumbering";
import type { ArchiveReason, Plant, Timestamp } from "@/domain/records";
import { plantFormSchema, type PlantFormValues } from "@/domain/validation";

import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { plants } from "./schema";
import { getEditValues, matchLiveRow, MissingRowError } from "./syncedRows";

export interface PlantChanges extends Partial<PlantFormValues> {
  /** A reason makes it a past plant as of now, and null a current one. */
  archiveReason?: ArchiveReason | null;
}

interface NewPlants {
  values: PlantFormValues;
  count: number;
  /** One for each plant, or none. */
  coverPhotoPaths: string[];
}

function parseFormValues(
  values: PlantFormValues,
): Pick<Plant, "name" | "species" | "locationLabel"> {
  const { name, species, locationLabel } = plantFormSchema.validateSync(values);
  return { name, species: species || null, locationLabel: locationLabel || null };
}

/** Returns the id of the first plant. */
export async function insertPlants(
  { clock, createId }: RepositoryContext,
  session: Session,
  { values, count, coverPhotoPaths }: NewPlants,
): Promise<string> {
  if (count < 1 || count > MAX_NEW_PLANT_COUNT) {
    throw new RangeError(`count must be from 1 to ${MAX_NEW_PLANT_COUNT}, got ${count}`);
  }
  const existingPlants = await session
    .select({ name: plants.name })
    .from(plants)
    .where(isNull(plants.deletedAt));
  const existingNames = existingPlants.map(({ name }) => name);
  const firstId = createId();
  const time = clock.getTime();
  await session.insert(plants).values(
    listNewPlantNames(parseFormValues(values).name, count, existingNames).map((name, index) => ({
      ...parseFormValues({ ...values, name }),
      id: index === 0 ? firstId : createId(),
      coverPhotoPath: coverPhotoPaths[index],
      createdAt: time,
      updatedAt: time,
    })),
  );
  return firstId;
}

export async function updatePlantRow(
  session: Session,
  id: string,
  changes: PlantChanges,
  time: Timestamp,
): Promise<void> {
  const [plant] = await session.select().from(plants).where(matchLiveRow(plants, id));
  if (!plant) throw new MissingRowError(id);
  if (Object.keys(changes).length === 0) return;
  const {
    name = plant.name,
    species = plant.species ?? "",
    locationLabel = plant.locationLabel ?? "",
    archiveReason,
  } = changes;
  await session
    .update(plants)
    .set({
      ...parseFormValues({ name, species, locationLabel }),
      ...(archiveReason !== undefined && { archiveReason, archivedAt: archiveReason && time }),
      ...getEditValues(plants, time),
    })
    .where(eq(plants.id, id));
}

/** Makes a past plant current again. Leaves any other plant unedited. */
export async function unarchivePlant(session: Session, id: string, time: Timestamp): Promise<void> {
  await session
    .update(plants)
    .set({ archivedAt: null, archiveReason: null, ...getEditValues(plants, time) })
    .where(and(eq(plants.id, id), isNotNull(plants.archivedAt)));
}
