import { spawn } from "node:child_process";
import { once } from "node:events";

import { createServerDatabase } from "../../e2e/support/serverDatabase";

interface TableLock {
  /** Resolves once another connection waits for the lock. */
  waitForBlockedWrite: () => Promise<void>;
  release: () => Promise<void>;
}

/** Blocks writes to `tableName`, but not reads, from a transaction in a `psql` process. */
export async function lockTable(databaseUrl: string, tableName: string): Promise<TableLock> {
  const psql = spawn("psql", ["--no-psqlrc", "--quiet", databaseUrl]);
  psql.stdin.write(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE; SELECT 'locked';\n`);
  await once(psql.stdout, "data");

  const { selectRows } = createServerDatabase(databaseUrl);
  const blockedWritesSql = `SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return {
    waitForBlockedWrite: async () => {
      let rows = [];
      while (rows.length === 0) rows = await selectRows(blockedWritesSql);
    },
    release: async () => {
      psql.stdin.end();
      await once(psql, "close");
    },
  };
}
