import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createFakePlatform } from "@test/fakes/fakePlatform";
import { openNodeConnection } from "@test/fakes/nodeConnection";
import {
  countUnsentSignals,
  createFakeTransport,
  createTestPhone,
  readServerRecords,
  type TestPhone,
} from "@test/sync/testPhone";

let directory: string;
let phone: TestPhone;

/** That version wrote the fixture. Never regenerate it: every later version has to open it. */
async function openFixture(version: string): Promise<void> {
  directory = mkdtempSync(join(tmpdir(), "trefoil-"));
  const filePath = join(directory, "trefoil.db");
  copyFileSync(`test/fixtures/journal-${version}.db`, filePath);
  phone = await createTestPhone(createFakeTransport(), {
    ...createFakePlatform(),
    openConnection: async () => openNodeConnection(filePath),
  });
}

afterEach(async () => {
  await phone.close();
  rmSync(directory, { recursive: true });
});

describe("a database from version 1.0.0", () => {
  beforeEach(() => openFixture("1.0.0"));

  test("keeps its garden", async () => {
    expect(await phone.plants.listGardenPlants()).toMatchObject([
      {
        name: "Basil 🌱",
        species: "Ocimum basilicum",
        locationLabel: "Kitchen",
        latestPhotoPath: "leaf.jpg",
        latestNote: "Water in the morning",
      },
    ]);
  });

  test("keeps its checks", async () => {
    expect(await phone.checks.listAllChecks()).toMatchObject([
      { status: 1, confidence: 1, checkedAt: Date.parse("2027-01-10T09:00Z") },
      { status: 2, confidence: 0.33, lat: 57.64911, geohash: "u4pruyd", note: "Brown spots" },
    ]);
  });

  test("keeps its draft", async () => {
    expect(await phone.drafts.listDrafts()).toMatchObject([
      {
        step: { type: "rating", leafIndex: 1 },
        leaves: { 1: { severity: 3, photoPath: "draft.jpg" } },
      },
    ]);
  });

  test("dates its care notes by their creation", async () => {
    const [note] = await phone.careNotes.listCareNotes();

    expect(note).toMatchObject({ kind: null, performedAt: note?.createdAt });
  });

  test("keeps its sync queue", async () => {
    expect(await phone.sync.getSummary()).toMatchObject({
      pendingCheckCount: 1,
      failures: [{ kind: "careNote", cause: "rejected" }],
    });
    expect(await countUnsentSignals(phone)).toBe(1);
  });

  test("syncs all its records, the deleted plant included", async () => {
    await phone.runSync();

    expect(Object.values(await readServerRecords(phone)).flat()).toHaveLength(5);
  });
});

describe("a database from version 1.1.0", () => {
  beforeEach(() => openFixture("1.1.0"));

  test("keeps its garden, with a cover photo and a past plant", async () => {
    expect(await phone.plants.listGardenPlants()).toMatchObject([
      {
        name: "Tomato 🍅",
        coverPhotoPath: "00000000-0000-4000-8000-000000000002.jpg",
        latestPhotoPath: "leaf.jpg",
      },
      { name: "Basil", locationLabel: "Bed 1", archivedAt: null },
      { name: "Courgette", archivedAt: 1799571602000, archiveReason: "harvested" },
    ]);
  });

  test("keeps its checks", async () => {
    expect(await phone.checks.listAllChecks()).toMatchObject([
      { symptoms: ["spots", "wilting"], lat: 57.64911, accuracyMeters: 8, note: "Brown rings" },
      { status: 2, confidence: 1, symptoms: [], lat: null },
    ]);
  });

  test("keeps its care note's kind and day", async () => {
    expect(await phone.careNotes.listCareNotes()).toMatchObject([
      {
        text: "Sprayed with neem",
        kind: "treatment",
        performedAt: Date.parse("2027-01-08T12:00Z"),
      },
    ]);
  });

  test("keeps its draft", async () => {
    expect(await phone.drafts.listDrafts()).toMatchObject([
      { leaves: { 1: { severity: 3, photoPath: "draft.jpg" } } },
    ]);
  });

  test("keeps its round", async () => {
    expect(await phone.rounds.getRound()).toMatchObject({
      locationLabel: "Bed 1",
      visits: [{ status: "checked" }, { status: "pending" }],
    });
  });

  test("keeps its notice", async () => {
    expect(await phone.syncNotices.listNotices()).toContainEqual({ type: "locationBackupOff" });
  });

  test("keeps its sync queue", async () => {
    expect(await phone.sync.getSummary()).toMatchObject({ pendingCheckCount: 1 });
    expect(await countUnsentSignals(phone)).toBe(1);
  });

  test("syncs all its records, the deleted plant included", async () => {
    await phone.runSync();

    expect(Object.values(await readServerRecords(phone)).flat()).toHaveLength(7);
  });
});
