import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

const DATABASE_NAME = "trefoil.db";

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export async function openExpoConnection(): Promise<SqlConnection> {
  return createConnection(await openDatabaseAsync(DATABASE_NAME));
}

/** Opens an in-memory database from the `bytes` of a SQLite file. */
export async function openMemoryConnection(bytes: Uint8Array): Promise<SqlConnection> {
  return createConnection(await deserializeDatabaseAsync(bytes));
}
