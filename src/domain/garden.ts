import { calculateDueState, calculateNextCheckWindow } from "./nextCheck";
import type { GardenPlant, Timestamp } from "./records";
import { createSearch, foldText } from "./search";
import type { SeverityCounts } from "./severity";

export type GardenSortOrder = "priority" | "name" | "lastCheck";

export type GardenFilter = { type: "all" } | { type: "due" } | { type: "location"; label: string };

export interface GardenSummary {
  statusCounts: SeverityCounts;
  dueCount: number;
  uncheckedCount: number;
  /** The first plant in priority order. */
  nextPlant: GardenPlant;
}

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** A plant without a check has no next-check date, so it is not due. */
export function isPlantDue({ latestCheck }: GardenPlant, today: Timestamp): boolean {
  return latestCheck !== null && calculateDueState(latestCheck, today).type !== "upcoming";
}

/** Due plants come first, the worst on top; then unchecked plants; then the rest by due date. */
function calculatePriorityKey(plant: GardenPlant, today: Timestamp): [number, number] {
  if (plant.latestCheck === null) return [1, -plant.createdAt];
  const { firstDay } = calculateNextCheckWindow(plant.latestCheck, today);
  return [isPlantDue(plant, today) ? -plant.latestCheck.status : 2, firstDay];
}

const SORT_KEYS: Record<GardenSortOrder, typeof calculatePriorityKey> = {
  priority: calculatePriorityKey,
  name: () => [0, 0],
  lastCheck: ({ latestCheck }) => (latestCheck === null ? [1, 0] : [0, -latestCheck.checkedAt]),
};

/** Plants with equal keys are ordered by name. */
export function sortPlants(
  plants: readonly GardenPlant[],
  sortOrder: GardenSortOrder,
  today: Timestamp,
): GardenPlant[] {
  return plants
    .map((plant) => ({ plant, key: SORT_KEYS[sortOrder](plant, today) }))
    .sort(
      (first, second) =>
        first.key[0] - second.key[0] ||
        first.key[1] - second.key[1] ||
        NAME_COLLATOR.compare(first.plant.name, second.plant.name),
    )
    .map(({ plant }) => plant);
}

export function listDuePlants(plants: readonly GardenPlant[], today: Timestamp): GardenPlant[] {
  return sortPlants(filterPlants(plants, { type: "due" }, today), "priority", today);
}

export function filterPlants(
  plants: readonly GardenPlant[],
  filter: GardenFilter,
  today: Timestamp,
): readonly GardenPlant[] {
  switch (filter.type) {
    case "all":
      return plants;
    case "due":
      return plants.filter((plant) => isPlantDue(plant, today));
    case "location":
      return plants.filter((plant) => areLabelsEqual(plant.locationLabel ?? "", filter.label));
  }
}

export function createPlantSearch(
  plants: readonly GardenPlant[],
): (query: string) => GardenPlant[] {
  return createSearch(plants, ({ name, species, locationLabel }) =>
    [name, species, locationLabel].join(" "),
  );
}

export function areLabelsEqual(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}

/** Returns the labels in use, the most used first. Each has its earliest spelling. */
export function listLocationLabels(plants: readonly GardenPlant[]): string[] {
  const usages = new Map<string, { label: string; count: number }>();
  for (const { locationLabel } of plants) {
    if (locationLabel === null) continue;
    const key = foldText(locationLabel);
    const { label, count } = usages.get(key) ?? { label: locationLabel, count: 0 };
    usages.set(key, { label, count: count + 1 });
  }
  return [...usages.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ label }) => label);
}

/** Returns null for an empty garden. */
export function summarizeGarden(
  plants: readonly GardenPlant[],
  today: Timestamp,
): GardenSummary | null {
  const [nextPlant] = sortPlants(plants, "priority", today);
  if (nextPlant === undefined) return null;

  const statusCounts: SeverityCounts = { 0: 0, 1: 0, 2: 0, 3: 0 };
  for (const { latestCheck } of plants) {
    if (latestCheck !== null) statusCounts[latestCheck.status] += 1;
  }
  return {
    statusCounts,
    dueCount: plants.filter((plant) => isPlantDue(plant, today)).length,
    uncheckedCount: plants.filter((plant) => plant.latestCheck === null).length,
    nextPlant,
  };
}
