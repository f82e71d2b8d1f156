import {
  createPlantSearch,
  filterPlants,
  listLocationLabels,
  sortPlants,
  summarizeGarden,
} from "./garden";
import type { GardenPlant } from "./records";
import { Severity } from "./severity";

const TODAY = new Date(2027, 5, 20).getTime();

function buildPlant(name: string, overrides: Partial<GardenPlant> = {}): GardenPlant {
  return {
    id: name,
    name,
    species: null,
    locationLabel: null,
    archivedAt: null,
    archiveReason: null,
    coverPhotoPath: null,
    createdAt: 0,
    updatedAt: 0,
    syncStatus: "synced",
    overallSyncStatus: "synced",
    latestCheck: null,
    latestPhotoPath: null,
    latestNote: null,
    ...overrides,
  };
}

function buildCheckedPlant(name: string, status: Severity, dayInJune: number) {
  const checkedAt = new Date(2027, 5, dayInJune, 12).getTime();
  const leaves = { leaf1: status, leaf2: status, leaf3: status };
  return buildPlant(name, { latestCheck: { ...leaves, status, checkedAt, symptoms: [] } });
}

function getNames(plants: readonly GardenPlant[]) {
  return plants.map(({ name }) => name);
}

const PLANTS = [
  buildCheckedPlant("Basil", Severity.Healthy, 12),
  buildCheckedPlant("Fig", Severity.Healthy, 1),
  buildPlant("Lemon"),
  buildCheckedPlant("Mint", Severity.Treat, 20),
  buildCheckedPlant("Rose", Severity.Critical, 19),
];

test("priority order has due plants by severity, unchecked plants, then the rest by due date", () => {
  expect(getNames(sortPlants(PLANTS, "priority", TODAY))).toEqual([
    "Rose",
    "Fig",
    "Lemon",
    "Mint",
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

test("the due filter keeps due and overdue plants", () => {
  expect(getNames(filterPlants(PLANTS, { type: "due" }, TODAY))).toEqual(["Fig", "Rose"]);
});

test("the location filter ignores case", () => {
  const plants = [buildPlant("Fig", { locationLabel: "balcony" }), buildPlant("Mint")];
  const filter = { type: "location", label: "Balcony" } as const;
  expect(getNames(filterPlants(plants, filter, TODAY))).toEqual(["Fig"]);
});

test("search covers the name, the species and the location", () => {
  const plants = [
    buildPlant("Rose"),
    buildPlant("Climber", { species: "Rosa canina" }),
    buildPlant("Mint", { locationLabel: "Rose bed" }),
    buildPlant("Fig"),
  ];
  expect(getNames(createPlantSearch(plants)("ros"))).toEqual(["Rose", "Climber", "Mint"]);
});

test.each([
  ["merged by spelling", ["Greenhouse", "greenhouse", null], ["Greenhouse"]],
  ["ordered by use", ["Balcony", "Greenhouse", "Greenhouse"], ["Greenhouse", "Balcony"]],
])("location labels are %s", (_rule, labels, expectedLabels) => {
  const plants = labels.map((locationLabel) => buildPlant("Fig", { locationLabel }));
  expect(listLocationLabels(plants)).toEqual(expectedLabels);
});

test("the summary counts plants by status", () => {
  expect(summarizeGarden(PLANTS, TODAY)).toMatchObject({
    statusCounts: { 0: 2, 1: 0, 2: 1, 3: 1 },
    dueCount: 2,
    uncheckedCount: 1,
  });
});

test("the summary names the most urgent plant", () => {
  expect(summarizeGarden(PLANTS, TODAY)).toMatchObject({ nextPlant: { name: "Rose" } });
});
