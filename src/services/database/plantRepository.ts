import { and, eq, isNull } from "drizzle-orm";

import { numberDuplicates } from "@/domain/plantLabel";
import type { PlantNote } from "@/domain/plantSearch";
import type { GardenPlant, Plant } from "@/domain/records";
import type { PlantFormValues } from "@/domain/validation";

import {
  clearDeletedPlantCovers,
  selectCoverPhotoPaths,
  writeWithCoverPhotos,
} from "./coverPhotos";
import { deletePlantChildren } from "./deletion";
import { PLANT_COLUMNS, selectGardenPlants, selectPlantNotes } from "./gardenQuery";
import { insertPlants, updatePlantRow, type PlantChanges } from "./plantWrites";
import type { RepositoryContext } from "./repositoryContext";
import { careNotes, checks, plants } from "./schema";
import { getTombstoneValues, matchLiveRow, type ChildTable } from "./syncedRows";

interface CoverPhotoSource {
  /** A compressed photo, which is copied. Null means no photo. */
  photoUri?: string | null;
}

export interface PlantRepository {
  /** Creates `count` plants in one transaction, numbered if several. Returns the first one's id. */
  createPlant: (values: PlantFormValues & CoverPhotoSource, count?: number) => Promise<string>;
  /** Writes the fields in `changes` only, so that the others keep what sync stored meanwhile. */
  updatePlant: (id: string, changes: PlantChanges & CoverPhotoSource) => Promise<void>;
  /** Also deletes the plant's checks, care notes, photos, draft and unsent signals. */
  deletePlant: (id: string) => Promise<void>;
  getPlant: (id: string) => Promise<Plant | null>;
  countPlantRecords: (id: string) => Promise<{ checkCount: number; careNoteCount: number }>;
  /** Oldest plant first, including past plants. */
  listGardenPlants: () => Promise<GardenPlant[]>;
  /** The care notes and field notes of every plant, newest first. */
  listPlantNotes: () => Promise<PlantNote[]>;
  listCoverPhotoPaths: () => Promise<string[]>;
}

export function createPlantRepository(context: RepositoryContext): PlantRepository {
  const { database, clock, photoFiles, reportError } = context;

  /** The write has committed, so this never rejects. The next launch deletes a remaining file. */
  const deleteFiles = (paths: string[]): Promise<void> =>
    photoFiles.deleteFiles(paths).catch((error: unknown) => reportError("deletePhotoFiles", error));

  return {
    createPlant: ({ photoUri = null, ...values }, count = 1) =>
      writeWithCoverPhotos(context, { uri: photoUri, count }, (coverPhotoPaths) =>
        database.write((session) =>
          insertPlants(context, session, { values, count, coverPhotoPaths }),
        ),
      ),

    updatePlant: async (id, { photoUri, ...changes }) => {
      const source = { uri: photoUri ?? null, count: 1 };
      const replacedPaths = await writeWithCoverPhotos(context, source, ([coverPhotoPath = null]) =>
        database.write(async (session) => {
          await updatePlantRow(session, id, changes, clock.getTime());
          if (photoUri === undefined) return [];
          const paths = await selectCoverPhotoPaths(session, eq(plants.id, id));
          // The column is not synced, so this leaves `updatedAt` as it is.
          await session.update(plants).set({ coverPhotoPath }).where(eq(plants.id, id));
          return paths;
        }),
      );
      await deleteFiles(replacedPaths);
    },

    deletePlant: async (id) => {
      const photoPaths = await database.write(async (session) => {
        const time = clock.getTime();
        await session
          .update(plants)
          .set(getTombstoneValues(plants, time))
          .where(matchLiveRow(plants, id));
        return [
          ...(await clearDeletedPlantCovers(session)),
          ...(await deletePlantChildren(session, id, time)),
        ];
      });
      await deleteFiles(photoPaths);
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

    listGardenPlants: async () =>
      numberDuplicates(
        await database.read((session) => selectGardenPlants(session, clock.getTime())),
      ),

    listPlantNotes: () => database.read(selectPlantNotes),

    listCoverPhotoPaths: () => database.read(selectCoverPhotoPaths),
  };
}
