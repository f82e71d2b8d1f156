import { getLocationLabelKey } from "./locationLabels";
import { isPastPlant } from "./pastPlants";
import type { GardenPlant, Plant } from "./records";

export type NamedPlant = Pick<GardenPlant, "name" | "locationLabel" | "duplicateNumber">;

/** Sets `duplicateNumber` on each plant that repeats an earlier one's name and location label. */
export function numberDuplicates(plants: readonly GardenPlant[]): GardenPlant[] {
  const countsByKey = new Map<string, number>();
  return plants.map((plant) => {
    const key = [
      plant.name.toLowerCase(),
      getLocationLabelKey(plant.locationLabel),
      isPastPlant(plant),
    ].join("\n");
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count === 1 ? plant : { ...plant, duplicateNumber: count };
  });
}

/** Returns "Tomato", or "Tomato #2" for the second plant with that name and location label. */
export function formatPlantName({ name, duplicateNumber }: NamedPlant): string {
  return duplicateNumber === undefined ? name : `${name} #${duplicateNumber}`;
}

/** Returns "Tomato (Bed 1)". Plants can share a name, so an action names its plant this way. */
export function formatPlantLabel(plant: NamedPlant): string {
  const name = formatPlantName(plant);
  return plant.locationLabel === null ? name : `${name} (${plant.locationLabel})`;
}

/** Returns "Bed 1 · San Marzano", or "". A narrow line loses its end, so the label is first. */
export function formatPlantDetails(plant: Pick<Plant, "locationLabel" | "species">): string {
  return [plant.locationLabel, plant.species].filter(Boolean).join(" · ");
}
