import {
  describeRegion,
  describeSummary,
  formatCellSize,
  formatCompactTotal,
  type ReferenceFrame,
} from "./regionText";
import { listRegions, summarizeRegions, type RegionCounts } from "./regions";

const FRAME: ReferenceFrame = { area: { source: "device", geohash: "u4pru" }, unit: "km" };

function createGroup(
  geohash5: string,
  [healthy = 0, watch = 0, treat = 0, critical = 0]: number[],
) {
  return { geohash5, healthy, watch, treat, critical };
}

function describeRegions(groups: RegionCounts[], frame = FRAME) {
  return listRegions("u4pru", groups).map((region) => describeRegion(region, frame));
}

function summarizeGroups(groups: RegionCounts[], frame = FRAME) {
  return describeSummary(summarizeRegions(listRegions("u4pru", groups)), frame);
}

test("the own area comes first, and the others follow by distance", () => {
  const groups = [
    createGroup("u4r2j", [2, 3, 7, 2]),
    createGroup("u4prs", [2]),
    createGroup("u4pru", [3]),
  ];

  expect(describeRegions(groups)).toEqual([
    "Your area, u4pru, 3 signals: 3 Healthy, 0 Watch, 0 Treat, 0 Critical",
    "5 km south, u4prs, fewer than 3",
    "6 km north-east, u4r2j, 14 signals: 2 Healthy, 3 Watch, 7 Treat, 2 Critical",
  ]);
});

test("the own area is listed even without signals", () => {
  expect(describeRegions([createGroup("u4prs", [1])])[0]).toBe("Your area, u4pru, no signals");
});

test("distances use the locale's unit", () => {
  expect(describeRegions([createGroup("u4prs", [1])], { ...FRAME, unit: "mi" })[1]).toBe(
    "3 mi south, u4prs, fewer than 3",
  );
});

test("groups under 3 are indistinguishable from each other", () => {
  expect(listRegions("u4pru", [createGroup("u4prs", [0, 0, 0, 2])])).toEqual(
    listRegions("u4pru", [createGroup("u4prs", [1])]),
  );
});

test("the summary names the nearest area in which at least half is Treat or Critical", () => {
  const groups = [
    createGroup("u4pru", [3, 0, 2]),
    createGroup("u4r2j", [0, 0, 0, 9]),
    createGroup("u4prs", [1, 1, 1, 1]),
  ];

  expect(summarizeGroups(groups)).toEqual({
    title: "More trouble 5 km south.",
    message: "2 of 4 checks there were Treat or Critical.",
  });
});

test.each([
  ["device", "u4pru", "More trouble in your area."],
  ["typed", "u4pru", "More trouble in the chosen area."],
  ["typed", "u4pr", "More trouble in the middle of u4pr."],
] as const)(
  "the centre of the %s area %s has its own wording",
  (source, geohash, expectedTitle) => {
    const frame = { ...FRAME, area: { source, geohash } };

    expect(summarizeGroups([createGroup("u4pru", [0, 0, 3])], frame).title).toBe(expectedTitle);
  },
);

test("a group under 3 never counts as trouble", () => {
  const groups = [createGroup("u4pru", [3]), createGroup("u4prs", [0, 0, 0, 2])];

  expect(summarizeGroups(groups).title).toBe("No trouble spots nearby.");
});

test("the summary gives no verdict on small groups alone", () => {
  expect(summarizeGroups([createGroup("u4pru", [2])]).title).toBe("Too few signals to tell.");
});

test.each([
  ["s0000", "5 km"],
  ["u4pru", "3 × 5 km"],
  ["zzzzz", "0.002 × 5 km"],
])("the cell %s measures %s", (geohash, expectedSize) => {
  expect(formatCellSize(geohash, "km")).toBe(expectedSize);
});

test("a map cell abbreviates thousands", () => {
  expect([999, 1000, 12_900].map(formatCompactTotal)).toEqual(["999", "1k", "12k"]);
});
