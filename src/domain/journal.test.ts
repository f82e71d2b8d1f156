import {
  findWorstLeafPhoto,
  listJournalItems,
  summarizeObservations,
  type JournalEntry,
} from "./journal";
import type { CheckWithPhotos } from "./records";
import { Severity } from "./severity";

function buildCheck(overrides: Partial<CheckWithPhotos>): CheckWithPhotos {
  return {
    id: "check",
    plantId: "plant",
    leaf1: Severity.Healthy,
    leaf2: Severity.Critical,
    leaf3: Severity.Watch,
    status: Severity.Critical,
    confidence: 0.33,
    checkedAt: 0,
    lat: null,
    lon: null,
    geohash: null,
    accuracyMeters: null,
    symptoms: [],
    note: null,
    updatedAt: 0,
    syncStatus: "synced",
    photos: [],
    ...overrides,
  };
}

/** A time without an offset is local. */
function listItemTypes(...localTimes: string[]) {
  const entries = localTimes.map((time): JournalEntry => ({
    type: "check",
    id: time,
    time: Date.parse(time),
    check: buildCheck({}),
  }));
  return listJournalItems(entries, Date.parse("2026-08-15T00:00")).map(({ type }) => type);
}

describe("listJournalItems", () => {
  test("gives the current month no heading", () => {
    expect(listItemTypes("2026-08-02T12:00", "2026-07-30T12:00")).toEqual([
      "check",
      "month",
      "check",
    ]);
  });

  test("gives the checks of one month one heading", () => {
    expect(listItemTypes("2026-06-30T23:30", "2026-06-01T00:30")).toEqual([
      "month",
      "check",
      "check",
    ]);
  });

  test("starts a section at local midnight on the first of the month", () => {
    expect(listItemTypes("2026-07-01T00:30", "2026-06-30T23:30")).toEqual([
      "month",
      "check",
      "month",
      "check",
    ]);
  });

  test("separates the same month of different years", () => {
    expect(listItemTypes("2026-06-10T12:00", "2025-06-10T12:00")).toEqual([
      "month",
      "check",
      "month",
      "check",
    ]);
  });
});

test("findWorstLeafPhoto skips a worse leaf that has no photo", () => {
  const check = buildCheck({
    photos: [
      { checkId: "check", leafIndex: 1, path: "healthy.jpg" },
      { checkId: "check", leafIndex: 3, path: "watch.jpg" },
    ],
  });

  expect(findWorstLeafPhoto(check)?.path).toBe("watch.jpg");
});

test("summarizeObservations gives the symptoms and the first line of the note", () => {
  const check = buildCheck({
    symptoms: ["spots", "holes"],
    note: "New growth is clean\nDoor side",
  });

  expect(summarizeObservations(check)).toBe("Spots, Holes · New growth is clean");
});
