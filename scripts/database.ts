import { runPython } from "./runPython";

export function getDatabaseUrl(): string {
  return String(process.env.DATABASE_URL ?? "postgresql://localhost/trefoil");
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await runPython(["trefoil.create_database"], { DATABASE_URL: databaseUrl });
  await runPython(["alembic", "upgrade", "head"], { DATABASE_URL: databaseUrl });
}
