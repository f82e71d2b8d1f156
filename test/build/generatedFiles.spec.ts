import { expect, test } from "@playwright/test";
import { generateSQLiteDrizzleJson } from "drizzle-kit/api";
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import * as schema from "@/services/database/schema";

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from "../../scripts/paths";
import { runPython } from "../../scripts/runPython";

const SNAPSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, "src/services/database/generated/meta");

/** drizzle-kit declares its snapshot type through zod, which it does not install. */
interface Snapshot {
  tables: unknown;
}

function readLatestSnapshot() {
  const names = readdirSync(SNAPSHOT_DIRECTORY).filter((name) => name.endsWith("_snapshot.json"));
  const snapshotPath = path.join(SNAPSHOT_DIRECTORY, String(names.sort().at(-1)));
  return JSON.parse(readFileSync(snapshotPath, "utf8")) as Snapshot;
}

test("the OpenAPI file matches the server's routes", async () => {
  const document = readFileSync(path.join(SERVER_DIRECTORY, "openapi.json"), "utf8");

  expect(document, "run `npm run generate:api`").toBe(await runPython(["trefoil.export_openapi"]));
});

test("the API types match the OpenAPI file", () => {
  const { status } = spawnSync("npm", ["run", "generate:api-types", "--", "--check"], {
    cwd: ROOT_DIRECTORY,
  });

  expect(status, "run `npm run generate:api`").toBe(0);
});

test("the SQLite migrations match the schema", async () => {
  const snapshot = (await generateSQLiteDrizzleJson(schema, undefined, "snake_case")) as Snapshot;

  expect(readLatestSnapshot().tables, "run `npm run generate:migration`").toEqual(snapshot.tables);
});
