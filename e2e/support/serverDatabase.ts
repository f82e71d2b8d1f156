import { execFile } from "node:child_process";
import { promisify } from "node:util";

type Row = Record<string, unknown>;

export interface ServerDatabase {
  /** Returns the rows of the SELECT statement `sql`. */
  selectRows: (sql: string) => Promise<Row[]>;
  execute: (sql: string) => Promise<string>;
  /** Also closes the connections to this database, since the setting applies to new ones. */
  setReadOnly: (isReadOnly: boolean) => Promise<void>;
}

export function createServerDatabase(databaseUrl: string): ServerDatabase {
  async function execute(sql: string): Promise<string> {
    const args = ["--no-psqlrc", "--tuples-only", "--no-align", "--command", sql, databaseUrl];
    return (await promisify(execFile)("psql", args)).stdout;
  }

  return {
    execute,
    setReadOnly: async (isReadOnly) => {
      const name = (await execute("SELECT quote_ident(current_database())")).trim();
      await execute(
        `BEGIN READ WRITE;
         ALTER DATABASE ${name} SET default_transaction_read_only = ${isReadOnly};
         COMMIT;
         SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()`,
      );
    },
    selectRows: async (sql) => {
      const json = await execute(`SELECT coalesce(json_agg(result), '[]') FROM (${sql}) result`);
      return JSON.parse(json) as Row[];
    },
  };
}

export async function truncateTables(database: ServerDatabase): Promise<void> {
  const tableNames = await database.execute(
    `SELECT string_agg(quote_ident(tablename), ', ') FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'alembic_version'`,
  );
  await database.execute(`TRUNCATE ${tableNames}`);
}
