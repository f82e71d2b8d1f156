import { parse } from "papaparse";

import { formatJournalCsv, getCsvDelimiter } from "./journalCsv";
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
  accuracyMeters: null,
  symptoms: ["spots", "coating"],
  note: "Spots",
};

function createCareNote(text: string): CareNote {
  return {
    ...SYNC_FIELDS,
    id: "note",
    plantId: "basil",
    text,
    kind: null,
    performedAt: getTime(10),
    createdAt: getTime(10),
  };
}

function parseRows(csv: string, delimiter = ",") {
  return parse<Record<string, string>>(csv, { header: true, delimiter }).data;
}

function exportNote(text: string, delimiter = ",") {
  const journal = { plants: [BASIL], checks: [], careNotes: [createCareNote(text)] };
  return parseRows(formatJournalCsv(journal, delimiter), delimiter)[1]?.Note;
}

test("a check's row has its local time, its result and a precision-5 area", () => {
  const csv = formatJournalCsv({ plants: [BASIL], checks: [CHECK], careNotes: [] }, ",");

  expect(parseRows(csv)[1]).toEqual({
    Plant: "Basil",
    Species: "Ocimum basilicum",
    "Where it grows": "Balcony",
    Entry: "Check",
    Date: "2026-06-20",
    Time: "00:30",
    Status: "Treat",
    Confidence: "Low",
    "Leaf 1": "Healthy",
    "Leaf 2": "Treat",
    "Leaf 3": "Watch",
    Symptoms: "Spots, Powder or mould",
    Area: "Geohash u4pru",
    Note: "Spots",
  });
});

test("the area of an approximate fix says so", () => {
  const checks = [{ ...CHECK, accuracyMeters: 3000 }];

  const csv = formatJournalCsv({ plants: [BASIL], checks, careNotes: [] }, ",");

  expect(parseRows(csv)[1]?.Area).toBe("Geohash u4pru (approximate)");
});

test("a plant without checks has a row", () => {
  const journal = { plants: [BASIL], checks: [], careNotes: [] };

  expect(parseRows(formatJournalCsv(journal, ",")).map((row) => row.Plant)).toEqual(["Basil"]);
});

test("rows go plant by plant, oldest first", () => {
  const lemon = { ...BASIL, id: "lemon", name: "Lemon", createdAt: getTime(2) };
  const journal = { plants: [BASIL, lemon], checks: [CHECK], careNotes: [createCareNote("Fed")] };

  expect(parseRows(formatJournalCsv(journal, ",")).map((row) => [row.Plant, row.Entry])).toEqual([
    ["Basil", "Plant added"],
    ["Basil", "Care note"],
    ["Basil", "Check"],
    ["Lemon", "Plant added"],
  ]);
});

test("an empty journal is a byte order mark and the header", () => {
  expect(formatJournalCsv({ plants: [], checks: [], careNotes: [] }, ";").trimEnd()).toBe(
    '\uFEFF"Plant";"Species";"Where it grows";"Entry";"Date";"Time";"Status";"Confidence";"Leaf 1";"Leaf 2";"Leaf 3";"Symptoms";"Area";"Note"',
  );
});

test.each([",", ";"])("text survives a round trip with the delimiter %s", (delimiter) => {
  const text = 'ريحان, 紫蘇; "Genovese" 🌿\n=second line';

  expect(exportNote(text, delimiter)).toBe(text);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line", "＝1+1", "\u200B=1+1"])(
  "the note %j does not become a formula",
  (text) => {
    expect(exportNote(text)).toBe(`'${text}`);
  },
);

test("a plant's name does not become a formula", () => {
  const journal = { plants: [{ ...BASIL, name: "=A1" }], checks: [], careNotes: [] };

  expect(parseRows(formatJournalCsv(journal, ","))[0]?.Plant).toBe("'=A1");
});

test.each([
  ["en-US", ","],
  ["ja-JP", ","],
  ["de-DE", ";"],
  ["fr-FR", ";"],
])("the delimiter for %s is %s", (locale, expectedDelimiter) => {
  expect(getCsvDelimiter(locale)).toBe(expectedDelimiter);
});
