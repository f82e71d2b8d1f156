import { buildPastPlant, buildPlant } from "@test/gardenPlants";

import { formatPlantLabel, numberDuplicates } from "./plantLabel";

test("only a plant that repeats a current plant's name and location label is numbered", () => {
  const plants = numberDuplicates([
    buildPastPlant("Tomato", { locationLabel: "Bed 1" }),
    buildPlant("Tomato", { locationLabel: "Bed 1" }),
    buildPlant("Tomato", { locationLabel: "Bed 2" }),
    buildPlant("tomato", { locationLabel: "Bed 1" }),
  ]);
  expect(plants.map(formatPlantLabel)).toEqual([
    "Tomato (Bed 1)",
    "Tomato (Bed 1)",
    "Tomato (Bed 2)",
    "tomato #2 (Bed 1)",
  ]);
});

test("equal names under two spellings of one location label are numbered", () => {
  const plants = ["Balcón", "balcon"].map((locationLabel) => buildPlant("Fig", { locationLabel }));
  expect(numberDuplicates(plants).map(formatPlantLabel)).toEqual([
    "Fig (Balcón)",
    "Fig #2 (balcon)",
  ]);
});
