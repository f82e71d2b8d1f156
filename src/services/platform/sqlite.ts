import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { createStatementCache } from "./statementCache";

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

const DATABASE_NAME = "trefoil.db";
/** A save, its refetches and a sync run several dozen different statements. */
const MAX_PREPARED_STATEMENT_COUNT = 100;

function createConnection(database: SQLiteDatabase): SqlConnection {
  const { runStatement, finalizeStatements } = createStatementCache(
    (sql) => database.prepareAsync(sql),
    MAX_PREPARED_STATEMENT_COUNT,
  );
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: (sql, parameters) =>
      runStatement(sql, async (statement) => {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        // Reading to the last row ends the statement, so a cached one holds no lock.
        return result.getAllAsync();
      }),
    close: async () => {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export async function openExpoConnection(): Promise<SqlConnection> {
  return createConnection(await openDatabaseAsync(DATABASE_NAME));
}

/** Opens an in-memory database from the `bytes` of a SQLite file. */
export async function openMemoryConnection(bytes: Uint8Array): Promise<SqlConnection> {
  return createConnection(await deserializeDatabaseAsync(bytes));
}
