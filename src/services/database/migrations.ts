import type { SqlConnection } from "@/services/platform/sqlite";

// Babel inlines these files. After editing one, clear the caches of Metro and Jest, which miss that.
import createTables from "./generated/0000_create_tables.sql";
import extendJournal from "./generated/0001_extend_journal.sql";

/** Append only. `PRAGMA user_version` is the number of scripts that a database has applied. */
export const MIGRATIONS: readonly string[] = [createTables, extendJournal];

export class NewerDatabaseError extends Error {}

/** Applies the missing `migrations` in one transaction. After a failure, close `connection`. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const rows = await connection.executeStatement("PRAGMA user_version", []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version is ${version}, and this build supports at most ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;

  await connection.executeScript("BEGIN");
  for (const script of migrations.slice(version)) await connection.executeScript(script);
  await connection.executeScript(`PRAGMA user_version = ${migrations.length}; COMMIT`);
}
