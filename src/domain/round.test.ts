import { buildCheckedPlant, buildPastPlant, buildPlant, getNames, TODAY } from "@test/gardenPlants";

import type { GardenFilter } from "./garden";
import {
  calculateRoundProgress,
  findUnfinishedRound,
  listRoundPlants,
  type Round,
  type VisitStatus,
} from "./round";
import { formatRoundEnding } from "./roundText";
import { Severity } from "./severity";

const DAY_MS = 86_400_000;
const { Healthy, Critical } = Severity;

function createRound(statuses: Record<string, VisitStatus>, startedAt = TODAY): Round {
  const visits = Object.entries(statuses).map(([plantId, status]) => ({ plantId, status }));
  return { locationLabel: null, startedAt, visits };
}

const GARDEN = [
  buildCheckedPlant("Fig", Critical, 19),
  buildCheckedPlant("Kale", Critical, 19, { locationLabel: "Bed 11" }),
  buildCheckedPlant("Tomato 10", Critical, 19, { locationLabel: "Bed 2" }),
  buildPlant("Tomato 9", { locationLabel: "Bed 2" }),
  buildCheckedPlant("Basil", Healthy, 19, { locationLabel: "Bed 2" }),
  buildPastPlant("Pea", { locationLabel: "Bed 2" }),
];

describe("listRoundPlants", () => {
  test.each<[GardenFilter, string[]]>([
    [{ type: "all" }, ["Tomato 9", "Tomato 10", "Kale", "Fig"]],
    [{ type: "due" }, ["Tomato 9", "Tomato 10", "Kale", "Fig"]],
    [{ type: "location", label: "Bed 2" }, ["Basil", "Tomato 9", "Tomato 10"]],
    [{ type: "past" }, []],
  ])("of %j visits %j", (filter, expected) => {
    expect(getNames(listRoundPlants(GARDEN, filter, TODAY))).toEqual(expected);
  });
});

describe("calculateRoundProgress", () => {
  test("leaves out deleted and past plants", () => {
    const round = createRound({ Deleted: "pending", Pea: "pending", Fig: "pending" });

    expect(calculateRoundProgress(round, GARDEN).pendingPlantIds).toEqual(["Fig"]);
  });

  test("counts a plant that was checked and then became a past plant", () => {
    expect(calculateRoundProgress(createRound({ Pea: "checked" }), GARDEN).checkedCount).toBe(1);
  });
});

test.each([
  [1, true],
  [2, false],
])("whether a round is resumable %d days after its start", (dayCount, expected) => {
  const round = createRound({ Fig: "pending" }, TODAY - dayCount * DAY_MS);

  expect(findUnfinishedRound(round, GARDEN, TODAY) !== null).toBe(expected);
});

test.each([
  [9, 1, "Bed 1 is done"],
  [3, 7, "Round ended"],
  [0, 0, "Round ended"],
])("%d checked and %d skipped plants end with %s", (checkedCount, skippedCount, expected) => {
  const progress = { checkedCount, skippedCount, pendingPlantIds: [] };

  expect(formatRoundEnding("Bed 1", progress)).toBe(expected);
});
