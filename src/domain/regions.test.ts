import { CENTER_CELL, createGroup } from "@test/regionFactories";

import { calculateMedianSeverity, listRegions } from "./regions";
import { Severity } from "./severity";

test("the own area comes first, and the others follow by distance", () => {
  const groups = ["u4r2j", "u4prs", CENTER_CELL].map((cell) => createGroup(cell, [{ watch: 3 }]));

  const regions = listRegions(CENTER_CELL, groups);

  expect(regions.map(({ geohash, direction }) => [geohash, direction])).toEqual([
    [CENTER_CELL, null],
    ["u4prs", "south"],
    ["u4r2j", "north-east"],
  ]);
});

test("of the cells without signals, only the own area is listed", () => {
  expect(listRegions(CENTER_CELL, [createGroup("u4prs", [])])).toEqual([
    { geohash: CENTER_CELL, distanceKm: 0, direction: null, type: "empty" },
  ]);
});

test("groups under 3 are indistinguishable from each other", () => {
  expect(listRegions(CENTER_CELL, [createGroup("u4prs", [{ critical: 2 }])])).toEqual(
    listRegions(CENTER_CELL, [createGroup("u4prs", [{ healthy: 1 }])]),
  );
});

test.each([
  [{ 0: 3, 1: 0, 2: 2, 3: 0 }, Severity.Healthy],
  [{ 0: 1, 1: 1, 2: 1, 3: 1 }, Severity.Treat],
  [{ 0: 2, 1: 0, 2: 0, 3: 2 }, Severity.Critical],
])("the median of %j is %i", (counts, expectedSeverity) => {
  const total = counts[0] + counts[1] + counts[2] + counts[3];

  expect(calculateMedianSeverity({ type: "counted", counts, total })).toBe(expectedSeverity);
});
