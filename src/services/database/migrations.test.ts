import { createCareNote, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { openNodeConnection } from "@test/fakes/nodeConnection";
import { createTestPhone, readServerRecords, type TestPhone } from "@test/sync/testPhone";

import { migrateDatabase, MIGRATIONS } from "./migrations";

test("the upgrade from 1.0.0 resets the cursor, to pull the fields that it ignored", async () => {
  const connection = openNodeConnection();
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  await connection.executeScript("INSERT INTO checkpoints VALUES (1, 'epoch', 42, 0)");

  await migrateDatabase(connection);

  expect(await connection.executeStatement("SELECT cursor FROM checkpoints", [])).toEqual([[0]]);
});

describe("an edit of a care note that 1.0.0 left unsent", () => {
  let otherPhone: TestPhone;
  let createdAt: number;
  let plantId: string;
  let noteId: string;

  beforeEach(async () => {
    otherPhone = await createTestPhone();
    createdAt = otherPhone.clock.getTime();
    plantId = await createPlant(otherPhone);
    noteId = await createCareNote(otherPhone, plantId, "First text");
    await otherPhone.runSync();
  });

  /** Upgrades a phone that made the edit `delayMs` after the note, and returns the conflict texts. */
  async function syncUpgradedPhone(delayMs: number): Promise<string[]> {
    const connection = openNodeConnection();
    await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
    await connection.executeScript(`
      INSERT INTO plants (id, name, created_at, updated_at, sync_status)
        VALUES ('${plantId}', 'Basil', ${createdAt}, ${createdAt}, 'synced');
      INSERT INTO care_notes (id, plant_id, text, created_at, updated_at, sync_status)
        VALUES ('${noteId}', '${plantId}', 'Edited on 1.0.0', ${createdAt}, ${createdAt + delayMs}, 'pending');
    `);
    const phone = await createTestPhone(otherPhone.server, {
      ...createFakePlatform(),
      secureStore: otherPhone.secureStore,
      openConnection: async () => connection,
    });
    await phone.runSync();
    const { careNotes } = await readServerRecords(phone);
    return careNotes.filter(({ kind }) => kind === "conflict").map(({ text }) => text);
  }

  test("does not bring back the text that it replaced", async () => {
    expect(await syncUpgradedPhone(1000)).toEqual([]);
  });

  test.each([
    { order: "before", delayMs: 1000, conflictText: "Edited on 1.0.0" },
    { order: "after", delayMs: 3000, conflictText: "Edited on another phone" },
  ])("made $order another phone's keeps the losing text", async ({ delayMs, conflictText }) => {
    otherPhone.clock.shift(2000);
    await otherPhone.careNotes.updateCareNote(noteId, { text: "Edited on another phone" });
    await otherPhone.runSync();

    expect(await syncUpgradedPhone(delayMs)).toEqual([conflictText]);
  });
});
