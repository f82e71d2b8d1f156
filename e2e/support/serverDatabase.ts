import { execFile } from "node:child_process";
import { promisify } from "node:util";

type Row = Record<string, unknown>;

export interface ServerDatabase {
  /** Returns the rows of the SELECT statement `sql`. */
  selectRows: (sql: string) => Promise<Row[]>;
  execute: (sql: string) => Promise<string>;
}

export function createServerDatabase(databaseUrl: string): ServerDatabase {
  async function execute(sql: string): Promise<string> {
    const args = ["--no-psqlrc", "--tuples-only", "--no-align", "--command", sql, databaseUrl];
    return (await promisify(execFile)("psql", args)).stdout;
  }

  return {
    execute,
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
