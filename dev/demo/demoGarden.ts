import { Severity } from "@/domain/severity";

import type { CheckSeed, PlantSeed } from "./plantSeed";

const { Healthy, Watch, Treat, Critical } = Severity;

const HEALTHY_INTERVAL_DAYS = 14;

function createCheck(
  daysAgo: number,
  leaves: CheckSeed["leaves"],
  note?: string,
  symptoms?: CheckSeed["symptoms"],
): CheckSeed {
  return { daysAgo, leaves, note, symptoms, hasPhotos: true, hasLocation: true };
}

/** Returns `count` fortnightly checks, the latest `daysAgo`. Only the latest has photos. */
function createHealthyChecks(daysAgo: number, count: number): CheckSeed[] {
  return Array.from({ length: count }, (_, index) => ({
    ...createCheck(daysAgo + index * HEALTHY_INTERVAL_DAYS, [Healthy, Healthy, Healthy]),
    hasPhotos: index === 0,
  }));
}

/** Seven Healthy plants, two Watch, one Treat, one Critical, one unchecked and one past. Two are due. */
export const DEMO_GARDEN: PlantSeed[] = [
  {
    name: "Climbing rose",
    species: "Rosa 'New Dawn'",
    locationLabel: "South bed",
    checks: [
      createCheck(1, [Critical, Treat, Critical], "Lower canes are almost bare after the rain.", [
        "spots",
        "yellowing",
      ]),
      createCheck(4, [Treat, Treat, Watch], "Black spots with yellow rings, moving upwards.", [
        "spots",
      ]),
      createCheck(9, [Watch, Healthy, Watch]),
      ...createHealthyChecks(23, 6),
    ],
    careNotes: [
      { daysAgo: 1, text: "Bagged three leaves to take to the garden clinic on Saturday." },
      { daysAgo: 4, text: "Raked up the fallen leaves and binned them. Not for the compost." },
    ],
  },
  {
    name: "Roma tomato",
    species: "Solanum lycopersicum",
    locationLabel: "Greenhouse",
    hasCoverPhoto: true,
    checks: [
      createCheck(2, [Treat, Healthy, Healthy], "New growth is clean.", ["spots"]),
      createCheck(5, [Treat, Watch, Watch]),
      createCheck(9, [Treat, Treat, Treat], "Brown rings up to the top, door side.", [
        "spots",
        "yellowing",
      ]),
      createCheck(12, [Treat, Watch, Watch]),
      createCheck(16, [Watch, Watch, Healthy]),
      createCheck(20, [Watch, Healthy, Healthy], "A few pale specks near the soil.", ["spots"]),
      ...createHealthyChecks(34, 3),
    ],
    careNotes: [
      { daysAgo: 8, kind: "treatment", text: "Removed the low leaves, sprayed." },
      { daysAgo: 15, kind: "watering", text: "At the base now, mornings only." },
      { daysAgo: 40, kind: "feeding", text: "First tomato feed. Repeat every two weeks." },
    ],
  },
  {
    name: "Basil",
    species: "Ocimum basilicum",
    locationLabel: "Balcony",
    checks: createHealthyChecks(8, 5),
    careNotes: [{ daysAgo: 8, kind: "pruning", text: "Pinched out the flower buds." }],
  },
  { name: "Lemon tree", locationLabel: "Balcony" },
  {
    name: "Cucumber",
    species: "Cucumis sativus",
    locationLabel: "Greenhouse",
    checks: [
      createCheck(1, [Watch, Healthy, Watch], "Faint white dusting. Mildew?", ["coating"]),
      ...createHealthyChecks(15, 4),
    ],
  },
  {
    name: "Fig",
    species: "Ficus carica 'Brown Turkey'",
    locationLabel: "South bed",
    checks: [
      createCheck(2, [Healthy, Watch, Healthy], "New growth is clean."),
      createCheck(5, [Treat, Watch, Watch], "Rust on the old leaves.", ["spots", "edges"]),
      ...createHealthyChecks(19, 8),
    ],
    careNotes: [
      { daysAgo: 4, kind: "pruning", text: "Thinned the middle to let the air through." },
    ],
  },
  {
    name: "Sweet pepper",
    species: "Capsicum annuum",
    locationLabel: "Greenhouse",
    checks: createHealthyChecks(3, 6),
  },
  {
    name: "Strawberries",
    species: "Fragaria × ananassa",
    locationLabel: "South bed",
    checks: [
      ...createHealthyChecks(5, 3),
      createCheck(37, [Watch, Watch, Watch], "Purple flecks on the oldest leaves.", ["spots"]),
      ...createHealthyChecks(51, 4),
    ],
    careNotes: [{ daysAgo: 37, text: "Cut back the old leaves and put down fresh straw." }],
  },
  {
    name: "Mint",
    species: "Mentha spicata",
    locationLabel: "Balcony",
    checks: createHealthyChecks(11, 7),
  },
  {
    name: "Grape vine",
    species: "Vitis 'Rondo'",
    locationLabel: "Greenhouse",
    checks: createHealthyChecks(4, 10),
  },
  {
    name: "Hydrangea",
    species: "Hydrangea macrophylla",
    locationLabel: "South bed",
    checks: createHealthyChecks(12, 8),
  },
  {
    name: "Runner beans",
    species: "Phaseolus coccineus",
    locationLabel: "South bed",
    checks: createHealthyChecks(10, 3),
  },
  {
    name: "Courgette",
    species: "Black Beauty",
    locationLabel: "South bed",
    archival: { daysAgo: 20, reason: "harvested" },
    checks: [
      { daysAgo: 27, leaves: [Watch, Watch, Healthy], symptoms: ["coating"] },
      { daysAgo: 41, leaves: [Healthy, Healthy, Healthy] },
    ],
  },
];
