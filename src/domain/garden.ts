import { formatDate } from "./dates";
import { countCalendarDays } from "./localTime";
import { getLocationLabelKey, listLocationLabels } from "./locationLabels";
import { compareNaturally } from "./naturalOrder";
import { calculateDueState, calculateNextCheckWindow } from "./nextCheck";
import { isPastPlant, listCurrentPlants } from "./pastPlants";
import type { GardenPlant, Timestamp } from "./records";
import { Severity, type SeverityCounts } from "./severity";
import { formatCount, preventLineBreaks } from "./text";

export const GARDEN_SORT_ORDERS = ["priority", "place", "name", "lastCheck"] as const;
export type GardenSortOrder = (typeof GARDEN_SORT_ORDERS)[number];

export type GardenFilter =
  { type: "all" } | { type: "due" } | { type: "location"; label: string } | { type: "past" };

export interface GardenSummary {
  statusCounts: SeverityCounts;
  dueCount: number;
  uncheckedCount: number;
  /** The first day on which a checked plant is due. Null if none has been checked. */
  nextDueDay: Timestamp | null;
}

/** A past plant is never due. Nor is one without a check, which has no next-check date. */
export function isPlantDue(plant: GardenPlant, today: Timestamp): boolean {
  if (plant.latestCheck === null || isPastPlant(plant)) return false;
  return calculateDueState(plant.latestCheck, today).type !== "upcoming";
}

export function needsAttention(plant: GardenPlant, today: Timestamp): boolean {
  const status = plant.latestCheck?.status ?? Severity.Healthy;
  return status >= Severity.Treat || isPlantDue(plant, today);
}

/** Plants that need attention, the worst first; then unchecked plants; then the rest by due date. */
function calculatePriorityKey(plant: GardenPlant, today: Timestamp): [number, number] {
  if (plant.latestCheck === null) return [1, -plant.createdAt];
  const { firstDay } = calculateNextCheckWindow(plant.latestCheck, today);
  return [needsAttention(plant, today) ? -plant.latestCheck.status : 2, firstDay];
}

const SORT_KEYS: Record<GardenSortOrder, typeof calculatePriorityKey> = {
  priority: calculatePriorityKey,
  // The order within one location label.
  place: calculatePriorityKey,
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
        compareNaturally(first.plant.name, second.plant.name),
    )
    .map(({ plant }) => plant);
}

/** "due" also keeps the plants that wait for their first check. Only "past" keeps past plants. */
export function filterPlants(
  plants: readonly GardenPlant[],
  filter: GardenFilter,
  today: Timestamp,
): GardenPlant[] {
  const currentPlants = listCurrentPlants(plants);
  switch (filter.type) {
    case "all":
      return currentPlants;
    case "due":
      return currentPlants.filter(
        (plant) => plant.latestCheck === null || isPlantDue(plant, today),
      );
    case "location":
      return currentPlants.filter((plant) => areLabelsEqual(plant.locationLabel, filter.label));
    case "past":
      return plants.filter(isPastPlant);
  }
}

/** Returns the filter of each chip. Only the location labels of current plants get one. */
export function listFilters(plants: readonly GardenPlant[]): GardenFilter[] {
  const labels = listLocationLabels(listCurrentPlants(plants));
  return [
    { type: "all" },
    { type: "due" },
    ...labels.map((label) => ({ type: "location" as const, label })),
    ...(plants.some(isPastPlant) ? [{ type: "past" as const }] : []),
  ];
}

export function areLabelsEqual(first: string | null, second: string | null): boolean {
  return getLocationLabelKey(first) === getLocationLabelKey(second);
}

/** Counts the current plants among `plants`. */
export function summarizeGarden(plants: readonly GardenPlant[], today: Timestamp): GardenSummary {
  const currentPlants = listCurrentPlants(plants);
  const latestChecks = currentPlants.flatMap(({ latestCheck }) => latestCheck ?? []);
  const statusCounts: SeverityCounts = { 0: 0, 1: 0, 2: 0, 3: 0 };
  for (const { status } of latestChecks) statusCounts[status] += 1;
  const dueDays = latestChecks.map((check) => calculateNextCheckWindow(check, today).firstDay);
  return {
    statusCounts,
    dueCount: currentPlants.filter((plant) => isPlantDue(plant, today)).length,
    uncheckedCount: currentPlants.length - latestChecks.length,
    nextDueDay: dueDays.length > 0 ? Math.min(...dueDays) : null,
  };
}

/** Returns "5 plants are due today", or what comes next if none is. */
export function formatSummaryHeadline(
  { dueCount, uncheckedCount, nextDueDay }: GardenSummary,
  today: Timestamp,
): string {
  if (dueCount > 0) {
    return `${formatCount(dueCount, "plant")} ${dueCount === 1 ? "is" : "are"} ${preventLineBreaks("due today")}`;
  }
  if (uncheckedCount > 0) {
    const verb = uncheckedCount === 1 ? "needs" : "need";
    return `${formatCount(uncheckedCount, "plant")} ${verb} a first check`;
  }
  if (nextDueDay === null) return "Nothing is due";
  const dayCount = countCalendarDays(today, nextDueDay);
  return `Nothing is due until ${dayCount === 1 ? "tomorrow" : formatDate(nextDueDay, today)}`;
}
