import Database from "better-sqlite3";

import type { SqlConnection, SqlValue } from "@/services/platform/sqlite";

/** better-sqlite3 errors come from another realm, so `instanceof Error` fails for them in Jest. */
function runOperation<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error), { cause: error });
  }
}

/** Opens real SQLite in Node, behind the interface that expo-sqlite implements on a phone. */
export function openNodeConnection(pathOrBytes: string | Buffer = ":memory:"): SqlConnection {
  const database = new Database(pathOrBytes);
  return {
    executeScript: async (sql) => void runOperation(() => database.exec(sql)),
    executeStatement: async (sql, parameters) =>
      runOperation(() => {
        const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
        if (statement.reader) return statement.raw().all(...parameters);
        statement.run(...parameters);
        return [];
      }),
    close: async () => void database.close(),
  };
}
