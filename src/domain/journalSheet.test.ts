import { listSheetRows, type Journal } from "./journalSheet";
import type { CareNote, Check, Plant } from "./records";
import { Severity } from "./severity";

const getTime = (day: number) => new Date(2026, 5, day, 0, 30).getTime();
const SYNC_FIELDS = { updatedAt: 0, syncStatus: "synced" } as const;

const BASIL: Plant = {
  ...SYNC_FIELDS,
  id: "basil",
  name: "Basil",
  species: "Ocimum basilicum",
  locationLabel: "Balcony",
  archivedAt: null,
  archiveReason: null,
  coverPhotoPath: null,
  createdAt: getTime(1),
};

const CHECK: Check = {
  ...SYNC_FIELDS,
  id: "check",
  plantId: "basil",
  leaf1: Severity.Healthy,
  leaf2: Severity.Treat,
  leaf3: Severity.Watch,
  status: Severity.Treat,
  confidence: 0.33,
  checkedAt: getTime(20),
  lat: 57.64911,
  lon: 10.40744,
  geohash: "u4pruyd",
  accuracyMeters: 11.5,
  symptoms: ["spots", "coating"],
  note: "Spots",
};

const CARE_NOTE: CareNote = {
  ...SYNC_FIELDS,
  id: "note",
  plantId: "basil",
  text: "Soap spray",
  kind: "treatment",
  performedAt: getTime(10),
  createdAt: getTime(10),
};

function listRows(journal: Partial<Journal>) {
  return listSheetRows({ plants: [BASIL], checks: [], careNotes: [], ...journal });
}

test("a check's row has its local time, its result and a precision-5 area", () => {
  expect(listRows({ checks: [CHECK] })[1]).toEqual({
    Plant: "Basil",
    Species: "Ocimum basilicum",
    "Where it grows": "Balcony",
    Entry: "Check",
    Date: new Date("2026-06-20T00:00Z"),
    Time: 1 / 48,
    Status: "Treat",
    Confidence: "Low",
    "Low leaf": "Healthy",
    "Middle leaf": "Treat",
    "Top leaf": "Watch",
    Symptoms: "Spots, Powder or mould",
    Note: "Spots",
    "Area (geohash)": "u4pru",
    "Accuracy (m)": 12,
    "Past plant": null,
    "Plant id": "basil",
  });
});

test("the area of an approximate fix says so", () => {
  const [, row] = listRows({ checks: [{ ...CHECK, accuracyMeters: 3000 }] });

  expect(row?.["Area (geohash)"]).toBe("u4pru (approximate)");
});

test("a care note's row has its kind", () => {
  const [, row] = listRows({ careNotes: [CARE_NOTE] });

  expect(row).toMatchObject({ Entry: "Care note", Care: "Treated", Note: "Soap spray" });
});

test("a note written on a later day has the day of the care, and no time", () => {
  const [, row] = listRows({ careNotes: [{ ...CARE_NOTE, createdAt: getTime(15) }] });

  expect(row).toMatchObject({ Date: new Date("2026-06-10T00:00Z"), Time: null });
});

test("two plants of one name differ by their id", () => {
  const rows = listRows({ plants: [BASIL, { ...BASIL, id: "second" }] });

  expect(rows.map((row) => row["Plant id"])).toEqual(["basil", "second"]);
});

test("a past plant has its reason on every row, and a row for the day that it was moved", () => {
  const plant: Plant = { ...BASIL, archivedAt: getTime(28), archiveReason: "harvested" };

  expect(listRows({ plants: [plant] })).toMatchObject([
    { Entry: "Plant added", "Past plant": "Harvested" },
    { Entry: "Moved to past plants", "Past plant": "Harvested", Date: new Date("2026-06-28") },
  ]);
});

test("rows go plant by plant, oldest first", () => {
  const lemon = { ...BASIL, id: "lemon", name: "Lemon", createdAt: getTime(2) };

  const rows = listRows({ plants: [BASIL, lemon], checks: [CHECK], careNotes: [CARE_NOTE] });

  expect(rows.map((row) => [row.Plant, row.Entry])).toEqual([
    ["Basil", "Plant added"],
    ["Basil", "Care note"],
    ["Basil", "Check"],
    ["Lemon", "Plant added"],
  ]);
});
