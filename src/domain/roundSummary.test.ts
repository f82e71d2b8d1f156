import { buildPlant } from "@test/gardenPlants";

import { calculateStatus, type LeafSeverities } from "./checkResult";
import { summarizeRound } from "./roundSummary";

function createRating(leaves: LeafSeverities) {
  const [leaf1, leaf2, leaf3] = leaves;
  return { status: calculateStatus(leaves), leaf1, leaf2, leaf3 };
}

const LEAVES_BY_NAME: Record<string, [previous: LeafSeverities | null, current: LeafSeverities]> = {
  recovered: [
    [1, 0, 0],
    [0, 0, 0],
  ],
  unchanged: [
    [2, 0, 0],
    [2, 0, 0],
  ],
  improving: [
    [2, 2, 2],
    [2, 0, 0],
  ],
  newAndHealthy: [null, [0, 0, 0]],
  newAndSick: [null, [2, 0, 0]],
  declining: [
    [0, 0, 0],
    [1, 0, 0],
  ],
  critical: [
    [2, 0, 0],
    [3, 0, 0],
  ],
};

const result = summarizeRound(
  Object.entries(LEAVES_BY_NAME).map(([plantId, [previous, current]]) => ({
    checkId: plantId,
    plantId,
    geohash: null,
    rating: createRating(current),
    previousRating: previous && createRating(previous),
  })),
  Object.keys(LEAVES_BY_NAME).map((id) => buildPlant(id)),
);

test("the counts cover every check of the round", () => {
  expect(result.statusCounts).toEqual({ 0: 2, 1: 1, 2: 3, 3: 1 });
});

test("the changes are ordered worse trends, unhealthy first checks, better trends", () => {
  expect(result.changes.map(({ plant }) => plant.id)).toEqual([
    "critical",
    "declining",
    "newAndSick",
    "improving",
    "recovered",
  ]);
});
