import type { Page } from "@playwright/test";

import { appTest } from "./appTest";
import { createServerDatabase, truncateTables, type ServerDatabase } from "./serverDatabase";
import { startApiServer, type ApiServer } from "../../scripts/startApiServer";

export { expect } from "@playwright/test";

/** Runs the app against the real server. Each test starts with empty tables. */
export const test = appTest.extend<{ database: ServerDatabase }, { apiServer: ApiServer }>({
  apiServer: [
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  database: [
    async ({ apiServer }, provide) => {
      const database = createServerDatabase(apiServer.databaseUrl);
      await truncateTables(database);
      await provide(database);
    },
    { auto: true },
  ],

  apiUrl: ({ apiServer }, provide) => provide(apiServer.url),
});

/** `secondPage` is a phone that has not been launched. */
export const twoPhoneTest = test.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
