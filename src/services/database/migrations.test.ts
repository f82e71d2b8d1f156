import { createCareNote, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { openNodeConnection } from "@test/fakes/nodeConnection";
import { createTestPhone, readServerRecords } from "@test/sync/testPhone";

import { migrateDatabase, MIGRATIONS } from "./migrations";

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
