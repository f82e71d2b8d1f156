import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { LEAF_INDEXES } from "@/domain/checkResult";
import type { Timestamp } from "@/domain/records";
import { createAppServices, type AppServices } from "@/services/appServices";
import { systemClock } from "@/services/clock";
import type { PlatformServices } from "@/services/platform/platformServices";

import { BEDS_GARDEN } from "./bedsGarden";
import { createLargeGarden } from "./createLargeGarden";
import { createLeafPhotoFile, createPlantPhotoFile } from "./createLeafPhotoFile";
import { DEMO_GARDEN } from "./demoGarden";
import { DEMO_COORDINATES } from "./demoLocation";
import type { CheckSeed, PlantSeed } from "./plantSeed";
import type { LaunchOptions } from "../launchOptions";

const NAMED_GARDENS = { demo: DEMO_GARDEN, beds: BEDS_GARDEN };
const SEEDED_KEY = "dev.isGardenSeeded";
const GPS_ACCURACY_METERS = 12;

/** Returns a daytime `daysAgo` days before today, or the current time for 0. */
function getPastTime(daysAgo: number): Timestamp {
  if (daysAgo === 0) return Date.now();
  const timeOfDay = { hours: 7 + ((daysAgo * 5) % 11), minutes: (daysAgo * 17) % 60 };
  return set(subDays(Date.now(), daysAgo), timeOfDay).getTime();
}

async function savePhotos(services: AppServices, seed: CheckSeed) {
  return Promise.all(
    LEAF_INDEXES.map(async (leafIndex) => {
      const severity = seed.leaves[leafIndex - 1] ?? seed.leaves[0];
      const path = `${services.createId()}.jpg`;
      const uri = await createLeafPhotoFile(severity, seed.daysAgo + leafIndex);
      await services.photoFiles.saveFile(uri, path);
      return { leafIndex, path };
    }),
  );
}

/** Stores `garden` through the repositories, once, and only in a journal without plants. */
export async function seedGarden(
  platform: PlatformServices,
  garden: NonNullable<LaunchOptions["garden"]>,
): Promise<void> {
  if (await platform.keyValueStore.getItem(SEEDED_KEY)) return;

  let time = 0;
  const services = await createAppServices(platform, { ...systemClock, getTime: () => time });
  // A journal file for each of the many transactions is slow in a browser.
  await services.database.read((session) => session.run("PRAGMA journal_mode = MEMORY"));

  async function savePlant(seed: PlantSeed): Promise<void> {
    const { name, species = "", locationLabel = "", checks = [], careNotes = [] } = seed;
    time = getPastTime(Math.max(0, ...[...checks, ...careNotes].map(({ daysAgo }) => daysAgo)));
    const photoUri = seed.hasCoverPhoto ? await createPlantPhotoFile() : null;
    const plantId = await services.plants.createPlant({ name, species, locationLabel, photoUri });

    for (const check of checks) {
      time = getPastTime(check.daysAgo);
      await services.checks.saveCheck({
        id: services.createId(),
        plantId,
        leaves: check.leaves,
        checkedAt: time,
        coordinates: check.hasLocation ? DEMO_COORDINATES : null,
        accuracyMeters: check.hasLocation ? (check.accuracyMeters ?? GPS_ACCURACY_METERS) : null,
        symptoms: check.symptoms ?? [],
        note: check.note ?? "",
        photos: check.hasPhotos ? await savePhotos(services, check) : [],
      });
    }
    for (const { daysAgo, text, kind = null } of careNotes) {
      time = getPastTime(daysAgo);
      await services.careNotes.createCareNotes([plantId], { text, kind, day: time });
    }
    if (seed.archival) {
      time = getPastTime(seed.archival.daysAgo);
      await services.plants.updatePlant(plantId, { archiveReason: seed.archival.reason });
    }
  }

  async function savePlants(): Promise<unknown> {
    if (garden === "large")
      return createLargeGarden(services, { plantCount: 500, checksPerPlant: 1 });
    const seeds = typeof garden === "string" ? NAMED_GARDENS[garden] : garden;
    for (const seed of seeds) await savePlant(seed);
  }

  if ((await services.plants.listGardenPlants()).length === 0) await savePlants();
  await services.close();
  await platform.keyValueStore.setItem(SEEDED_KEY, "true");
}
