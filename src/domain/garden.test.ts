import { buildCheckedPlant, buildPastPlant, buildPlant, getNames, TODAY } from "@test/gardenPlants";

import {
  filterPlants,
  formatSummaryHeadline,
  isPlantDue,
  listFilters,
  sortPlants,
  summarizeGarden,
} from "./garden";
import { Severity } from "./severity";

const PLANTS = [
  buildCheckedPlant("Basil", Severity.Healthy, 12),
  buildCheckedPlant("Fig", Severity.Healthy, 1),
  buildPlant("Lemon"),
  buildCheckedPlant("Mint", Severity.Treat, 20),
  buildCheckedPlant("Rose", Severity.Critical, 19),
];

test("priority order has due or sick plants by severity, unchecked plants, then the rest", () => {
  expect(getNames(sortPlants(PLANTS, "priority", TODAY))).toEqual([
    "Rose",
    "Mint",
    "Fig",
    "Lemon",
    "Basil",
  ]);
});

test("last-check order has the most recent check first and unchecked plants last", () => {
  expect(getNames(sortPlants(PLANTS, "lastCheck", TODAY))).toEqual([
    "Mint",
    "Rose",
    "Basil",
    "Fig",
    "Lemon",
  ]);
});

test.each([
  ["ignores case", ["fig", "Mint"]],
  ["ignores accents", ["Épinard", "Fig"]],
  ["compares numbers by value", ["Row 2", "Row 10"]],
])("name order %s", (_rule, expectedNames) => {
  const plants = expectedNames.map((name) => buildPlant(name)).reverse();
  expect(getNames(sortPlants(plants, "name", TODAY))).toEqual(expectedNames);
});

test("the due filter keeps due, overdue and unchecked plants", () => {
  expect(getNames(filterPlants(PLANTS, { type: "due" }, TODAY))).toEqual(["Fig", "Lemon", "Rose"]);
});

test("the location filter ignores case", () => {
  const plants = [buildPlant("Fig", { locationLabel: "balcony" }), buildPlant("Mint")];
  const filter = { type: "location", label: "Balcony" } as const;
  expect(getNames(filterPlants(plants, filter, TODAY))).toEqual(["Fig"]);
});

test("the filters have the location labels in natural order, with one spelling of each", () => {
  const plants = ["Bed 11", "Bed 2", "bed 2", null].map((locationLabel) =>
    buildPlant("Fig", { locationLabel }),
  );
  expect(listFilters(plants)).toEqual([
    { type: "all" },
    { type: "due" },
    { type: "location", label: "Bed 2" },
    { type: "location", label: "Bed 11" },
  ]);
});

test("the summary counts plants by status", () => {
  expect(summarizeGarden(PLANTS, TODAY)).toMatchObject({
    statusCounts: { 0: 2, 1: 0, 2: 1, 3: 1 },
    dueCount: 2,
    uncheckedCount: 1,
  });
});

test.each([
  ["2 plants are due\u00A0today", PLANTS],
  ["1 plant needs a first check", [buildPlant("Lemon")]],
  ["Nothing is due until tomorrow", [buildCheckedPlant("Rose", Severity.Critical, 20)]],
  ["Nothing is due until June 26", [buildCheckedPlant("Basil", Severity.Healthy, 12)]],
])("the headline can be: %s", (expected, plants) => {
  expect(formatSummaryHeadline(summarizeGarden(plants, TODAY), TODAY)).toBe(expected);
});

describe("a past plant", () => {
  const { latestCheck } = buildCheckedPlant("Leek", Severity.Critical, 1);
  const pastPlant = buildPastPlant("Leek", { latestCheck, locationLabel: "Bed 1" });

  test("is never due", () => {
    expect(isPlantDue(pastPlant, TODAY)).toBe(false);
  });

  test("is not counted", () => {
    expect(summarizeGarden([pastPlant], TODAY)).toEqual(summarizeGarden([], TODAY));
  });

  test.each([
    [{ type: "all" }, []],
    [{ type: "due" }, []],
    [{ type: "location", label: "Bed 1" }, []],
    [{ type: "past" }, ["Leek"]],
  ] as const)("under the filter %j gives %j", (filter, expectedNames) => {
    expect(getNames(filterPlants([pastPlant], filter, TODAY))).toEqual(expectedNames);
  });

  test("adds the past filter, and none for its location label", () => {
    expect(listFilters([pastPlant])).toEqual([{ type: "all" }, { type: "due" }, { type: "past" }]);
  });
});
