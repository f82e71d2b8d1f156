import { buildCheckedPlant, buildPastPlant, buildPlant, TODAY } from "@test/gardenPlants";

import {
  flattenSections,
  listCurrentSections,
  listPastSections,
  type GardenSection,
} from "./gardenSections";
import { Severity } from "./severity";

const PLANTS = [
  buildCheckedPlant("Basil", Severity.Healthy, 12, { locationLabel: "Bed 11" }),
  buildCheckedPlant("Fig", Severity.Healthy, 1, { locationLabel: "Bed 2" }),
  buildPlant("Lemon"),
  buildCheckedPlant("Mint", Severity.Treat, 20, { locationLabel: "bed 2" }),
];

function listLines(sections: GardenSection[]) {
  return flattenSections(sections).map((item) =>
    item.type === "header" ? `${item.title} (${item.detail})` : item.plant.name,
  );
}

test("a Treat plant needs attention before it is due", () => {
  expect(listLines(listCurrentSections(PLANTS, "priority", TODAY))).toEqual([
    "Needs attention (2)",
    "Mint",
    "Fig",
    "Not checked yet (1)",
    "Lemon",
    "Later (1)",
    "Basil",
  ]);
});

test("location labels are in natural order, with due counts, and the null label is last", () => {
  expect(listLines(listCurrentSections(PLANTS, "place", TODAY))).toEqual([
    "Bed 2 (1 due)",
    "Mint",
    "Fig",
    "Bed 11 (null)",
    "Basil",
    "No place (null)",
    "Lemon",
  ]);
});

test("the name order has no headers", () => {
  expect(listLines(listCurrentSections(PLANTS, "name", TODAY))).toEqual([
    "Basil",
    "Fig",
    "Lemon",
    "Mint",
  ]);
});

test("the latest past plant is first", () => {
  const plants = [
    buildPastPlant("Kale", { archivedAt: 1 }),
    buildPastPlant("Leek", { archivedAt: 2 }),
  ];
  expect(listLines(listPastSections(plants, "priority", TODAY))).toEqual(["Leek", "Kale"]);
});
