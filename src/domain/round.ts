import { filterPlants, sortPlants, type GardenFilter } from "./garden";
import { countCalendarDays } from "./localTime";
import { groupByLocationLabel } from "./locationLabels";
import { isPastPlant, listCurrentPlants } from "./pastPlants";
import type { GardenPlant, Timestamp } from "./records";

export type VisitStatus = "pending" | "checked" | "skipped";

/** One plant's turn in a round. */
export interface Visit {
  plantId: string;
  status: VisitStatus;
}

export interface Round {
  /** Null for a round of the due plants, or of the plants without a location label. */
  locationLabel: string | null;
  startedAt: Timestamp;
  visits: Visit[];
}

export interface RoundProgress {
  checkedCount: number;
  skippedCount: number;
  /** In the round's order. */
  pendingPlantIds: string[];
}

export interface UnfinishedRound extends Pick<Round, "locationLabel"> {
  progress: RoundProgress;
}

/** After this many midnights, the plants that a round began with are no longer the due ones. */
const MAX_ROUND_AGE_IN_DAYS = 1;

/** Returns every plant of a location `filter`, or else the due and unchecked ones, by label. */
export function listRoundPlants(
  plants: readonly GardenPlant[],
  filter: GardenFilter,
  today: Timestamp,
): GardenPlant[] {
  const roundFilter: GardenFilter = filter.type === "all" ? { type: "due" } : filter;
  const roundPlants = listCurrentPlants(filterPlants(plants, roundFilter, today));
  return groupByLocationLabel(sortPlants(roundPlants, "name", today)).flatMap(
    (group) => group.plants,
  );
}

/** A deleted plant leaves the round, and so does a past plant unless the round has checked it. */
export function calculateRoundProgress(
  round: Round,
  plants: readonly GardenPlant[],
): RoundProgress {
  const plantsById = new Map(plants.map((plant) => [plant.id, plant]));
  const visits = round.visits.filter(({ plantId, status }) => {
    const plant = plantsById.get(plantId);
    return plant !== undefined && (status === "checked" || !isPastPlant(plant));
  });
  const listPlantIds = (status: VisitStatus): string[] =>
    visits.filter((visit) => visit.status === status).map(({ plantId }) => plantId);
  return {
    checkedCount: listPlantIds("checked").length,
    skippedCount: listPlantIds("skipped").length,
    pendingPlantIds: listPlantIds("pending"),
  };
}

export function countCompletedVisits({ checkedCount, skippedCount }: RoundProgress): number {
  return checkedCount + skippedCount;
}

/** Returns null if `round` has expired, or has lost all its plants. */
export function findUnfinishedRound(
  round: Round | null,
  plants: readonly GardenPlant[],
  today: Timestamp,
): UnfinishedRound | null {
  if (round === null) return null;
  const ageInDays = Math.abs(countCalendarDays(round.startedAt, today));
  const progress = calculateRoundProgress(round, plants);
  const hasPlants = countCompletedVisits(progress) + progress.pendingPlantIds.length > 0;
  const isResumable = hasPlants && ageInDays <= MAX_ROUND_AGE_IN_DAYS;
  return isResumable ? { locationLabel: round.locationLabel, progress } : null;
}

export function setVisitStatus(round: Round, plantId: string, status: VisitStatus): Round {
  const visits = round.visits.map((visit) =>
    visit.plantId === plantId ? { plantId, status } : visit,
  );
  return { ...round, visits };
}

export function reopenSkippedVisits(round: Round): Round {
  const visits = round.visits.map((visit): Visit =>
    visit.status === "skipped" ? { ...visit, status: "pending" } : visit,
  );
  return { ...round, visits };
}
