import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createCareNote, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { openNodeConnection } from "@test/fakes/nodeConnection";
import {
  countUnsentSignals,
  createFakeTransport,
  createTestPhone,
  readServerRecords,
  type TestPhone,
} from "@test/sync/testPhone";

import { migrateDatabase, MIGRATIONS } from "./migrations";

// Version 1.0.0 wrote this file. Never regenerate it: every later version has to open it.
const FIXTURE_PATH = join(__dirname, "../../../test/fixtures/journal-1.0.0.db");

describe("a database from version 1.0.0", () => {
  let directory: string;
  let phone: TestPhone;

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), "trefoil-"));
    const filePath = join(directory, "trefoil.db");
    copyFileSync(FIXTURE_PATH, filePath);
    phone = await createTestPhone(createFakeTransport(), {
      ...createFakePlatform(),
      openConnection: async () => openNodeConnection(filePath),
    });
  });

  afterEach(async () => {
    await phone.close();
    rmSync(directory, { recursive: true });
  });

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

test("the upgrade from 1.0.0 resets the cursor, to pull the fields that it ignored", async () => {
  const connection = openNodeConnection();
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  await connection.executeScript("INSERT INTO checkpoints VALUES (1, 'epoch', 42, 0)");

  await migrateDatabase(connection);

  expect(await connection.executeStatement("SELECT cursor FROM checkpoints", [])).toEqual([[0]]);
});

test.each([
  { edit: "earlier", offsetMs: -1, conflictText: "Edited on 1.0.0" },
  { edit: "later", offsetMs: 1, conflictText: "Edited on another phone" },
])(
  "the losing text is kept when 1.0.0 left the $edit edit unsent",
  async ({ offsetMs, conflictText }) => {
    const otherPhone = await createTestPhone();
    const time = otherPhone.clock.getTime();
    const plantId = await createPlant(otherPhone);
    const noteId = await createCareNote(otherPhone, plantId, "Edited on another phone");
    await otherPhone.runSync();
    const connection = openNodeConnection();
    await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
    await connection.executeScript(`
      INSERT INTO plants (id, name, created_at, updated_at, sync_status)
        VALUES ('${plantId}', 'Basil', ${time}, ${time}, 'synced');
      INSERT INTO care_notes (id, plant_id, text, created_at, updated_at, sync_status)
        VALUES ('${noteId}', '${plantId}', 'Edited on 1.0.0', ${time}, ${time + offsetMs}, 'pending');
    `);
    const phone = await createTestPhone(otherPhone.server, {
      ...createFakePlatform(),
      secureStore: otherPhone.secureStore,
      openConnection: async () => connection,
    });

    await phone.runSync();

    const { careNotes } = await readServerRecords(phone);
    expect(careNotes.filter(({ kind }) => kind === "conflict")).toMatchObject([
      { text: conflictText },
    ]);
  },
);
