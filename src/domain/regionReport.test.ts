import { millisecondsInDay } from "date-fns/constants";

import { CENTER_CELL, createGroup } from "@test/regionFactories";

import { createRegionReport, type RegionPeriod } from "./regionReport";
import type { RegionSnapshot } from "./regionSnapshot";
import { Severity } from "./severity";

const TODAY_INDEX = 21_000;
const OUTBREAK = createGroup(CENTER_CELL, [{ critical: 5 }], 3);

function createReport(
  groups: RegionSnapshot["groups"],
  { ageInDays = 0, geohashPrefix = "u4pr" } = {},
  period: RegionPeriod = "30days",
) {
  const fetchedAt = (TODAY_INDEX - ageInDays) * millisecondsInDay;
  return createRegionReport({ geohashPrefix, fetchedAt, groups }, CENTER_CELL, period, TODAY_INDEX);
}

test.each([
  [0, "alert"],
  [6, "alert"],
  [7, "inconclusive"],
])("an outbreak in a response of %i days ago gives %s", (ageInDays, expectedType) => {
  expect(createReport([OUTBREAK], { ageInDays }).assessment.type).toBe(expectedType);
});

test("a response without weeks gives no assessment", () => {
  const group = { geohash5: CENTER_CELL, healthy: 0, watch: 0, treat: 0, critical: 20 };

  expect(createReport([group])).toMatchObject({
    assessment: { type: "inconclusive" },
    weeklyGroups: null,
  });
});

test.each([
  ["u4pr", "tooFewSignals"],
  ["u4pq", "inconclusive"],
])("an empty response for %s gives %s", (geohashPrefix, expectedType) => {
  expect(createReport([], { geohashPrefix }).assessment.type).toBe(expectedType);
});

test.each([
  ["30days", { type: "counted", total: 11 }],
  ["7days", { type: "small" }],
] as const)("in %s, two new checks after nine older ones are %j", (period, expectedGroup) => {
  const group = createGroup(CENTER_CELL, [{ critical: 2 }, { healthy: 9 }]);

  expect(createReport([group], {}, period).regions).toMatchObject([expectedGroup]);
});

test("7 days show only the severity where their counts would reveal one older check", () => {
  const group = createGroup(CENTER_CELL, [{ critical: 5 }, { watch: 1 }]);

  expect(createReport([group], {}, "7days").regions).toEqual([
    {
      geohash: CENTER_CELL,
      distanceKm: 0,
      direction: null,
      type: "withheld",
      severity: Severity.Critical,
    },
  ]);
});
