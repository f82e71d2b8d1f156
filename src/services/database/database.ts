import { Mutex } from "async-mutex";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection, SqlValue } from "@/services/platform/sqlite";

import { migrateDatabase } from "./migrations";

export type Session = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

type Operation<Result> = (session: Session) => Promise<Result>;

/**
 * One connection behind one mutex, so that no statement joins another caller's transaction.
 * The mutex is not reentrant: inside an operation, query through its `session`.
 */
export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Removes deleted rows from free pages and the write-ahead log, where they stay readable. */
  compact: () => Promise<void>;
  close: () => Promise<void>;
}

/** Migrates `connection`. Closes it on failure, which rolls back and allows another attempt. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const session = drizzle(
    async (sql, parameters: SqlValue[], method) => {
      if (method === "get") throw new Error("get() is not supported; use limit(1)");
      return { rows: await connection.executeStatement(sql, parameters) };
    },
    // The driver reads `casing` from its third argument only.
    undefined,
    { casing: "snake_case" },
  );
  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(session)),
    write: (operation) => mutex.runExclusive(() => session.transaction(operation)),
    compact: () =>
      mutex.runExclusive(() => connection.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)")),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
