import { buildPastPlant, buildPlant } from "@test/gardenPlants";

import { getTypedText, listPlantsAtLocation, pickCareNoteChanges } from "./careNotes";
import type { CareNote, Plant } from "./records";

const WATERED: CareNote = {
  id: "note",
  plantId: "plant",
  text: "Watered",
  kind: "watering",
  performedAt: Date.parse("2026-06-12T08:00"),
  createdAt: 0,
  updatedAt: 0,
  syncStatus: "synced",
};

test("a note that holds only its kind's label has no typed text", () => {
  expect(getTypedText(WATERED)).toBe("");
});

describe("pickCareNoteChanges", () => {
  const values = { text: "", kind: "watering", day: Date.parse("2026-06-12T12:00") } as const;

  test("is empty for an untouched form", () => {
    expect(pickCareNoteChanges(WATERED, values)).toEqual({});
  });

  test("replaces the label along with the kind", () => {
    expect(pickCareNoteChanges(WATERED, { ...values, kind: "feeding" })).toEqual({
      text: "Fed",
      kind: "feeding",
    });
  });

  test("leaves a conflict note its kind when the text changes", () => {
    const conflictNote: CareNote = { ...WATERED, kind: "conflict" };

    expect(pickCareNoteChanges(conflictNote, { ...values, text: "Rain", kind: null })).toEqual({
      text: "Rain",
    });
  });
});

describe("listPlantsAtLocation", () => {
  const listIds = (plant: Plant, ...others: Plant[]) =>
    listPlantsAtLocation([plant, ...others], plant).map(({ id }) => id);

  test("matches the label whatever its case", () => {
    const others = [
      buildPlant("leek", { locationLabel: "bed 1" }),
      buildPlant("pea", { locationLabel: "Bed 11" }),
    ];

    expect(listIds(buildPlant("kale", { locationLabel: "Bed 1" }), ...others)).toEqual([
      "kale",
      "leek",
    ]);
  });

  test("leaves out past plants, other than the note's own", () => {
    expect(
      listIds(
        buildPastPlant("kale", { locationLabel: "Bed 1" }),
        buildPastPlant("leek", { locationLabel: "Bed 1" }),
      ),
    ).toEqual(["kale"]);
  });

  test("does not group plants without a label", () => {
    expect(listIds(buildPlant("kale"), buildPlant("leek"))).toEqual(["kale"]);
  });
});
