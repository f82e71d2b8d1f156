import type { Plant } from "./records";

export type NamedPlant = Pick<Plant, "name" | "locationLabel">;

/** Returns "Tomato (Bed 1)". Plants can share a name, so an action names its plant this way. */
export function formatPlantLabel({ name, locationLabel }: NamedPlant): string {
  return locationLabel === null ? name : `${name} (${locationLabel})`;
}

/** Returns "Bed 1 · San Marzano", or "". A narrow line loses its end, so where it grows is first. */
export function formatPlantDetails(plant: Pick<Plant, "locationLabel" | "species">): string {
  return [plant.locationLabel, plant.species].filter(Boolean).join(" · ");
}
