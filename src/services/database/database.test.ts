import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openNodeConnection } from "@test/fakes/nodeConnection";

import { openDatabase } from "./database";
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from "./migrations";
import { careNotes, plants } from "./schema";

const PLANT = { id: "basil", name: "Basil", createdAt: 0, updatedAt: 0 };

let directory: string;
const openConnection = () => openNodeConnection(join(directory, "trefoil.db"));
const readValue = async (sql: string) => (await openConnection().executeStatement(sql, []))[0]?.[0];

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "trefoil-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

describe("migrations", () => {
  beforeEach(async () => {
    const database = await openDatabase(openConnection());
    await database.write((session) => session.insert(plants).values(PLANT));
    await database.close();
  });

  test("only the missing scripts are applied", async () => {
    await migrateDatabase(openConnection(), [...MIGRATIONS, "UPDATE plants SET name = 'Mint'"]);

    expect(await readValue("SELECT name FROM plants")).toBe("Mint");
    expect(await readValue("PRAGMA user_version")).toBe(MIGRATIONS.length + 1);
  });

  test("a failing script leaves the data and the version as they were", async () => {
    const connection = openConnection();
    const migrations = [...MIGRATIONS, "DELETE FROM plants", "NOT SQL"];

    await expect(migrateDatabase(connection, migrations)).rejects.toThrow("syntax error");
    await connection.close();

    expect(await readValue("SELECT name FROM plants")).toBe("Basil");
    expect(await readValue("PRAGMA user_version")).toBe(MIGRATIONS.length);
  });

  test("a newer database is refused and kept", async () => {
    await openConnection().executeScript("PRAGMA user_version = 999");

    await expect(openDatabase(openConnection())).rejects.toThrow(NewerDatabaseError);
    expect(await readValue("SELECT name FROM plants")).toBe("Basil");
  });
});

test("a connection that cannot be migrated is closed", async () => {
  const connection = openConnection();
  await connection.executeScript("PRAGMA user_version = 999");

  await expect(openDatabase(connection)).rejects.toThrow("user_version is 999");
  await expect(connection.executeScript("SELECT 1")).rejects.toThrow("not open");
});

test("foreign keys are enforced", async () => {
  const database = await openDatabase(openConnection());
  const note = {
    id: "note",
    plantId: "unknown",
    text: "Repot",
    performedAt: 0,
    createdAt: 0,
    updatedAt: 0,
  };

  await expect(database.write((session) => session.insert(careNotes).values(note))).rejects.toThrow(
    "Failed query",
  );
});

test("a failed transaction does not roll back an overlapping one", async () => {
  const database = await openDatabase(openConnection());

  await Promise.allSettled([
    database.write(async (session) => {
      await session.insert(plants).values({ ...PLANT, id: "mint" });
      throw new Error("operation failed");
    }),
    database.write((session) => session.insert(plants).values(PLANT)),
  ]);

  expect(await readValue("SELECT group_concat(id) FROM plants")).toBe("basil");
});
