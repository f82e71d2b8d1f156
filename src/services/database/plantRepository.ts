import { and, eq, isNull } from "drizzle-orm";

import type { GardenPlant, Plant } from "@/domain/records";
import { plantFormSchema, type PlantFormValues } from "@/domain/validation";

import { deletePlantChildren } from "./deletion";
import { PLANT_COLUMNS, selectGardenPlants } from "./gardenQuery";
import type { RepositoryContext } from "./repositoryContext";
import { careNotes, checks, plants } from "./schema";
import {
  getEditValues,
  getTombstoneValues,
  matchLiveRow,
  MissingRowError,
  type ChildTable,
} from "./syncedRows";

export interface PlantRepository {
  /** Returns the new plant's id. */
  createPlant: (values: PlantFormValues) => Promise<string>;
  /** Writes the fields in `changes` only, so that the others keep what sync stored meanwhile. */
  updatePlant: (id: string, changes: Partial<PlantFormValues>) => Promise<void>;
  /** Also deletes the plant's checks, care notes, photos, draft and unsent signals. */
  deletePlant: (id: string) => Promise<void>;
  getPlant: (id: string) => Promise<Plant | null>;
  countPlantRecords: (id: string) => Promise<{ checkCount: number; careNoteCount: number }>;
  /** Oldest plant first. */
  listGardenPlants: () => Promise<GardenPlant[]>;
}

function parseFormValues(
  values: PlantFormValues,
): Pick<Plant, "name" | "species" | "locationLabel"> {
  const { name, species, locationLabel } = plantFormSchema.validateSync(values);
  return { name, species: species || null, locationLabel: locationLabel || null };
}

export function createPlantRepository(context: RepositoryContext): PlantRepository {
  const { database, clock, createId, photoFiles } = context;
  return {
    createPlant: (values) =>
      database.write(async (session) => {
        const id = createId();
        const time = clock.getTime();
        await session
          .insert(plants)
          .values({ id, ...parseFormValues(values), createdAt: time, updatedAt: time });
        return id;
      }),

    updatePlant: (id, changes) =>
      database.write(async (session) => {
        const [plant] = await session.select().from(plants).where(matchLiveRow(plants, id));
        if (!plant) throw new MissingRowError(id);
        if (Object.keys(changes).length === 0) return;
        const { name, species, locationLabel } = plant;
        const values = {
          name,
          species: species ?? "",
          locationLabel: locationLabel ?? "",
          ...changes,
        };
        await session
          .update(plants)
          .set({ ...parseFormValues(values), ...getEditValues(plants, clock.getTime()) })
          .where(eq(plants.id, id));
      }),

    deletePlant: async (id) => {
      const photoPaths = await database.write(async (session) => {
        const time = clock.getTime();
        await session
          .update(plants)
          .set(getTombstoneValues(plants, time))
          .where(matchLiveRow(plants, id));
        return deletePlantChildren(session, id, time);
      });
      await photoFiles.deleteFiles(photoPaths);
    },

    getPlant: (id) =>
      database.read(async (session) => {
        const [plant] = await session
          .select(PLANT_COLUMNS)
          .from(plants)
          .where(matchLiveRow(plants, id));
        return plant ?? null;
      }),

    countPlantRecords: (id) =>
      database.read(async (session) => {
        const countRows = (table: ChildTable): PromiseLike<number> =>
          session.$count(table, and(eq(table.plantId, id), isNull(table.deletedAt)));
        return { checkCount: await countRows(checks), careNoteCount: await countRows(careNotes) };
      }),

    listGardenPlants: () =>
      database.read((session) => selectGardenPlants(session, clock.getTime())),
  };
}
