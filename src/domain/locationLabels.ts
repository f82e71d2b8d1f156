import { compareNaturally } from "./naturalOrder";
import type { Plant } from "./records";
import { foldText } from "./search";

type LocatedPlant = Pick<Plant, "locationLabel">;

export interface LocationLabelGroup<Item> {
  /** Null for the plants without a `locationLabel`. */
  label: string | null;
  plants: Item[];
}

const NUMBER_WITH_PREFIX = /[ #]*0*(\d+)/g;

/** Returns one key for "Bed 2", "bed2", "Béd #2" and "Bed 02", and "" for no label. */
export function getLocationLabelKey(label: string | null): string {
  return foldText(label ?? "").replace(NUMBER_WITH_PREFIX, " $1");
}

/**
 * Groups `plants` by the key of their `locationLabel`. The groups are in natural order, with the
 * unlabelled one last. Each keeps the order of its plants, and the first one's spelling.
 */
export function groupByLocationLabel<Item extends LocatedPlant>(
  plants: readonly Item[],
): LocationLabelGroup<Item>[] {
  const groupsByKey = new Map<string, LocationLabelGroup<Item>>();
  for (const plant of plants) {
    const key = getLocationLabelKey(plant.locationLabel);
    const group = groupsByKey.get(key) ?? { label: plant.locationLabel, plants: [] };
    group.plants.push(plant);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort(
    (first, second) =>
      Number(first.label === null) - Number(second.label === null) ||
      compareNaturally(first.label ?? "", second.label ?? ""),
  );
}

/** Returns the labels in use, in natural order. */
export function listLocationLabels(plants: readonly LocatedPlant[]): string[] {
  return groupByLocationLabel(plants).flatMap(({ label }) => label ?? []);
}
