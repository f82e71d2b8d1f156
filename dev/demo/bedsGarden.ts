import { Severity } from "@/domain/severity";

import type { CheckSeed, PlantSeed } from "./plantSeed";

const { Healthy, Watch, Treat, Critical } = Severity;

const PLANTS_PER_CROP = 5;

/** Two crops for each bed, as a name and a species. */
const CROPS = [
  ["Tomato", "San Marzano"],
  ["Basil", "Genovese"],
  ["Courgette", "Black Beauty"],
  ["Runner bean", "Enorma"],
  ["Kale", "Nero di Toscana"],
  ["Leek", "Musselburgh"],
  ["Pepper", "Corno di Toro"],
  ["Aubergine", "Violetta"],
  ["Potato", "Charlotte"],
  ["Onion", "Red Baron"],
  ["Strawberry", "Honeoye"],
  ["Chard", "Bright Lights"],
] as const;

/** The plants that do not have one recent Healthy check. */
const CHECKS_BY_NAME: Record<string, CheckSeed[]> = {
  "Tomato 1": [{ daysAgo: 2, leaves: [Treat, Treat, Watch], symptoms: ["spots"], hasPhotos: true }],
  "Tomato 3": [
    { daysAgo: 1, leaves: [Critical, Treat, Watch], symptoms: ["spots"], hasPhotos: true },
  ],
  "Courgette 2": [{ daysAgo: 6, leaves: [Watch, Watch, Healthy], symptoms: ["coating"] }],
  "Kale 4": [{ daysAgo: 1, leaves: [Healthy, Watch, Healthy], symptoms: ["holes"] }],
  "Pepper 5": [{ daysAgo: 15, leaves: [Healthy, Healthy, Healthy] }],
  "Potato 1": [
    { daysAgo: 3, leaves: [Watch, Healthy, Healthy], note: "Sprayed with copper after the rain." },
  ],
  "Chard 4": [],
  "Chard 5": [],
};

/** 60 plants in six beds of ten. Five are due, two of them sick in Bed 1, and two are unchecked. */
export const BEDS_GARDEN: PlantSeed[] = CROPS.flatMap(([crop, species], cropIndex) => {
  const bedNumber = Math.floor(cropIndex / 2) + 1;
  return Array.from({ length: PLANTS_PER_CROP }, (_, index): PlantSeed => {
    const name = `${crop} ${index + 1}`;
    const checks = CHECKS_BY_NAME[name] ?? [
      { daysAgo: 3 + bedNumber, leaves: [Healthy, Healthy, Healthy] },
    ];
    return { name, species, locationLabel: `Bed ${bedNumber}`, checks };
  });
});
