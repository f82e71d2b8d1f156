import { CENTER_CELL, createGroup, getOffsetCell } from "@test/regionFactories";

import { assessWeek, listOutlinedBlocks } from "./regionAlert";
import type { WeeklyCounts } from "./regionWeeks";

const EAST_3_KM = getOffsetCell({ east: 1 });
const EAST_5_KM = getOffsetCell({ east: 2 });
const EAST_8_KM = getOffsetCell({ east: 3 });
const NORTH_15_KM = getOffsetCell({ north: 3 });

function assessGroups(...groups: WeeklyCounts[]) {
  return assessWeek(CENTER_CELL, groups);
}

function findAlert(...groups: WeeklyCounts[]) {
  const assessment = assessGroups(...groups);
  if (assessment.type !== "alert") throw new Error(`assessment.type is ${assessment.type}`);
  return assessment;
}

test("a new outbreak in the own cell is named, and a neighbour's of 27 days ago is not", () => {
  const alert = findAlert(
    createGroup(CENTER_CELL, [{ treat: 9, critical: 5 }, { healthy: 15 }, { healthy: 15 }], 3),
    createGroup(EAST_3_KM, [{}, {}, {}, { critical: 20 }]),
  );

  expect(alert.position.geohash).toBe(CENTER_CELL);
  expect(listOutlinedBlocks(alert)).toEqual([{ geohash: CENTER_CELL, ringCount: 0 }]);
});

test.each([3, 7])("%i daily rechecks of one Critical plant raise no alert", (critical) => {
  expect(assessGroups(createGroup(CENTER_CELL, [{ critical }], 1)).type).toBe("inconclusive");
});

test("19 of 20 Critical at 8 km is named, not 2 of 4 at 3 km", () => {
  const { position } = findAlert(
    createGroup(EAST_3_KM, [{ healthy: 2, treat: 2 }], 2),
    createGroup(EAST_8_KM, [{ healthy: 1, critical: 19 }], 3),
  );

  expect(position.geohash).toBe(EAST_8_KM);
});

test("ten Critical gardens beside one grower's 60 Healthy plants are reported", () => {
  const assessment = assessGroups(createGroup(CENTER_CELL, [{ healthy: 60, critical: 10 }], 3));

  expect(assessment.type).toBe("affectedGardens");
});

test.each([
  [3, "alert"],
  [4, "affectedGardens"],
])("three affected gardens beside %i Watch checks give %s", (watch, expectedType) => {
  expect(assessGroups(createGroup(CENTER_CELL, [{ watch, treat: 3 }], 3)).type).toBe(expectedType);
});

test("two affected gardens are not enough", () => {
  expect(assessGroups(createGroup(CENTER_CELL, [{ critical: 12 }], 2)).type).toBe("inconclusive");
});

test("gardens add up across the borders of cells", () => {
  const { block } = findAlert(
    createGroup(EAST_3_KM, [{ treat: 1 }], 1),
    createGroup(EAST_5_KM, [{ treat: 1 }], 1),
    createGroup(EAST_8_KM, [{ treat: 1 }], 1),
  );

  expect(block).toEqual({ geohash: EAST_5_KM, ringCount: 1 });
});

test("a cell is an alert by itself, whatever its healthy neighbours", () => {
  const { block } = findAlert(
    createGroup(EAST_5_KM, [{ healthy: 60 }]),
    createGroup(EAST_8_KM, [{ critical: 3 }], 3),
  );

  expect(block).toEqual({ geohash: EAST_8_KM, ringCount: 0 });
});

test("a block is located by its most affected cell", () => {
  const { position, block } = findAlert(
    createGroup(EAST_3_KM, [{ treat: 2 }], 2),
    createGroup(EAST_5_KM, [{ healthy: 1 }]),
    createGroup(EAST_8_KM, [{ critical: 19 }], 3),
  );

  expect([block.geohash, position.geohash]).toEqual([EAST_5_KM, EAST_8_KM]);
});

test("the position does not tell which small group of a block is the most affected", () => {
  const { position } = findAlert(
    createGroup(EAST_3_KM, [{ critical: 2 }], 2),
    createGroup(EAST_5_KM, [{ healthy: 1 }]),
    createGroup(EAST_8_KM, [{ treat: 1 }], 1),
  );

  expect(position.geohash).toBe(EAST_5_KM);
});

test("the nearer of two equal alerts is named", () => {
  const { position } = findAlert(
    createGroup(NORTH_15_KM, [{ critical: 5 }], 3),
    createGroup(EAST_8_KM, [{ critical: 5 }], 3),
  );

  expect(position.geohash).toBe(EAST_8_KM);
});

test("the own cell's alert is outlined beside a larger one", () => {
  const alert = findAlert(
    createGroup(CENTER_CELL, [{ treat: 3 }], 3),
    createGroup(NORTH_15_KM, [{ critical: 9 }], 3),
  );

  expect(listOutlinedBlocks(alert)).toEqual([
    { geohash: NORTH_15_KM, ringCount: 0 },
    { geohash: CENTER_CELL, ringCount: 0 },
  ]);
});

test("a healthy own cell has an alert with its neighbours", () => {
  const alert = findAlert(
    createGroup(CENTER_CELL, [{ healthy: 3 }]),
    createGroup(EAST_3_KM, [{ critical: 9 }], 3),
  );

  expect(alert.centerBlock).toEqual({ geohash: CENTER_CELL, ringCount: 1 });
});

test("an own cell that is an alert by itself needs no neighbours", () => {
  const alert = findAlert(
    createGroup(CENTER_CELL, [{ treat: 3 }], 3),
    createGroup(EAST_3_KM, [{ critical: 9 }], 3),
  );

  expect(alert.centerBlock).toEqual({ geohash: CENTER_CELL, ringCount: 0 });
});

test("affected gardens beyond the own nine cells are not called nearby", () => {
  const assessment = assessGroups(
    createGroup(CENTER_CELL, [{ healthy: 3 }]),
    createGroup(EAST_5_KM, [{ healthy: 60, critical: 10 }], 3),
  );

  expect(assessment.type).toBe("inconclusive");
});

test("two checks this week in the own nine cells are too few, whatever came before", () => {
  const assessment = assessGroups(
    createGroup(CENTER_CELL, [{ healthy: 1 }, { healthy: 40 }]),
    createGroup(EAST_3_KM, [{ critical: 1 }], 1),
  );

  expect(assessment.type).toBe("tooFewSignals");
});

test("neighbours add up across the date line", () => {
  const groups = [createGroup("xbpbp", [{ treat: 2 }], 2), createGroup("80000", [{ treat: 1 }], 1)];

  expect(assessWeek("xbpbp", groups).type).toBe("alert");
});

test("a cell at a pole is counted once", () => {
  expect(assessWeek("zzzzz", [createGroup("zzzzz", [{ treat: 4 }], 2)]).type).toBe("inconclusive");
});
