import { buildPastPlant, buildPlant } from "@test/gardenPlants";

import { indexNotes, searchPlants, type PlantNote } from "./plantSearch";
import type { GardenPlant } from "./records";

function findNames(plants: GardenPlant[], query: string, notes: PlantNote[] = []) {
  return searchPlants(plants, indexNotes(notes), query).map(({ plant }) => plant.name);
}

const BEDS = [
  buildPlant("Kale 2", { locationLabel: "Bed 5" }),
  buildPlant("Red kale 5", { locationLabel: "Bed 12" }),
  buildPlant("Kale 15", { locationLabel: "Bed 2" }),
  buildPlant("Kale 5", { locationLabel: "Bed 1" }),
  buildPlant("Leek 1", { locationLabel: "Bed 2" }),
];

test.each([
  ["bed 2", ["Kale 15", "Leek 1"]],
  ["kale 5", ["Kale 5", "Red kale 5"]],
  ["leek, bed 2", ["Leek 1"]],
])("%s finds %j", (query, expectedNames) => {
  expect(findNames(BEDS, query)).toEqual(expectedNames);
});

test("a name ranks above a location label, which ranks above a species", () => {
  const plants = [
    buildPlant("Climber", { species: "Rosa canina" }),
    buildPlant("Mint", { locationLabel: "Rose bed" }),
    buildPlant("Rose"),
    buildPlant("Fig"),
  ];
  expect(findNames(plants, "ros")).toEqual(["Rose", "Mint", "Climber"]);
});

test("a whole word ranks above its start, and its start above another part", () => {
  const plants = ["Chickpea", "Peach", "Sweet pea"].map((name) => buildPlant(name));
  expect(findNames(plants, "pea")).toEqual(["Sweet pea", "Peach", "Chickpea"]);
});

test("a past plant is found, after an equal match", () => {
  expect(findNames([buildPastPlant("Kale 1"), buildPlant("Kale 2")], "kale")).toEqual([
    "Kale 2",
    "Kale 1",
  ]);
});

test("one word can match the name and another a note", () => {
  const notes = ["Kale 5", "Leek 1"].map((plantId) => ({ plantId, text: "Copper spray" }));
  expect(findNames(BEDS, "leek copper", notes)).toEqual(["Leek 1"]);
});

test("a note's excerpt starts two words before the match", () => {
  const notes = [{ plantId: "Leek 1", text: "After a week of rain,\nsprayed with Copper soap." }];
  expect(searchPlants(BEDS, indexNotes(notes), "copper")).toMatchObject([
    { noteExcerpt: "…sprayed with Copper soap." },
  ]);
});

test("the excerpt for a number is at the whole number", () => {
  const notes = [{ plantId: "Leek 1", text: "17 days after sowing, cut 7 leaves" }];
  expect(searchPlants(BEDS, indexNotes(notes), "7")).toMatchObject([
    { noteExcerpt: "…sowing, cut 7 leaves" },
  ]);
});
